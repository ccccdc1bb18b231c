import { encodeRoute, type Trip } from '@raseef/shared';
import type { ReactElement } from 'react';
import { RowGroup } from '../../../components/ui/Card';
import { RadioRow } from '../../../components/ui/RadioRow';
import { useUnitText } from '../../../i18n/unit-messages';
import { useChangesLabel } from '../hooks/use-directions';
import { useTripText } from '../messages';

interface RouteChoicesProps {
  fastest: Trip;
  alternatives: Trip[];
  selected: Trip;
  onSelect: (trip: Trip) => void;
}

export function RouteChoices({
  fastest,
  alternatives,
  selected,
  onSelect,
}: RouteChoicesProps): ReactElement {
  const t = useTripText();
  const tUnit = useUnitText();
  const describeChanges = useChangesLabel();

  function describeAdvantages(trip: Trip): string {
    const advantages = [
      trip === fastest && t('fastest'),
      trip.legs.length < fastest.legs.length && t('fewerChanges'),
      trip.stationCount < fastest.stationCount && t('fewerStops'),
    ];
    return advantages.filter(Boolean).join(' · ');
  }

  return (
    <RowGroup role="radiogroup" aria-label={t('routes')}>
      {[fastest, ...alternatives].map((trip) => (
        <RadioRow
          key={encodeRoute(trip.legs)}
          title={describeAdvantages(trip)}
          subtitle={`${describeChanges(trip)} · ${tUnit('stops', { count: trip.stationCount })}`}
          value={tUnit('minutes', { count: trip.minutes })}
          isSelected={trip === selected}
          onPress={() => onSelect(trip)}
        />
      ))}
    </RowGroup>
  );
}
