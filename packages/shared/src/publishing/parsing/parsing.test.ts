import { describe, expect, it } from 'vitest';
import { parseClockTime, parseDateTime, parseNumber } from '..';

describe('parseNumber', () => {
  it.each([
    ['١٢', 12],
    ['٧٫٥', 7.5],
    ['7,50', 7.5],
    ['1,045', 1045],
    ['١٬٠٤٥', 1045],
    ['1,045.50', 1045.5],
    ['1.045,50', 1045.5],
    ['1\u00A0045', 1045],
    ['EGP 10', 10],
    ['10 جنيه', 10],
  ])('reads the amount %s as %d', (text, value) => {
    expect(parseNumber(text, { type: 'money' })).toEqual({ ok: true, value });
  });

  it.each([
    ['30.044', false],
    ['30,044', true],
  ])('reads the coordinate %s with three decimals', (text, mayUseDecimalComma) => {
    expect(parseNumber(text, { type: 'number', mayUseDecimalComma }).value).toBe(30.044);
  });

  it.each([
    ['1.500', { type: 'money' }],
    ['1,500', { type: 'money', mayUseDecimalComma: true }],
    ['1,500', { type: 'number' }],
  ])('names both readings of %s under %o', (text, format) => {
    expect(parseNumber(text, format).reason.en).toContain('1500 or 1.5');
  });

  it.each(['', 'ten', '0x10', '10-12', '1,2,3', '$10', 'Infinity'])('refuses "%s"', (text) => {
    expect(parseNumber(text, { type: 'money' }).ok).toBe(false);
  });
});

describe('parseDateTime', () => {
  it.each([
    '2027-03-25',
    '2027/3/25',
    '25/03/2027',
    '3/25/2027',
    '25.3.2027',
    '25 Mar 2027',
    'March 25th, 2027',
    '٢٥ مارس ٢٠٢٧',
  ])('reads %s', (text) => expect(parseDateTime(text)).toEqual({ ok: true, value: '2027-03-25' }));

  it.each(['2027-03-25 14:30:00', '25/3/2027 2:30 PM', '٢٥/٣/٢٠٢٧ ٢:٣٠ م'])(
    'reads the time in %s',
    (text) => {
      expect(parseDateTime(text)).toEqual({ ok: true, value: '2027-03-25T14:30' });
    },
  );

  it('names both readings of 03/04/2027', () => {
    expect(parseDateTime('03/04/2027').reason.en).toContain('2027-04-03 or 2027-03-04');
  });

  it.each(['25/03/27', '2027-02-30', '46471', '2027-03-25 25:00', '2027-03-25 24:00'])(
    'refuses %s',
    (text) => {
      expect(parseDateTime(text).ok).toBe(false);
    },
  );
});

describe('parseClockTime', () => {
  it.each([
    ['5:15', '05:15'],
    ['12:05 AM', '00:05'],
    ['12 pm', '12:00'],
    ['١١:٤٠ م', '23:40'],
  ])('reads %s as %s', (text, value) => expect(parseClockTime(text)).toEqual({ ok: true, value }));

  it.each(['5', '5.15', '13:00 PM', '5:60'])('refuses %s', (text) => {
    expect(parseClockTime(text).ok).toBe(false);
  });
});
