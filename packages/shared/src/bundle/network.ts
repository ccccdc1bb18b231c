import type { Line, Segment } from './network-records';

/** The end-to-end train runs of `line`, each as ordered station ids. */
export function getLineRuns(line: Line): string[][] {
  return line.runs ?? [line.stationIds];
}

/** Each pair of consecutive items: [a, b, c] gives [a, b] and [b, c]. */
export function getAdjacentPairs<Item>(items: readonly Item[]): [Item, Item][] {
  return items.slice(1).map((item, index) => [items[index] as Item, item]);
}

/** Identifies a segment regardless of its direction. */
export function getSegmentKey({ lineId, fromId, toId }: Omit<Segment, 'minutes'>): string {
  return fromId < toId ? `${lineId}/${fromId}/${toId}` : `${lineId}/${toId}/${fromId}`;
}
