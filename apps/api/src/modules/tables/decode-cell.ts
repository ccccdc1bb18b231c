import { LANGUAGES, MINUTE_MS, normalizeDigits, type Field } from '@raseef/shared';
import {
  getValueLabel,
  normalizeName,
  parseClockTime,
  parseDateTime,
  parseNumber,
  removeInvisibleMarks,
  type ParseResult,
} from '@raseef/shared/publishing';
import { isBlankCell, type Cell } from './columns';
import { isCommaSeparated } from './encode-cell';
import { TABLE_TEXTS } from './table-texts';

const TRUE_WORDS = ['true', 'yes', 'y', '1', 'نعم', 'صواب'];
const FALSE_WORDS = ['false', 'no', 'n', '0', 'لا', 'خطا'];
const FORMULA_ERROR = /^(?:#(?:N\/A|[A-Z/0]+[!?])|#{3,})$/;
/** What remains of Arabic that was saved in a Western code page or decoded wrongly. */
const LOST_CHARACTERS = /\?{3,}|\uFFFD|(?:[ØÙ][^\p{ASCII}]){2,}/u;

function createResult<Value>(value: Value | undefined): ParseResult<Value> {
  return value === undefined ? { ok: false } : { ok: true, value };
}

/** A date cell holds a wall-clock reading, which the reader hands over as if it were UTC. */
function formatDateCell(date: Date): string {
  const rounded = new Date(Math.round(date.getTime() / MINUTE_MS) * MINUTE_MS);
  if (Number.isNaN(rounded.getTime())) return String(rounded);
  const [day, time] = [rounded.toISOString().slice(0, 10), rounded.toISOString().slice(11, 16)];
  if (rounded.getUTCFullYear() <= 1904) return time;
  return time === '00:00' ? day : `${day} ${time}`;
}

/** The cell as its author sees it. */
export function formatCell(cell: Cell | undefined): string {
  if (cell instanceof Date) return formatDateCell(cell);
  // Spreadsheets show 15 digits, which hides the binary error in a result such as 10 * 1.1.
  return typeof cell === 'number'
    ? String(Number(cell.toPrecision(15)))
    : String(cell ?? '').trim();
}

function decodeList(item: Field, text: string): ParseResult<unknown[]> {
  const values: unknown[] = [];
  for (const itemText of text.split(isCommaSeparated(item) ? /[,،;؛|\r\n]/ : /[|\r\n]/)) {
    if (isBlankCell(itemText)) continue;
    const result = decodeCell(item, itemText);
    if (!result.ok) return result;
    values.push(result.value);
  }
  return createResult(values);
}

function decodeEnum(values: readonly string[], text: string): ParseResult<string> {
  const isMatch = (value: string): boolean =>
    [value, ...LANGUAGES.map((language) => getValueLabel(value, language))]
      .map(normalizeName)
      .includes(normalizeName(text));
  return createResult(values.find(isMatch));
}

function decodeText(cell: Cell, text: string): ParseResult<string> {
  if (cell instanceof Date) return { ok: false, reason: TABLE_TEXTS.unexpectedDate };
  if (LOST_CHARACTERS.test(text)) return { ok: false, reason: TABLE_TEXTS.lostCharacters };
  return createResult(text.replace(/\r\n?/g, '\n').normalize());
}

/** Converts a cell to the JSON type of `field`. Ranges and references are left to `parseBundle`. */
export function decodeCell(
  field: Field,
  cell: Cell,
  mayUseDecimalComma?: boolean,
): ParseResult<unknown> {
  if (isBlankCell(cell)) {
    return { ok: true, value: field.type === 'list' && !field.isOptional ? [] : undefined };
  }
  const text = formatCell(cell);
  if (FORMULA_ERROR.test(text)) return { ok: false, reason: TABLE_TEXTS.formulaError };

  switch (field.type) {
    case 'number':
    case 'integer':
    case 'money':
      if (typeof cell === 'number') return createResult(Number(text));
      return parseNumber(text, { type: field.type, mayUseDecimalComma });
    case 'boolean':
      if (TRUE_WORDS.includes(normalizeName(text))) return createResult(true);
      return FALSE_WORDS.includes(normalizeName(text)) ? createResult(false) : { ok: false };
    case 'dateTime':
      return parseDateTime(text);
    case 'clockTime':
      // The number 0.25 may be a typed 00:25 or a quarter of a day.
      return typeof cell === 'number' ? { ok: false } : parseClockTime(text);
    case 'enum':
      return decodeEnum(field.values, text);
    case 'list':
      return cell instanceof Date ? decodeText(cell, text) : decodeList(field.item, text);
    case 'id':
    case 'reference':
    case 'colour':
    case 'link':
      return decodeText(cell, normalizeDigits(removeInvisibleMarks(text)).trim());
    default:
      return decodeText(cell, text);
  }
}
