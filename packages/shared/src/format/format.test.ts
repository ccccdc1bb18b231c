import { expect, it } from 'vitest';
import { formatMoney, normalizeDigits } from '.';

it.each([
  [10, 'en', '10 EGP'],
  [7.5, 'en', '7.50 EGP'],
  [1045, 'en', '1,045 EGP'],
  [1234567.89, 'en', '1,234,567.89 EGP'],
  [10, 'ar', '10 ج.م'],
])('formats %d in %s as %s', (amount, language, expectedText) => {
  expect(formatMoney(amount, language)).toBe(expectedText);
});

it('converts Arabic-Indic and Persian digits to ASCII', () => {
  expect(normalizeDigits('٠١٢٩ ۰۴۹ 7')).toBe('0129 049 7');
});
