import { TABLE_NAMES } from '@raseef/shared/publishing';
import { createStarterBundle } from '@raseef/shared/testing';
import { describe, expect, it } from 'vitest';
import { formatFindings } from '../../../test/support/api-client';
import { listColumns } from './columns';
import { readCsv } from './read-csv';
import { readTables } from './read-tables';

const bundle = createStarterBundle();
const HEADER = 'id,violation,violationAr,amountEGP';

function readFile(content) {
  return readTables([readCsv(Buffer.from(content), 'table.csv')], bundle);
}

function listProblems(content) {
  try {
    return formatFindings(readFile(content).problems);
  } catch (error) {
    return formatFindings(error.details);
  }
}

describe('a CSV file', () => {
  it.each([
    ['no irregularity', `${HEADER}\nf1,Smoking,التدخين,7.5`],
    ['columns in another order', 'amountEGP,violationAr,id,violation\n7.5,التدخين,f1,Smoking'],
    [
      'header case and spaces',
      ' ID , VIOLATION,Violation_AR, Amount (EGP)\nf1, "Smoking",التدخين ,7.5',
    ],
    ['Arabic headers', 'المعرف,المخالفه,المخالفة بالعربية,المبلغ\nf1,Smoking,التدخين,7.5'],
    ['a title and empty rows', `Fines; 2027, draft\n\n${HEADER}\n,,,\nf1,Smoking,التدخين,7.5\n\n`],
    [
      'a BOM, semicolons and CRLF',
      `\uFEFF${HEADER.replaceAll(',', ';')}\r\nf1;Smoking;التدخين;7,50\r\n`,
    ],
    ['tabs', `${HEADER}\nf1,Smoking,التدخين,7.5`.replaceAll(',', '\t')],
    ['Arabic-Indic digits and a currency', `${HEADER}\nf1,Smoking,التدخين,\u200F٧٫٥٠ ج.م.`],
    ['a total row', `${HEADER}\nf1,Smoking,التدخين,7.5\nالإجمالي,,,7.5`],
    ['a column of row numbers', `م,${HEADER}\n1,f1,Smoking,التدخين,7.5`],
    ['a row of direction marks', `${HEADER}\nf1,Smoking,التدخين,7.5\n\u200F,,\u200F,`],
    ['a column of remarks', `${HEADER},Remarks\nf1,Smoking,التدخين,7.5,Checked`],
  ])('with %s gives the same record', (_, content) => {
    const { tables, problems } = readFile(content);
    expect(problems).toEqual([]);
    expect(tables).toEqual({
      fines: [{ id: 'f1', violation: 'Smoking', violationAr: 'التدخين', amountEGP: 7.5 }],
    });
  });

  it.each([
    ['Windows-1256', Buffer.from(`${HEADER}\nf1,Smoking,\xC7\xE1,50`, 'latin1'), 'not UTF-8'],
    ['UTF-16', Buffer.from(`${HEADER}\nf1,Smoking,,50`, 'utf16le'), 'not UTF-8'],
    ['Arabic saved as question marks', `${HEADER}\nf1,Smoking,???????,50`, 'letters were lost'],
    ['an unclear separator', `${HEADER}\nf1,Smoking,,1.500`, 'could mean 1500 or 1.5'],
    ['an unquoted thousands separator', `${HEADER}\nf1,Smoking,,1,500`, 'no column header'],
    [
      'an amount that spills into a note',
      `${HEADER},note\nf1,Smoking,,1,500,`,
      'split this amount',
    ],
    ['an unclosed quote', `${HEADER}\nf1,"Smoking,,50\nf2,Litter,,50`, 'row 2 is never closed'],
    ['a misspelt header', `${HEADER},notte\nf1,Smoking,,50,Twice`, 'not recognised'],
    ['a repeated column', `${HEADER},amount\nf1,Smoking,,50,60`, 'appears twice'],
    [
      'a missing column',
      'id,violation,violationAr\nf1,Smoking,',
      'Missing columns: "Amount (EGP)"',
    ],
    ['no header', 'f1,Smoking,,50', 'No table was found'],
  ])('with %s is refused with the cause', (_, content, cause) => {
    expect(listProblems(content)).toEqual([expect.stringContaining(cause)]);
  });

  it.each(['Sadat', 'SADAT', 'السادات'])('may name a station as %s', (name) => {
    const { tables } = readFile(`id,company,activity,station\nt1,Kiosk,Snacks,${name}`);
    expect(tables.tenants[0].stationId).toBe('sadat');
  });

  it('may name a line by its number', () => {
    const { tables } = readFile('fromId,toId,line,minutes\nhelwan,ain-helwan,١,2');
    expect(tables.segments[0].lineId).toBe('line-1');
  });

  it('may name a rider category in another letter case', () => {
    const { tables } = readFile('id,maxStations,price,category\nt1,8,10,Standard');
    expect(tables.ticketTiers[0].category).toBe('standard');
  });

  it('leaves the values of an optional column that it lacks', () => {
    const [fine] = bundle.fines;
    const { tables } = readFile(`id,violation,amount\n${fine.id},Edited,5`);
    expect(tables.fines).toEqual([{ ...fine, violation: 'Edited', amountEGP: 5 }]);
  });
});

describe.each(TABLE_NAMES)('the columns of %s', (tableName) => {
  const columns = listColumns(tableName);

  it('identify the table', () => {
    const { tables } = readFile(columns.map(({ headers }) => headers[0]).join());
    expect(Object.keys(tables)).toEqual([tableName]);
  });

  it('share no header', () => {
    const headers = columns.flatMap((column) => [...new Set(column.headers)]);
    expect(new Set(headers).size).toBe(headers.length);
  });
});
