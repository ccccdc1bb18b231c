import { getItemAt, getLineRuns, getStepFreeStatus, type Line } from '@raseef/shared';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import type { ReactElement } from 'react';
import { LineBadge } from '../../../components/metro/LineBadge';
import { useNetwork } from '../../../components/metro/use-network';
import { Card, RowGroup } from '../../../components/ui/Card';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { SwitchRow } from '../../../components/ui/SwitchRow';
import { useBundle, useServiceState } from '../../../stores/hooks';
import { HomeNotices } from '../../notices';
import { showList } from '../hooks/use-map-params';
import { useMapText } from '../messages';
import { MapLegend } from './MapLegend';

interface NetworkSummaryProps {
  isStepFreeOnly: boolean;
  onStepFreeOnlyChange: (isStepFreeOnly: boolean) => void;
}

export function NetworkSummary({
  isStepFreeOnly,
  onStepFreeOnlyChange,
}: NetworkSummaryProps): ReactElement {
  const t = useMapText();
  const { lines, stations } = useBundle();
  const service = useServiceState();
  const { formatTermini } = useNetwork();
  const stepFreeCount = stations.filter(
    (station) => getStepFreeStatus(station, 'entry', service) === 'stepFree',
  ).length;

  function formatLineEnds(line: Line): string {
    const formatEnd = (index: number): string =>
      formatTermini([...new Set(getLineRuns(line).map((run) => getItemAt(run, index)))]);
    return `${formatEnd(0)} – ${formatEnd(-1)}`;
  }

  return (
    <Column gap="lg">
      <Card isFlush>
        <SwitchRow
          icon={AccessibilityIcon}
          title={t('stepFreeOnly')}
          subtitle={
            stepFreeCount === 0
              ? t('noneStepFree')
              : t('stepFreeCount', { shown: stepFreeCount, total: stations.length })
          }
          isOn={isStepFreeOnly}
          onChange={onStepFreeOnlyChange}
        />
      </Card>
      <HomeNotices />
      <Section title={t('lines')}>
        <RowGroup>
          {lines.map((line) => (
            <ListRow
              key={line.id}
              leading={<LineBadge lineId={line.id} />}
              title={formatLineEnds(line)}
              subtitle={t('stationCount', { count: line.stationIds.length })}
              onPress={() => showList(line.id)}
            />
          ))}
        </RowGroup>
      </Section>
      <MapLegend line={getItemAt(lines, 0)} />
    </Column>
  );
}
