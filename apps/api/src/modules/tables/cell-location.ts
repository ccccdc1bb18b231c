import { createText, joinList, quoteText, type LocalizedText } from '@raseef/shared/publishing';

export interface CellLocation {
  sheetName: string;
  rowIndex?: number;
  columnIndex?: number;
  header?: string;
}

const WORDS = {
  en: { sheet: 'Sheet', row: 'row', column: 'column' },
  ar: { sheet: 'الورقة', row: 'الصف', column: 'العمود' },
};

function getColumnLetters(columnIndex: number): string {
  const letter = String.fromCharCode('A'.charCodeAt(0) + (columnIndex % 26));
  return columnIndex < 26 ? letter : getColumnLetters(Math.floor(columnIndex / 26) - 1) + letter;
}

/** For example `Sheet "Fares", row 3, column C "Price (EGP)"`. */
export function describeCellLocation(location: CellLocation): LocalizedText {
  const { sheetName, rowIndex, columnIndex, header } = location;
  return createText((language) => {
    const words = WORDS[language];
    const parts = [`${words.sheet} ${quoteText(sheetName, language)}`];
    if (rowIndex !== undefined) parts.push(`${words.row} ${rowIndex + 1}`);
    if (columnIndex !== undefined) {
      const column = `${words.column} ${getColumnLetters(columnIndex)}`;
      parts.push(header ? `${column} ${quoteText(header, language)}` : column);
    }
    return joinList(parts, language);
  });
}
