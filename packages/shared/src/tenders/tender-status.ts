import type { Tender, TenderStatus } from '../bundle';
import { parseEndInstant } from '../time';

/** Negative once the deadline has passed. */
export function getTenderRemainingMs(tender: Tender, at: Date): number {
  return parseEndInstant(tender.closingDate).getTime() - at.getTime();
}

/** A tender stored as open is closed from its deadline on. */
export function getTenderStatus(tender: Tender, at: Date): TenderStatus {
  return tender.status === 'open' && getTenderRemainingMs(tender, at) <= 0
    ? 'closed'
    : tender.status;
}

/** Open tenders first, soonest deadline first; then the others, most recent deadline first. */
export function sortTenders(tenders: readonly Tender[], at: Date): Tender[] {
  const ascending = tenders
    .map((tender) => ({ tender, remainingMs: getTenderRemainingMs(tender, at) }))
    .sort((left, right) => left.remainingMs - right.remainingMs)
    .map(({ tender }) => tender);
  const isOpen = (tender: Tender): boolean => getTenderStatus(tender, at) === 'open';
  return [...ascending.filter(isOpen), ...ascending.filter((tender) => !isOpen(tender)).reverse()];
}
