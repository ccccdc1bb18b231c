import { describe, expect, it } from 'vitest';
import { HOUR_MS } from './cairo-time';
import { formatCairoClockTime, parseEndInstant, parseStartInstant } from './iso-date';

describe('Cairo time', () => {
  it('agrees with the time zone database at every hour from 2022 to 2030', () => {
    const formatter = new Intl.DateTimeFormat('en-GB', {
      timeZone: 'Africa/Cairo',
      timeStyle: 'short',
    });
    const mismatches = [];
    for (let epochMs = Date.UTC(2022, 0); epochMs < Date.UTC(2031, 0); epochMs += HOUR_MS) {
      const instant = new Date(epochMs);
      if (formatCairoClockTime(instant) !== formatter.format(instant)) mismatches.push(instant);
    }
    expect(mismatches).toEqual([]);
  });

  it.each([
    ['a winter date', '2027-01-10', '2027-01-09T22:00:00.000Z'],
    ['a summer time without an offset', '2027-07-01T12:00', '2027-07-01T09:00:00.000Z'],
    ['a time with an offset', '2027-07-01T12:00:00Z', '2027-07-01T12:00:00.000Z'],
    ['a time skipped in spring', '2027-04-30T00:30', '2027-04-29T22:30:00.000Z'],
    ['the first summer hour', '2027-04-30T01:30', '2027-04-29T22:30:00.000Z'],
    ['the last winter hour', '2027-04-29T23:30', '2027-04-29T21:30:00.000Z'],
    ['a time repeated in autumn', '2027-10-28T23:30', '2027-10-28T20:30:00.000Z'],
    ['the first winter hour', '2027-10-29T00:30', '2027-10-28T22:30:00.000Z'],
  ])('parses %s', (_name, text, expectedInstant) => {
    expect(parseStartInstant(text).toISOString()).toBe(expectedInstant);
  });

  it('ends a date without a time at the next midnight in Cairo', () => {
    expect(parseEndInstant('2027-07-31').toISOString()).toBe('2027-07-31T21:00:00.000Z');
  });
});
