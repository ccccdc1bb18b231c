import type { Station } from '../bundle';
import type { ServiceState } from './service-state';

/** `entry` is between the street and the platforms, and `change` is between platforms. */
export type StationUse = 'entry' | 'change';
export type StepFreeStatus = 'stepFree' | 'hasSteps' | 'notSurveyed' | 'elevatorOut';

export function getStepFreeStatus(
  station: Station,
  use: StationUse,
  service: ServiceState,
): StepFreeStatus {
  if (service.elevatorOutStationIds.has(station.id)) return 'elevatorOut';
  const isStepFree = use === 'entry' ? station.stepFreeEntry : station.stepFreeChange;
  if (isStepFree === undefined) return 'notSurveyed';
  return isStepFree ? 'stepFree' : 'hasSteps';
}

export function isStationUsable(
  station: Station,
  use: StationUse,
  service: ServiceState,
  needsStepFree: boolean,
): boolean {
  if (service.closedStationIds.has(station.id)) return false;
  return !needsStepFree || getStepFreeStatus(station, use, service) === 'stepFree';
}
