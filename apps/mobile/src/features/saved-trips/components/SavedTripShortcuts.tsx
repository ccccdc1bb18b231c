import type { ReactElement } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { Section } from '../../../components/ui/Section';
import { useRecords } from '../../../stores/hooks';
import { useSavedTripText } from '../messages';
import { SavedTripRow } from './SavedTripRow';

/** The saved trips on Home. Renders nothing when there are none. */
export function SavedTripShortcuts(): ReactElement | null {
  const t = useSavedTripText();
  const trips = useRecords('trips').items;
  if (trips.length === 0) return null;
  return (
    <Section title={t('title')}>
      <RowGroup>
        {trips.map((trip) => (
          <SavedTripRow key={trip.id} trip={trip} />
        ))}
      </RowGroup>
    </Section>
  );
}
