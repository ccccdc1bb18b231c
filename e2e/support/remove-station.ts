import type { Bundle } from '@raseef/shared';

/** The collections of `bundle` without Helwan, the first station of Line 1. */
export function removeHelwan(bundle: Bundle): Partial<Bundle> {
  const isUnrelated = (record: object) => !Object.values(record).includes('helwan');
  return {
    lines: bundle.lines.map((line) => ({
      ...line,
      stationIds: line.stationIds.filter((id) => id !== 'helwan'),
    })),
    stations: bundle.stations.filter(isUnrelated),
    segments: bundle.segments.filter(isUnrelated),
    landmarks: bundle.landmarks.filter(isUnrelated),
    offices: bundle.offices.filter(isUnrelated),
    tenants: bundle.tenants.filter(isUnrelated),
    serviceHours: bundle.serviceHours.filter(isUnrelated),
    schematic: undefined,
  };
}
