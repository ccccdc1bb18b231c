import { MAX_NETWORK_DISTANCE_METRES, sortStationsByDistance } from '@raseef/shared';
import { router } from 'expo-router';
import LocateFixedIcon from 'lucide-react-native/icons/locate-fixed';
import { useEffect, useEffectEvent, useState, type ReactElement } from 'react';
import { locateRider, type LocateResult } from '../../services/location';
import { useServices } from '../../services/services';
import { useBundle, useServiceState } from '../../stores/hooks';
import { ListRow } from '../ui/ListRow';
import { useAnnouncement } from '../ui/use-announcement';
import { useMetroText } from './messages';

interface NearestToMeRowProps {
  onSelect: (stationId: string) => void;
  onClose: () => void;
}

/** Selects the nearest open station. Any doubt about the position is explained by Nearest station instead. */
export function NearestToMeRow({ onSelect, onClose }: NearestToMeRowProps): ReactElement {
  const t = useMetroText();
  const { location } = useServices();
  const { stations } = useBundle();
  const { closedStationIds } = useServiceState();
  const [isLocating, setIsLocating] = useState(false);
  useAnnouncement(isLocating ? t('locating') : undefined);

  const handleResult = useEffectEvent((result: LocateResult) => {
    const openStations = stations.filter(
      ({ id, lineIds }) => lineIds.length > 0 && !closedStationIds.has(id),
    );
    const [nearest] =
      result.status === 'located' && !result.isApproximate
        ? sortStationsByDistance(openStations, result.position)
        : [];
    if (nearest && nearest.distanceMetres <= MAX_NETWORK_DISTANCE_METRES)
      return onSelect(nearest.station.id);
    onClose();
    router.push('/nearest');
  });

  useEffect(() => {
    if (!isLocating) return;
    // The rider may pick a station by hand before the position arrives.
    let isCancelled = false;
    void locateRider(location).then((result) => isCancelled || handleResult(result));
    return () => {
      isCancelled = true;
    };
  }, [isLocating, location]);

  return (
    <ListRow
      icon={LocateFixedIcon}
      title={t('nearestToMe')}
      subtitle={isLocating ? t('locating') : undefined}
      onPress={() => setIsLocating(true)}
    />
  );
}
