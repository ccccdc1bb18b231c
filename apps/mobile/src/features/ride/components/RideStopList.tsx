import type { RideStop } from '@raseef/shared';
import CircleCheckIcon from 'lucide-react-native/icons/circle-check';
import { useState, type ReactElement } from 'react';
import { LineBadge } from '../../../components/metro/LineBadge';
import { useNetwork } from '../../../components/metro/use-network';
import { AppText } from '../../../components/ui/AppText';
import { Button } from '../../../components/ui/Button';
import { RowGroup } from '../../../components/ui/Card';
import { Icon } from '../../../components/ui/Icon';
import { Column } from '../../../components/ui/Layout';
import { ListRow } from '../../../components/ui/ListRow';
import { useRideText } from '../messages';

interface RideStopListProps {
  stops: RideStop[];
  stopIndex: number;
  onCorrect: (stopIndex: number) => void;
}

/** Starts one stop behind the estimate, where a correction most often falls. */
export function RideStopList({ stops, stopIndex, onCorrect }: RideStopListProps): ReactElement {
  const t = useRideText();
  const { getStationName } = useNetwork();
  const [showsAll, setShowsAll] = useState(false);
  const firstIndex = showsAll ? 0 : Math.max(0, stopIndex - 1);

  return (
    <Column gap="sm">
      <AppText variant="label" headingLevel={3}>
        {t('correctTitle')}
      </AppText>
      {firstIndex > 0 && (
        <Button variant="neutral" label={t('showEarlier')} onPress={() => setShowsAll(true)} />
      )}
      <RowGroup>
        {stops.map(
          ({ stationId, leg }, index) =>
            index >= firstIndex && (
              <ListRow
                key={index}
                aria-label={t('iAmAt', { station: getStationName(stationId) })}
                leading={
                  index <= stopIndex ? (
                    <Icon icon={CircleCheckIcon} size={24} colour="textMuted" />
                  ) : (
                    <LineBadge lineId={leg.lineId} size={24} />
                  )
                }
                title={getStationName(stationId)}
                value={t('iAmHere')}
                indicator={null}
                onPress={() => onCorrect(index)}
              />
            ),
        )}
      </RowGroup>
    </Column>
  );
}
