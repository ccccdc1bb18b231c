import { expect, it } from 'vitest';
import { getTenderStatus, sortTenders } from './tender-status';

it.each([
  ['open', '2027-03-01T12:00', '2027-03-01T09:59:59Z', 'open'],
  ['open', '2027-03-01T12:00', '2027-03-01T10:00:00Z', 'closed'],
  ['open', '2027-03-01', '2027-03-01T21:59:59Z', 'open'],
  ['open', '2027-03-01', '2027-03-01T22:00:00Z', 'closed'],
  ['awarded', '2027-03-01', '2027-04-01T00:00:00Z', 'awarded'],
])(
  'shows a tender stored as %s and closing %s, at %s, as %s',
  (status, closingDate, at, expectedStatus) => {
    expect(getTenderStatus({ status, closingDate }, new Date(at))).toBe(expectedStatus);
  },
);

it('sorts open tenders by soonest deadline, then ended ones by latest', () => {
  const tenders = ['2027-01-01', '2027-05-01', '2027-02-01', '2027-04-01'].map((closingDate) => ({
    status: 'open',
    closingDate,
  }));
  const closingDates = sortTenders(tenders, new Date('2027-03-01')).map(
    (tender) => tender.closingDate,
  );
  expect(closingDates).toEqual(['2027-04-01', '2027-05-01', '2027-02-01', '2027-01-01']);
});
