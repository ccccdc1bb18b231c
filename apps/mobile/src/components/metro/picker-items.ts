import type { Line, PlaceMatch } from '@raseef/shared';

export type PickerItem =
  | { type: 'nearest'; key: string }
  | { type: 'heading'; key: string; lineId?: string }
  | { type: 'station'; key: string; match: PlaceMatch };

interface PickerGrouping {
  lines: Line[];
  favouriteIds: string[];
  offersNearest: boolean;
}

function createGroup(stationIds: string[], lineId?: string): PickerItem[] {
  if (stationIds.length === 0) return [];
  const key = `group/${lineId ?? ''}`;
  return [
    { type: 'heading', key, lineId },
    ...stationIds.map((stationId): PickerItem => ({
      type: 'station',
      key: `${key}/${stationId}`,
      match: { stationId, matchedBy: 'name', matchedText: '' },
    })),
  ];
}

/** The list before anything is typed: favourites first, then each line. */
export function createGroupedItems({
  lines,
  favouriteIds,
  offersNearest,
}: PickerGrouping): PickerItem[] {
  return [
    ...(offersNearest ? [{ type: 'nearest', key: 'nearest' } as const] : []),
    ...createGroup(favouriteIds),
    ...lines.flatMap((line) => createGroup(line.stationIds, line.id)),
  ];
}

export function createMatchItems(matches: PlaceMatch[]): PickerItem[] {
  return matches.map((match) => ({ type: 'station', key: `match/${match.stationId}`, match }));
}
