import { formatCairoClockTime } from '@raseef/shared';
import AccessibilityIcon from 'lucide-react-native/icons/accessibility';
import ClockIcon from 'lucide-react-native/icons/clock';
import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { useMetroText } from '../../../components/metro/messages';
import { Chip } from '../../../components/ui/Chip';
import { Row } from '../../../components/ui/Layout';
import { usePreferenceState } from '../../../components/ui/use-preference-state';
import { spacing } from '../../../theme/tokens';
import { useDayLabel } from '../hooks/use-day-label';
import { useTripText } from '../messages';
import { DepartureSheet } from './DepartureSheet';

interface TripOptionsProps {
  departureAt: Date | undefined;
  onDepartureChange: (departureAt: Date | undefined) => void;
}

export function TripOptions({ departureAt, onDepartureChange }: TripOptionsProps): ReactElement {
  const t = useTripText();
  const tMetro = useMetroText();
  const getDayLabel = useDayLabel();
  const [stepFree, setStepFree] = usePreferenceState('stepFree');
  const [isPickingTime, setIsPickingTime] = useState(false);
  const departureLabel = departureAt
    ? t('leaveAt', { day: getDayLabel(departureAt), time: formatCairoClockTime(departureAt) })
    : t('leaveNow');

  return (
    <Row wraps>
      <Chip
        icon={ClockIcon}
        label={departureLabel}
        isSelected={departureAt !== undefined}
        onPress={() => setIsPickingTime(true)}
        style={styles.chip}
      />
      <Chip
        role="switch"
        icon={AccessibilityIcon}
        label={tMetro('stepFree')}
        isSelected={stepFree}
        onPress={() => setStepFree(!stepFree)}
        style={styles.chip}
      />
      {isPickingTime && (
        <DepartureSheet
          departureAt={departureAt}
          onClose={() => setIsPickingTime(false)}
          onConfirm={(nextDepartureAt) => {
            setIsPickingTime(false);
            onDepartureChange(nextDepartureAt);
          }}
        />
      )}
    </Row>
  );
}

const styles = StyleSheet.create({
  chip: { flexGrow: 1, paddingHorizontal: spacing.sm },
});
