import type { TripAdvice } from '@raseef/shared';
import { collectGraphemes } from 'unicode-segmenter/grapheme';
import { countCharacters } from '../../../i18n/characters';
import type { UserTrip } from '../../../stores/records';

export const MAX_TRIP_NAME_LENGTH = 40;

export function isValidTripName(name: string): boolean {
  const characterCount = countCharacters(name);
  return characterCount >= 1 && characterCount <= MAX_TRIP_NAME_LENGTH;
}

export function truncateTripName(name: string): string {
  if (countCharacters(name) <= MAX_TRIP_NAME_LENGTH) return name;
  return `${collectGraphemes(name)
    .slice(0, MAX_TRIP_NAME_LENGTH - 1)
    .join('')}…`;
}

/** Every trip, renumbered after the one at `fromIndex` has moved to `toIndex`. */
export function moveTrip(
  trips: readonly UserTrip[],
  fromIndex: number,
  toIndex: number,
): UserTrip[] {
  const reordered = [...trips];
  reordered.splice(toIndex, 0, ...reordered.splice(fromIndex, 1));
  return reordered.map((trip, sortIndex) => ({ ...trip, sortIndex }));
}

export type TripImpact = 'affected' | 'rerouted' | 'noRoute';

/** Undefined when no notice touches the trip. */
export function getTripImpact(advice: TripAdvice): TripImpact | undefined {
  if (advice.kind !== 'trip') return 'noRoute';
  if (advice.tripWithoutClosures) return 'rerouted';
  const avoidsOutage = advice.stepFree?.obstacles.some(({ status }) => status === 'elevatorOut');
  return advice.notices.length > 0 || avoidsOutage ? 'affected' : undefined;
}
