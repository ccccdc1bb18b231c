import RouteIcon from 'lucide-react-native/icons/route';
import { useState, type ReactElement, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { TripEndsFields, type TripEnds } from '../../../components/metro/TripEndsFields';
import { useNetwork } from '../../../components/metro/use-network';
import { Button } from '../../../components/ui/Button';
import { Callout } from '../../../components/ui/Callout';
import { Card } from '../../../components/ui/Card';
import { spacing } from '../../../theme/tokens';
import { useTripText } from '../messages';

interface PlannerCardProps {
  ends: TripEnds;
  onChange: (ends: TripEnds) => void;
  /** Absent while the result is shown, since every change then replans by itself. */
  onPlan?: () => void;
  /** Options shown above the button. */
  children?: ReactNode;
}

export function PlannerCard({ ends, onChange, onPlan, children }: PlannerCardProps): ReactElement {
  const t = useTripText();
  const { findStation } = useNetwork();
  const [hasPressedTooEarly, setHasPressedTooEarly] = useState(false);
  const isComplete =
    findStation(ends.originId) !== undefined && findStation(ends.destId) !== undefined;

  function handlePlan(): void {
    setHasPressedTooEarly(!isComplete);
    if (isComplete) onPlan?.();
  }

  return (
    <Card isRaised={onPlan !== undefined} style={styles.card}>
      <TripEndsFields ends={ends} onChange={onChange} />
      {children}
      {hasPressedTooEarly && !isComplete && (
        <Callout isAnnounced tone="warning" title={t('chooseBoth')} />
      )}
      {onPlan && <Button icon={RouteIcon} label={t('plan')} onPress={handlePlan} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingTop: spacing.xs, gap: spacing.sm },
});
