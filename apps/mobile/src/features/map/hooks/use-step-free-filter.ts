import { useState } from 'react';
import { useBundle, usePreference } from '../../../stores/hooks';

/** Follows the step-free preference until the rider sets it, unless that would empty the map. */
export function useStepFreeFilter(): [boolean, (isStepFreeOnly: boolean) => void] {
  const { stations } = useBundle();
  const isPreferred =
    usePreference('stepFree') && stations.some((station) => station.stepFreeEntry);
  const [choice, setChoice] = useState<boolean>();
  return [choice ?? isPreferred, setChoice];
}
