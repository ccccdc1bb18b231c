import { getItemAt } from '@raseef/shared';
import MapIcon from 'lucide-react-native/icons/map';
import type { ReactElement } from 'react';
import { useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { Card } from '../../../components/ui/Card';
import { ChipGroup } from '../../../components/ui/ChipGroup';
import { IconButton } from '../../../components/ui/IconButton';
import { Screen } from '../../../components/ui/Screen';
import { Section } from '../../../components/ui/Section';
import { useSectionText } from '../../../i18n/section-messages';
import { useRouteParam } from '../../../navigation/navigation';
import { useBundle } from '../../../stores/hooks';
import { LineStops } from '../components/LineStops';
import { showDiagram, showList } from '../hooks/use-map-params';
import { useMapText } from '../messages';
import { getLineSections } from '../model/line-sections';

/** The map as text: one line at a time, station by station. */
export function LineListView(): ReactElement {
  const t = useMapText();
  const tSection = useSectionText();
  const { lines } = useBundle();
  const { getLineName, formatTermini } = useNetwork();
  const lineId = useRouteParam('line');
  const line = lines.find(({ id }) => id === lineId) ?? getItemAt(lines, 0);

  return (
    <Screen
      isTab
      title={tSection('map')}
      actions={<IconButton icon={MapIcon} label={t('showMap')} onPress={showDiagram} />}
    >
      <ChipGroup
        label={t('lines')}
        choices={lines.map(({ id }) => ({ value: id, label: getLineName(id) }))}
        value={line.id}
        onChange={showList}
      />
      {getLineSections(line).map(({ stationIds, branchEndIds }) => (
        <Section
          key={stationIds[0]}
          action={
            <AppText colour="textMuted">{t('stationCount', { count: stationIds.length })}</AppText>
          }
          title={
            branchEndIds.length > 0
              ? t('branch', { termini: formatTermini(branchEndIds) })
              : getLineName(line.id)
          }
        >
          <Card isFlush>
            <LineStops line={line} stationIds={stationIds} />
          </Card>
        </Section>
      ))}
    </Screen>
  );
}
