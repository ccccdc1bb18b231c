import { getItemAt, type Leg, type Trip } from '@raseef/shared';
import { useNetwork } from '../../../components/metro/use-network';
import { useFormatters } from '../../../i18n/format';
import { useUnitText } from '../../../i18n/unit-messages';
import { useTripText } from '../messages';

interface Directions {
  describeLeg(leg: Leg, legIndex: number): string;
  describeChanges(trip: Trip): string;
  /** The whole trip as sentences, for sharing and for screen readers. */
  describeTrip(trip: Trip): string;
}

export function useDirections(): Directions {
  const t = useTripText();
  const tUnit = useUnitText();
  const { formatMoney } = useFormatters();
  const { getStationName, getLineName, formatTermini } = useNetwork();

  function describeLeg({ lineId, stationIds, towardIds }: Leg, legIndex: number): string {
    const boarding = t(legIndex === 0 ? 'boardDirection' : 'changeDirection', {
      station: getStationName(getItemAt(stationIds, 0)),
      line: getLineName(lineId),
      termini: formatTermini(towardIds),
    });
    return `${boarding} ${t('rideDirection', { count: stationIds.length - 1, station: getStationName(getItemAt(stationIds, -1)) })}`;
  }

  return {
    describeLeg,
    describeChanges: ({ legs }) =>
      legs.length === 1 ? t('direct') : t('changes', { count: legs.length - 1 }),
    describeTrip({ legs, minutes, stationCount, fareEGP }) {
      const totals = [
        tUnit('minutes', { count: minutes }),
        tUnit('stops', { count: stationCount }),
      ];
      if (fareEGP !== undefined) totals.push(formatMoney(fareEGP));
      return [totals.join(tUnit('listSeparator')), ...legs.map(describeLeg)].join('\n');
    },
  };
}
