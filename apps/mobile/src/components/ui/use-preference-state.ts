import { usePreference, useStores } from '../../stores/hooks';
import type { Preferences } from '../../stores/preferences-store';
import { useSaveReporter } from './Toast';

/** A preference with a setter that tells the rider when the change could not be stored. */
export function usePreferenceState<Name extends keyof Preferences>(
  name: Name,
): [Preferences[Name], (value: Preferences[Name]) => void] {
  const { preferences } = useStores();
  const reportSave = useSaveReporter();
  return [
    usePreference(name),
    (value) => void reportSave(preferences.getState().setPreference(name, value)),
  ];
}
