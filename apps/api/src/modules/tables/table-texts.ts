import { formatAmount } from '@raseef/shared';
import {
  createText,
  getFieldLabel,
  joinList,
  PART_LABELS,
  quoteText,
  type LocalizedText,
  type TableName,
} from '@raseef/shared/publishing';
import type { Column } from './columns';

export const MAX_ROW_COUNT = 20_000;

export const TABLE_TEXTS = {
  notAWorkbook: {
    en: 'This is not a readable .xlsx workbook or CSV file. Save it as "Excel Workbook (.xlsx)", without a password.',
    ar: 'هذا ليس ملف xlsx أو CSV يمكن قراءته. احفظه من Excel بصيغة xlsx دون كلمة مرور.',
  },
  notUtf8: {
    en: 'The file is not UTF-8 text, so its Arabic could be misread. Save it as UTF-8 (in Excel, "CSV UTF-8").',
    ar: 'ترميز الملف ليس UTF-8، وقد تُقرأ حروفه العربية خطأ. احفظه من Excel بصيغة CSV UTF-8.',
  },
  oversizedSheet: {
    en: `A table may use at most ${formatAmount(MAX_ROW_COUNT)} rows, and the columns A to AZ.`,
    ar: `الحد الأقصى للجدول ${formatAmount(MAX_ROW_COUNT)} صف، والأعمدة من A إلى AZ.`,
  },
  noTables: {
    en: 'No table was found. Keep the header row of the downloaded workbook.',
    ar: 'لم يُعثر على أي جدول. احتفظ بصف العناوين كما في الملف الذي نزّلته.',
  },
  ignoredSheet: {
    en: 'This sheet is not one of the tables, so it is ignored.',
    ar: 'هذه الورقة ليست من الجداول، ولن تُنشر.',
  },
  missingHeader: {
    en: 'The header row is missing. Copy it from the downloaded workbook.',
    ar: 'صف العناوين غير موجود. انسخه من الملف الذي نزّلته.',
  },
  ignoredColumn: {
    en: 'This column is not part of the table, so it is ignored.',
    ar: 'هذا العمود ليس من الجدول، ولن يُنشر.',
  },
  ignoredTotal: { en: 'This row is a total, so it is ignored.', ar: 'هذا صف إجمالي، ولن يُنشر.' },
  repeatedColumn: { en: 'This column appears twice.', ar: 'هذا العمود مكرر.' },
  valueWithoutHeader: {
    en: 'This value has no column header above it. The row’s cells may have shifted.',
    ar: 'لا يوجد عنوان عمود فوق هذه القيمة. ربما تحركت خلايا الصف عن مواضعها.',
  },
  splitAmount: {
    en: 'A comma has split this amount across two columns. Type it like 1500 or 7.50.',
    ar: 'قسمت الفاصلة هذا المبلغ على عمودين. اكتبه مثل 1500 أو 7.50.',
  },
  formulaError: {
    en: 'The formula in this cell has no valid result. Correct it, or enter the value itself.',
    ar: 'الصيغة في هذه الخلية بلا نتيجة صحيحة. صحّحها أو اكتب القيمة نفسها.',
  },
  unexpectedDate: {
    en: 'The spreadsheet turned this text into a date or time. Format the cell as Text and type it again.',
    ar: 'حوّل البرنامج هذا النص إلى تاريخ أو وقت. اجعل تنسيق الخلية «نص» ثم أعد كتابته.',
  },
  lostCharacters: {
    en: 'Arabic letters were lost when the file was saved. Save the original as .xlsx or "CSV UTF-8".',
    ar: 'ضاعت الحروف العربية عند حفظ الملف. احفظ الأصل بصيغة xlsx أو CSV UTF-8.',
  },
  unknownBase: {
    en: 'The file does not say which release it began from, and it does not hold these changes.',
    ar: 'لا يذكر الملف الإصدار الذي بدأ منه، ولا تظهر فيه هذه التعديلات.',
  },
} satisfies Record<string, LocalizedText>;

function listColumnLabels(columns: Column[]): LocalizedText {
  return createText((language) =>
    joinList(
      columns.map(({ fieldName }) => quoteText(getFieldLabel(fieldName, language), language)),
      language,
    ),
  );
}

export function describeMissingColumns(columns: Column[]): LocalizedText {
  const labels = listColumnLabels(columns);
  return { en: `Missing columns: ${labels.en}.`, ar: `أعمدة ناقصة: ${labels.ar}.` };
}

export function describeUnknownColumn(absentColumns: Column[]): LocalizedText {
  const labels = listColumnLabels(absentColumns);
  return {
    en: `This header is not recognised. Remove the column, or rename it to one of: ${labels.en}.`,
    ar: `هذا العنوان غير معروف. احذف العمود أو سمّه بأحد هذه الأسماء: ${labels.ar}.`,
  };
}

export function describeRepeatedTable(tableName: TableName): LocalizedText {
  return {
    en: `Another sheet already holds ${PART_LABELS[tableName].en}. Keep only one of them.`,
    ar: `توجد ورقة أخرى لجدول «${PART_LABELS[tableName].ar}». احتفظ بواحدة فقط.`,
  };
}

export function describeOutdatedTable(tableName: TableName): LocalizedText {
  return {
    en: `${PART_LABELS[tableName].en} has changed since this file was downloaded, and stays as it is now. To edit it, download the workbook again.`,
    ar: `تغيّر جدول «${PART_LABELS[tableName].ar}» بعد تنزيل هذا الملف، وسيبقى كما هو الآن. لتعديله نزّل ملف الجداول من جديد.`,
  };
}

export function describeBrokenQuotes(rowNumber: number): LocalizedText {
  return {
    en: `A quotation mark in row ${rowNumber} is never closed.`,
    ar: `علامة تنصيص في الصف ${rowNumber} لم تُغلق.`,
  };
}
