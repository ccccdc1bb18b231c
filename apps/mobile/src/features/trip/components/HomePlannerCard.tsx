import type { ReactElement } from 'react';
import { useStore } from 'zustand';
import { useOpenTrip } from '../../../navigation/use-open-trip';
import { useStores } from '../../../stores/hooks';
import { PlannerCard } from './PlannerCard';

export function HomePlannerCard(): ReactElement {
  const { tripForm } = useStores();
  const form = useStore(tripForm);
  const openTrip = useOpenTrip();
  return (
    <PlannerCard
      ends={form}
      onChange={(ends) => tripForm.setState({ ...ends, isPlanned: false })}
      onPlan={() => openTrip(form)}
    />
  );
}
