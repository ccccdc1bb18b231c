import { normalizeTypedValue, type ParseResult } from './parse-result';

export interface NumberFormat {
  type: 'number' | 'integer' | 'money';
  /** Set for a file from a locale that may write 7,50 for 7.50. */
  mayUseDecimalComma?: boolean;
}

const CURRENCY = '(?:EGP|L\\.?E\\.?|E£|£E|ج\\.? ?م\\.?|جنيه(?:ات|ًا|اً|ا)?)';
const CURRENCY_AFFIX = new RegExp(`^${CURRENCY} ?| ?${CURRENCY}$`, 'i');
/** One separator before exactly three digits: a decimal mark or a thousands separator. */
const UNCLEAR_SEPARATOR = /^[+-]?[1-9]\d{0,2}([.,])\d{3}$/;
const PLAIN_NUMBER = /^[+-]?(?:\d+[.,]?\d*|[.,]\d+)(?:e[+-]?\d+)?$/i;
const GROUPED_NUMBER = /^([+-]?\d{1,3}([,. '٬])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;

function describeAmbiguity(text: string): ParseResult<number> {
  const [whole, fraction] = ['', '.'].map((mark) => Number(text.replace(/[.,]/, mark)));
  const reason = {
    en: `This could mean ${whole} or ${fraction}. Enter it as one of those.`,
    ar: `قد تعني هذه القيمة ${whole} أو ${fraction}، فاكتبها بإحدى الصورتين.`,
  };
  return { ok: false, reason };
}

/** Reads a number as people type it: ١٢, 7,50, 1,045.00 or 10 EGP. It never guesses. */
export function parseNumber(typedText: string, format: NumberFormat): ParseResult<number> {
  const normalized = normalizeTypedValue(typedText).replace('٫', '.').replaceAll('،', ',');
  const text = format.type === 'money' ? normalized.replace(CURRENCY_AFFIX, '') : normalized;

  const separator = UNCLEAR_SEPARATOR.exec(text)?.[1];
  if (separator !== undefined) {
    // Three decimals are normal in a coordinate, and impossible in an amount or a count.
    const allowsThreeDecimals = format.type === 'number';
    const mayBeDecimalMark = separator === '.' || format.mayUseDecimalComma === true;
    if (allowsThreeDecimals !== mayBeDecimalMark) return describeAmbiguity(text);
    return { ok: true, value: Number(text.replace(separator, allowsThreeDecimals ? '.' : '')) };
  }
  if (PLAIN_NUMBER.test(text)) return { ok: true, value: Number(text.replace(',', '.')) };

  const [, whole, groupSeparator = '', fraction = '0'] = GROUPED_NUMBER.exec(text) ?? [];
  if (whole === undefined) return { ok: false };
  return { ok: true, value: Number(`${whole.replaceAll(groupSeparator, '')}.${fraction}`) };
}
