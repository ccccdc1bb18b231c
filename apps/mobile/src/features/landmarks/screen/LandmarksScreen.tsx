import type { Landmark } from '@raseef/shared';
import LandmarkIcon from 'lucide-react-native/icons/landmark';
import ListFilterIcon from 'lucide-react-native/icons/list-filter';
import { useMemo, useState, type ReactElement } from 'react';
import { StationPlaceCard } from '../../../components/metro/StationPlaceCard';
import { NoSearchResults, NothingPublished } from '../../../components/ui/EmptyState';
import { ItemList } from '../../../components/ui/ItemList';
import { ScreenFrame } from '../../../components/ui/ScreenFrame';
import { SearchField } from '../../../components/ui/SearchField';
import { SelectChip } from '../../../components/ui/SelectChip';
import { useTextSearch } from '../../../components/ui/use-text-search';
import { useCommonText } from '../../../i18n/common-messages';
import { useFormatters } from '../../../i18n/format';
import { useLocale } from '../../../i18n/locale';
import { useSectionText } from '../../../i18n/section-messages';
import { useBundle } from '../../../stores/hooks';
import { useLandmarkText } from '../messages';

function getSearchTexts({ name, nameAr }: Landmark): (string | undefined)[] {
  return [name, nameAr];
}

export function LandmarksScreen(): ReactElement {
  const t = useLandmarkText();
  const tCommon = useCommonText();
  const tSection = useSectionText();
  const { language } = useLocale();
  const { localize } = useFormatters();
  const { landmarks } = useBundle();
  const [category, setCategory] = useState<string>();

  const sortedLandmarks = useMemo(() => {
    const collator = new Intl.Collator(language);
    return [...landmarks].sort((left, right) =>
      collator.compare(localize(left, 'name'), localize(right, 'name')),
    );
  }, [landmarks, language, localize]);
  const { query, setQuery, results } = useTextSearch(sortedLandmarks, getSearchTexts);
  const categoryLabels = new Map(
    landmarks.map((landmark) => [landmark.category, localize(landmark, 'category')]),
  );
  const choices = [
    { value: undefined, label: tCommon('all') },
    ...[...categoryLabels].map(([value, label]) => ({ value, label })),
  ];
  const visibleLandmarks = results.filter(
    (landmark) => category === undefined || landmark.category === category,
  );

  return (
    <ScreenFrame title={tSection('landmarks')}>
      <ItemList
        items={visibleLandmarks}
        getKey={(landmark) => landmark.id}
        renderItem={(landmark) => (
          <StationPlaceCard
            title={localize(landmark, 'name')}
            subtitle={localize(landmark, 'category')}
            stationId={landmark.stationId}
            position={landmark}
          />
        )}
        empty={
          landmarks.length === 0 ? <NothingPublished icon={LandmarkIcon} /> : <NoSearchResults />
        }
        header={
          landmarks.length > 0 && (
            <>
              <SearchField
                label={t('search')}
                value={query}
                onChangeText={setQuery}
                resultCount={visibleLandmarks.length}
              />
              <SelectChip
                icon={ListFilterIcon}
                label={t('category')}
                choices={choices}
                value={category}
                onChange={setCategory}
              />
            </>
          )
        }
      />
    </ScreenFrame>
  );
}
