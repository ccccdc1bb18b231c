import { decodeRoute, type LegPath, type Station } from '@raseef/shared';
import { router } from 'expo-router';
import { useMemo } from 'react';
import { useNetwork } from '../../../components/metro/use-network';
import { useRouteParam } from '../../../navigation/navigation';
import { useBundle } from '../../../stores/hooks';

/** A station or route that the bundle does not have is undefined. */
export interface MapFocus {
  station: Station | undefined;
  route: LegPath[] | undefined;
}

export function useMapFocus(): MapFocus {
  const bundle = useBundle();
  const station = useNetwork().findStation(useRouteParam('station'));
  const routeText = useRouteParam('route');
  const route = useMemo(
    () => (routeText === undefined ? undefined : decodeRoute(bundle, routeText)),
    [bundle, routeText],
  );
  return { station, route };
}

/** Replaces the focus with `stationId`, or clears it. */
export function setMapFocus(stationId: string | undefined): void {
  router.setParams({ station: stationId, route: undefined });
}

export function showList(lineId?: string): void {
  router.setParams({ view: 'list', line: lineId });
}

export function showDiagram(): void {
  router.setParams({ view: undefined, line: undefined });
}
