import { MEGABYTE } from '@raseef/shared/publishing';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { describe, expect, it } from 'vitest';
import writeXlsxFile from 'write-excel-file/node';
import { formatFindings } from './support/api-client';
import { ARTICLE } from './support/records';
import { startServer } from './support/test-server';

const FARES_SHEET_PATH = 'xl/worksheets/sheet1.xml';

/** Downloads the workbook, lets `edit` change its rows by sheet name, and saves it. */
async function editWorkbook(editor, edit) {
  const sheets = await readXlsxFile((await editor.request('tables')).body);
  edit(Object.fromEntries(sheets.map(({ sheet, data }) => [sheet, data])));
  return writeXlsxFile(sheets.map((sheet) => ({ ...sheet, dateFormat: 'dd/mm/yyyy' }))).toBuffer();
}

async function editFaresXml(editor, pattern, replacement) {
  const entries = unzipSync((await editor.request('tables')).body);
  const xml = strFromU8(entries[FARES_SHEET_PATH]).replace(pattern, replacement);
  return zipSync({ ...entries, [FARES_SHEET_PATH]: strToU8(xml) });
}

async function publishFile(editor, file) {
  return editor.publish((await editor.post('tables', file)).body.change);
}

describe('the downloaded workbook', () => {
  it.each(['en', 'ar'])('changes nothing when it is uploaded again (%s)', async (language) => {
    const { editor, bundle } = await startServer();
    await editor.putRecord('stations', { ...bundle.stations[0], aliases: [' A | B ', 'C\r\nD'] });
    await editor.putRecord('ticketTiers', {
      ...bundle.ticketTiers[0],
      id: '007',
      validFrom: '2027-06-01T00:00:30Z',
    });
    const workbook = (await editor.request(`tables?language=${language}`)).body;
    const { body } = await editor.post('tables', workbook);
    expect(body.preview).toMatchObject({ differences: [], warnings: [] });
  });

  it('keeps text that begins with = as text', async () => {
    const { editor, bundle } = await startServer();
    await editor.putRecord('ticketTiers', { ...bundle.ticketTiers[0], category: '=1+1' });
    const workbook = (await editor.request('tables')).body;
    expect((await readXlsxFile(workbook))[0].data[1]).toContain('=1+1');
    expect(strFromU8(unzipSync(workbook)[FARES_SHEET_PATH])).not.toContain('<f>');
  });
});

