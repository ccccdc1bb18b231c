import { FEATURE_TYPES, type Article, type FeatureType, type Station } from '@raseef/shared';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import { useState, type ReactElement } from 'react';
import { FEATURE_ICONS } from '../../../components/metro/feature-icons';
import { useMetroText } from '../../../components/metro/messages';
import { StationRow } from '../../../components/metro/StationRow';
import { StepFreeRow } from '../../../components/metro/StepFreeRow';
import { Badge } from '../../../components/ui/Badge';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { NothingPublished } from '../../../components/ui/EmptyState';
import { ItemList } from '../../../components/ui/ItemList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { Section } from '../../../components/ui/Section';
import { useCommonText } from '../../../i18n/common-messages';
import { useSectionText } from '../../../i18n/section-messages';
import { openStation } from '../../../navigation/navigation';
import { useBundle, useServiceState } from '../../../stores/hooks';
import { ArticleCard } from '../components/ArticleCard';
import { useArticles } from '../hooks/use-articles';
import { useArticleText } from '../messages';

type ListEntry =
  | { type: 'article'; article: Article }
  | { type: 'station'; station: Station }
  | { type: 'stationsHeading'; feature: FeatureType; hasStations: boolean };

function getEntryKey(entry: ListEntry): string {
  if (entry.type === 'stationsHeading') return entry.type;
  return entry.type === 'article' ? `article/${entry.article.id}` : `station/${entry.station.id}`;
}

function createEntries(
  articles: Article[],
  stations: Station[],
  feature: FeatureType | undefined,
): ListEntry[] {
  const toEntry = (article: Article): ListEntry => ({ type: 'article', article });
  if (feature === undefined) return articles.map(toEntry);
  const equippedStations = stations.filter((station) => station.accessibility.includes(feature));
  return [
    ...articles.filter((article) => article.features?.includes(feature)).map(toEntry),
    { type: 'stationsHeading', feature, hasStations: equippedStations.length > 0 },
    ...equippedStations.map((station): ListEntry => ({ type: 'station', station })),
  ];
}

export function AccessibilityScreen(): ReactElement {
  const t = useArticleText();
  const tCommon = useCommonText();
  const tMetro = useMetroText();
  const tSection = useSectionText();
  const { elevatorOutStationIds } = useServiceState();
  const [feature, setFeature] = useState<FeatureType>();
  const entries = createEntries(useArticles('accessibility'), useBundle().stations, feature);
  const choices = [
    { value: undefined, label: tCommon('all') },
    ...FEATURE_TYPES.map((value) => ({ value, label: tMetro(value), icon: FEATURE_ICONS[value] })),
  ];

  function renderEntry(entry: ListEntry): ReactElement {
    if (entry.type === 'article') return <ArticleCard article={entry.article} />;
    if (entry.type === 'stationsHeading') {
      return (
        <Section title={t('stationsWith', { feature: tMetro(entry.feature) })}>
          {!entry.hasStations && <Callout tone="neutral" title={t('noStationInformation')} />}
        </Section>
      );
    }
    return (
      <Card isFlush>
        <StationRow station={entry.station} onPress={() => openStation(entry.station.id)}>
          {elevatorOutStationIds.has(entry.station.id) && (
            <Badge tone="warning" label={tMetro('elevatorOut')} />
          )}
        </StationRow>
      </Card>
    );
  }

  return (
    <ScreenFrame title={tSection('accessibility')}>
      <ItemList
        items={entries}
        getKey={getEntryKey}
        getItemType={(entry) => entry.type}
        renderItem={renderEntry}
        empty={<NothingPublished icon={AccessibilityIcon} />}
        header={
          <>
            <Card isFlush>
              <StepFreeRow />
            </Card>
            <ChipGroup
              label={t('feature')}
              choices={choices}
              value={feature}
              onChange={setFeature}
            />
          </>
        }
      />
    </ScreenFrame>
  );
}
