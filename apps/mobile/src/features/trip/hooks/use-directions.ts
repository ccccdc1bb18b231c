import { getItemAt, type Leg, type Trip } from '@raseef/shared';
import { useNetwork } from '../../../components/metro/use-network';
import { useFormatters } from '../../../i18n/format';
import { useUnitText } from '../../../i18n/unit-messages';
import { useTripText } from '../messages';

interface Directions {
  /** The times that the train stops, which leaves out closed stations. */
  countStops(leg: Leg): number;
  describeLeg(leg: Leg, legIndex: number): string;
  /** The whole trip as sentences, for sharing and for screen readers. */
  describeTrip(trip: Trip): string;
}

export function useChangesLabel(): (trip: Trip) => string {
  const t = useTripText();
  return ({ legs }) => (legs.length === 1 ? t('direct') : t('changes', { count: legs.length - 1 }));
}

export function useDirections(closedStationIds: ReadonlySet<string>): Directions {
  const t = useTripText();
  const tUnit = useUnitText();
  const { formatMoney } = useFormatters();
  const { getStationName, getLineName, formatStationList, formatTermini } = useNetwork();

  function countStops({ stationIds }: Leg): number {
    return stationIds.slice(1).filter((id) => !closedStationIds.has(id)).length;
  }

  function describeLeg(leg: Leg, legIndex: number): string {
    const { lineId, stationIds, towardIds } = leg;
    const passedIds = stationIds.filter((id) => closedStationIds.has(id));
    const boarding = t(legIndex === 0 ? 'boardDirection' : 'changeDirection', {
      station: getStationName(getItemAt(stationIds, 0)),
      line: getLineName(lineId),
      termini: formatTermini(towardIds),
    });
    const passing =
      passedIds.length > 0 && t('passDirection', { stations: formatStationList(passedIds) });
    const alighting = t('rideDirection', {
      count: countStops(leg),
      station: getStationName(getItemAt(stationIds, -1)),
    });
    return [boarding, passing, alighting].filter(Boolean).join(' ');
  }

  return {
    describeLeg,
    countStops,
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
