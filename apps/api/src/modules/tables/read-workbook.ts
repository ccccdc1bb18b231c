import {
  assertWithinLimit,
  createUnreadableFileError,
  PublishingError,
} from '@raseef/shared/publishing';
import { Unzip, UnzipInflate, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import type { Sheet } from './columns';
import { MAX_ROW_COUNT, TABLE_TEXTS } from './table-texts';

/** Deflate expands at most about a thousandfold, which bounds the work between two size checks. */
const UNZIP_STEP_BYTES = 4096;
const ROW_TAG = /<(?:\w+:)?row\s[^<>]*?\br=["'](\d+)/g;
const CELL_TAG = /<(?:\w+:)?c\s[^<>]*?\br=["']([A-Z]+)(\d+)["'][^<>]*(?<!\/)>/g;
const ERROR_CELL_TYPE = /(<(?:\w+:)?c\s[^<>]*?\bt=)"e"/g;
const UNCALCULATED_CELL = /<c r="(\w+)"[^<>]*><f>[^<]*<\/f>(?:<v ?\/>|<v><\/v>)?<\/c>/g;
const SPREADSHEET_ROW_COUNT = 1_048_576;

/** Counts the bytes that really come out, because the sizes in a ZIP header can be false. */
function unpackArchive(bytes: Buffer): Map<string, Buffer> {
  const entries = new Map<string, Buffer>();
  let unpackedSize = 0;
  const unzip = new Unzip((entry) => {
    const chunks: Uint8Array[] = [];
    entry.ondata = (error, chunk, isLastChunk) => {
      if (error) throw error;
      unpackedSize += chunk.length;
      assertWithinLimit('unpackedWorkbook', unpackedSize);
      chunks.push(chunk);
      if (isLastChunk) entries.set(entry.name, Buffer.concat(chunks));
    };
    entry.start();
  });
  unzip.register(UnzipInflate);
  for (let start = 0; start < bytes.length; start += UNZIP_STEP_BYTES) {
    const end = start + UNZIP_STEP_BYTES;
    unzip.push(bytes.subarray(start, end), end >= bytes.length);
  }
  return entries;
}

/** The reader pads a sheet to a rectangle, so one distant cell could exhaust the memory. */
function assertBoundedSheet(xml: string): void {
  const error = new PublishingError('tooLarge', [{ text: TABLE_TEXTS.oversizedSheet }]);
  for (const [, column = '', row] of xml.matchAll(CELL_TAG)) {
    if (!/^A?[A-Z]$/.test(column) || Number(row) > MAX_ROW_COUNT) throw error;
  }
  for (const [, row] of xml.matchAll(ROW_TAG)) {
    if (Number(row) > SPREADSHEET_ROW_COUNT) throw error;
  }
}

/** The reader returns a failed or uncalculated formula as an empty cell, which would erase a value. */
function exposeFormulaErrors(xml: string): string {
  return xml
    .replace(UNCALCULATED_CELL, (cell, address: string) =>
      cell.includes('t="str"') ? cell : `<c r="${address}" t="str"><v>#N/A</v></c>`,
    )
    .replace(ERROR_CELL_TYPE, '$1"str"');
}

/** The reader recognizes the 1904 date system only as "1", and LibreOffice writes "true". */
function normalizeDateSystem(xml: string): string {
  return xml.replace('date1904="true"', 'date1904="1"');
}

export async function readWorkbook(bytes: Buffer): Promise<Sheet[]> {
  try {
    const entries = unpackArchive(bytes);
    for (const [name, content] of entries) {
      if (!content.includes('sheetData') && !content.includes('date1904')) continue;
      const xml = content.toString();
      assertBoundedSheet(xml);
      entries.set(name, Buffer.from(normalizeDateSystem(exposeFormulaErrors(xml))));
    }
    const checkedArchive = zipSync(Object.fromEntries(entries), { level: 0 });
    const sheets = await readXlsxFile(Buffer.from(checkedArchive));
    return sheets.map(({ sheet, data }) => ({ name: sheet, rows: data as Sheet['rows'] }));
  } catch (error) {
    if (error instanceof PublishingError) throw error;
    throw createUnreadableFileError(TABLE_TEXTS.notAWorkbook);
  }
}
