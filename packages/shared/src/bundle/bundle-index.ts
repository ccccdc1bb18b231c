import type { Bundle } from './bundle';
import type { Line, Station } from './network-records';

export interface BundleIndex {
  stationsById: ReadonlyMap<string, Station>;
  linesById: ReadonlyMap<string, Line>;
}

/** Returns a function that calls `create` once for each bundle object. Bundles are immutable. */
export function memoizeByBundle<Value>(
  create: (bundle: Bundle) => Value,
): (bundle: Bundle) => Value {
  const cache = new WeakMap<Bundle, Value>();
  return (bundle) => {
    if (!cache.has(bundle)) cache.set(bundle, create(bundle));
    return cache.get(bundle) as Value;
  };
}

export const getBundleIndex = memoizeByBundle((bundle): BundleIndex => ({
  stationsById: new Map(bundle.stations.map((station) => [station.id, station])),
  linesById: new Map(bundle.lines.map((line) => [line.id, line])),
}));

/** For ids that come from `bundle` itself. Look up any other id in `getBundleIndex`. */
export function getStation(bundle: Bundle, stationId: string): Station {
  const station = getBundleIndex(bundle).stationsById.get(stationId);
  if (!station) throw new Error(`stationId is not in bundle version ${bundle.bundleVersion}`);
  return station;
}

/** For ids that come from `bundle` itself. */
export function getLine(bundle: Bundle, lineId: string): Line {
  const line = getBundleIndex(bundle).linesById.get(lineId);
  if (!line) throw new Error(`lineId "${lineId}" is not in bundle version ${bundle.bundleVersion}`);
  return line;
}
