import { formatCairoClockTime, getStationTrainTimes, type Station } from '@raseef/shared';
import type { ReactElement } from 'react';
import { LineBadge } from '../../../components/metro/LineBadge';
import { useMetroText } from '../../../components/metro/messages';
import { useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { Badge } from '../../../components/ui/Badge';
import { RowGroup } from '../../../components/ui/Card';
import { ListRow } from '../../../components/ui/ListRow';
import { Section } from '../../../components/ui/Section';
import { useFormatters } from '../../../i18n/format';
import { useBundle, useNow } from '../../../stores/hooks';
import { useStationText } from '../messages';

/** Renders nothing when the bundle has no hours for the station. */
export function StationTrains({ station }: { station: Station }): ReactElement | null {
  const t = useStationText();
  const tMetro = useMetroText();
  const { localize } = useFormatters();
  const { getStationName } = useNetwork();
  const windows = getStationTrainTimes(useBundle(), station.id, useNow());
  if (windows.length === 0) return null;

  return (
    <Section title={t('trains')}>
      <RowGroup>
        {windows.map(({ hours, firstTrainAt, lastTrainAt }) => {
          const label = localize(hours, 'label');
          return (
            <ListRow
              key={hours.id}
              leading={<LineBadge lineId={hours.lineId} />}
              title={tMetro('towards', { termini: getStationName(hours.toId) })}
              subtitle={t('trainTimes', {
                first: formatCairoClockTime(firstTrainAt),
                last: formatCairoClockTime(lastTrainAt),
              })}
            >
              {label !== undefined && <Badge tone="info" label={label} />}
            </ListRow>
          );
        })}
      </RowGroup>
      <AppText variant="caption" colour="textMuted">
        {t('trainsEstimate')}
      </AppText>
    </Section>
  );
}
