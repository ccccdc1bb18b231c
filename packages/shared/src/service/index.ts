export {
  getServiceDay,
  getStationTrainTimes,
  getTrainWindows,
  mergeTrainWindows,
  type ServiceDay,
  type TrainWindow,
} from './service-hours';
export {
  NORMAL_SERVICE,
  getClosedSegmentKeys,
  getServiceState,
  type ServiceState,
} from './service-state';
export { isStationAffected } from './station-notices';
export {
  getStepFreeStatus,
  isStationUsable,
  type StationUse,
  type StepFreeStatus,
} from './step-free';
export { convertMinutesToMs, getTravelOffsetsMs, roundToMinutes } from './travel-times';
