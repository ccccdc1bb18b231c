import { isStationAffected } from '@raseef/shared';
import type { ReactElement } from 'react';
import { NoticeCard } from '../../../components/metro/NoticeCard';
import { useNetwork } from '../../../components/metro/use-network';
import { Deferred } from '../../../components/ui/Deferred';
import { NotFoundScreen } from '../../../components/ui/NotFoundScreen';
import { Screen } from '../../../components/ui/Screen';
import { useRouteParam } from '../../../navigation/navigation';
import { useBundle, useServiceState } from '../../../stores/hooks';
import { FavouriteButton } from '../components/FavouriteButton';
import { StationAccessibility } from '../components/StationAccessibility';
import { StationSummary } from '../components/StationSummary';
import { StationSurroundings } from '../components/StationSurroundings';
import { StationTrains } from '../components/StationTrains';
import { useStationText } from '../messages';

export function StationScreen(): ReactElement {
  const t = useStationText();
  const bundle = useBundle();
  const { findStation, getStationName } = useNetwork();
  const { activeNotices, plannedNotices } = useServiceState();
  const station = findStation(useRouteParam('id'));
  if (!station) return <NotFoundScreen title={t('notFound')} />;

  return (
    <Screen title={getStationName(station.id)} actions={<FavouriteButton stationId={station.id} />}>
      {[...activeNotices, ...plannedNotices]
        .filter((notice) => isStationAffected(bundle, station, notice))
        .map((notice) => (
          <NoticeCard key={notice.id} notice={notice} isPlanned={plannedNotices.includes(notice)} />
        ))}
      <StationSummary station={station} />
      <StationTrains station={station} />
      <Deferred>
        <StationAccessibility station={station} />
        <StationSurroundings station={station} />
      </Deferred>
    </Screen>
  );
}
