import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import type { ReactElement } from 'react';
import { SwitchRow } from '../ui/SwitchRow';
import { usePreferenceState } from '../ui/use-preference-state';
import { useMetroText } from './messages';

export function StepFreeRow(): ReactElement {
  const t = useMetroText();
  const [stepFree, setStepFree] = usePreferenceState('stepFree');
  return (
    <SwitchRow
      icon={AccessibilityIcon}
      title={t('stepFreeTrips')}
      subtitle={t('stepFreeTripsHint')}
      isOn={stepFree}
      onChange={setStepFree}
    />
  );
}
