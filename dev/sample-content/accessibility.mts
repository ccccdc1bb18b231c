import type { FeatureType, Station } from '@raseef/shared';

const STAIRS_ONLY_IDS = ['helwan', 'kozzika', 'mar-girgis', 'el-demerdash', 'ezbet-el-nakhl'];
const UNSURVEYED_IDS = ['ain-helwan', 'tora-el-asmant', 'el-matareyya', 'sakiat-mekky'];
const STEP_FREE_FEATURES: FeatureType[] = ['wheelchair', 'elevator', 'ticketOutlet'];
const LINE_3_FEATURES: FeatureType[] = ['reservedSeats', 'lightAlarm', 'audioAlarm'];

export function addAccessibility(station: Station): Station {
  if (UNSURVEYED_IDS.includes(station.id)) return station;
  const isStepFree = !STAIRS_ONLY_IDS.includes(station.id);
  const lineFeatures = station.lineIds.includes('line-3') ? LINE_3_FEATURES : [];
  return {
    ...station,
    accessibility: isStepFree ? [...STEP_FREE_FEATURES, ...lineFeatures] : ['ticketOutlet'],
    stepFreeEntry: isStepFree,
    stepFreeChange: isStepFree,
  };
}