describe('an uploaded workbook', () => {
  it('publishes its edits and leaves everything else', async () => {
    const { editor, colleague, bundle } = await startServer();
    const workbook = await editWorkbook(editor, ({ Fares }) => (Fares[1][2] = '١٢'));
    await colleague.putRecord('articles', ARTICLE);
    await colleague.putRecord('fines', { ...bundle.fines[0], amountEGP: 77 });
    await publishFile(editor, workbook);
    const { ticketTiers, fines, articles } = await editor.getBundle();
    expect([ticketTiers[0].priceEGP, fines[0].amountEGP, articles[0]]).toEqual([12, 77, ARTICLE]);
  });

  it('conflicts with a colleague’s change to the same table', async () => {
    const { editor, colleague, bundle } = await startServer();
    const workbook = await editWorkbook(editor, ({ Fares }) => (Fares[1][2] = 11));
    await colleague.putRecord('ticketTiers', { ...bundle.ticketTiers[1], priceEGP: 13 });
    const { body } = await editor.post('tables', workbook);
    expect(formatFindings(body.details)).toEqual([
      'Changed by colleague in Fares: Up to 15 stops: 12 → 13 EGP',
    ]);
  });

  it('can remove a station that the map bends at, with a warning', async () => {
    const { editor } = await startServer();
    const bend = {
      lineId: 'line-1',
      fromId: 'helwan',
      toId: 'ain-helwan',
      points: [{ x: 0, y: 0 }],
    };
    await editor.publishStarter({ schematic: { bends: [bend] } });
    const workbook = await editWorkbook(editor, (sheets) => {
      sheets.Lines[1][5] = sheets.Lines[1][5].replace(/^helwan, /, '');
      for (const row of Object.values(sheets).flat()) if (row.includes('helwan')) row.fill(null);
    });
    const { body } = await editor.post('tables', workbook);
    expect(formatFindings(body.preview.warnings)).toEqual([
      expect.stringMatching(/Helwan.*saved trips/),
    ]);
  });

  it('has its date cells read as Cairo time', async () => {
    const { editor } = await startServer();
    const date = new Date('2027-04-03T06:30Z');
    await publishFile(editor, await editWorkbook(editor, ({ Fares }) => (Fares[1][4] = date)));
    expect((await editor.getBundle()).ticketTiers[0].validFrom).toBe('2027-04-03T06:30');
  });

  it('has its date cells read in the 1904 date system as LibreOffice declares it', async () => {
    const { editor } = await startServer();
    // The serial number of this date is that of 25 March 2027 in the 1904 system.
    const date = new Date('2023-03-24');
    const entries = unzipSync(await editWorkbook(editor, ({ Fares }) => (Fares[1][4] = date)));
    const xml = strFromU8(entries['xl/workbook.xml']).replace(
      '<workbookPr',
      '<workbookPr date1904="true"',
    );
    await publishFile(editor, zipSync({ ...entries, 'xl/workbook.xml': strToU8(xml) }));
    expect((await editor.getBundle()).ticketTiers[0].validFrom).toBe('2027-03-25');
  });

  it('warns that its unedited table does not undo a later upload', async () => {
    const { editor } = await startServer();
    const original = (await editor.request('tables')).body;
    await publishFile(editor, await editWorkbook(editor, ({ Fares }) => (Fares[1][2] = 100)));
    const { body } = await editor.post('tables', original);
    expect(formatFindings(body.preview.warnings)).toEqual([
      expect.stringContaining('Fares has changed since'),
    ]);
  });

  it('has every problem listed at once, by sheet, row, column and value', async () => {
    const { editor } = await startServer();
    const workbook = await editWorkbook(editor, ({ Fares, Offices }) => {
      Fares[2][4] = '03/04/2027';
      Offices[1][3] = 'atlantis';
      Offices.unshift(['Subscription offices'], []);
    });
    expect(formatFindings((await editor.post('tables', workbook)).body.details)).toEqual([
      'Sheet "Fares", row 3, column E "Valid from": The day and the month could be either way round. Enter 2027-04-03 or 2027-03-04 (year, month, day). Found "03/04/2027".',
      'Sheet "Offices", row 4, column D "Station": No station has this ID. Found "atlantis".',
    ]);
  });

  it.each(['<c r="E2" t="e"><f>X</f><v>#REF!</v></c>', '<c r="E2"><f>TODAY()</f><v/></c>'])(
    'does not have the formula %s read as an empty cell',
    async (cell) => {
      const { editor } = await startServer();
      const workbook = await editFaresXml(
        editor,
        /(<c r="E2".*?)?<\/row><row r="3"/,
        `${cell}</row><row r="3"`,
      );
      const { body } = await editor.post('tables', workbook);
      expect(formatFindings(body.details)).toEqual([
        expect.stringMatching(/row 2, column E.*formula/),
      ]);
    },
  );

  it('is refused when a cell lies far outside any table', async () => {
    const { editor } = await startServer();
    const row = '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>';
    expect(
      (await editor.post('tables', await editFaresXml(editor, '</sheetData>', row))).status,
    ).toBe(413);
  });

  it.each([
    ['at most 10 MB', () => Buffer.alloc(11 * MEGABYTE)],
    [
      'Once unpacked',
      () => zipSync({ 'xl/workbook.xml': new Uint8Array(41 * MEGABYTE) }, { level: 1 }),
    ],
    ['not a readable .xlsx', () => zipSync({ 'notes.txt': strToU8('notes') })],
  ])('is refused with "%s"', async (message, createFile) => {
    const { editor } = await startServer();
    const { body } = await editor.post('tables', createFile());
    expect(formatFindings(body.details)).toEqual([expect.stringContaining(message)]);
  });
});
