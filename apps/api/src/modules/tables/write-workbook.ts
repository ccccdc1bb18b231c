import type { Bundle, Field, Language } from '@raseef/shared';
import { getFieldLabel, PART_LABELS, TABLE_NAMES, type TableName } from '@raseef/shared/publishing';
import writeXlsxFile, { type Cell, type FileContent, type Sheet } from 'write-excel-file/node';
import { getColumnValue, listColumns } from './columns';
import { encodeCell } from './encode-cell';
import { formatVersionTag } from './workbook-version';

const HEADER_STYLE = {
  fontWeight: 'bold',
  textColor: '#FFFFFF',
  backgroundColor: '#0F766E',
} as const;
const WIDE_FIELD_TYPES = ['text', 'list', 'link'];

const INSTRUCTIONS: Record<Language, [sheetName: string, ...lines: string[]]> = {
  en: [
    'Read me',
    'Edit the tables, save as .xlsx, and upload the file at the desk. You will see a preview first.',
    'Each row is a record. Add a row with a new ID to add one, and delete a row to remove one.',
    'Keep existing IDs as they are: riders’ saved trips depend on them.',
    'Type dates year first, in Cairo time: 2027-03-25 or 2027-03-25 14:30.',
    'Separate IDs with commas. Separate other names, and a line’s runs, with |.',
    'Max stops counts the stops after the origin: a poster’s "up to 9 stations" is 8.',
    'A sheet that you delete stays as it is. Keep this one: the next line protects colleagues’ changes.',
  ],
  ar: [
    'تعليمات',
    'عدّل الجداول واحفظ الملف بصيغة xlsx ثم ارفعه في مكتب النشر. سترى معاينة قبل النشر.',
    'كل صف سجل. للإضافة أضف صفًا بمعرّف جديد، وللحذف احذف الصف.',
    'لا تغيّر المعرّفات الحالية، فرحلات الركاب المحفوظة تعتمد عليها.',
    'اكتب التواريخ بتوقيت القاهرة بدءًا بالسنة ثم الشهر ثم اليوم.',
    'افصل بين المعرّفات بفاصلة، وبين الأسماء الأخرى أو مسارات الخط بالعلامة |.',
    'أقصى عدد محطات لا يشمل محطة الركوب: «حتى 9 محطات» في الملصق تُكتب 8.',
    'الورقة التي تحذفها يبقى جدولها كما هو. احتفظ بهذه الورقة، فالسطر التالي يحمي تعديلات زملائك.',
  ],
};

function createCell(field: Field, value: unknown): Cell {
  const cell = encodeCell(field, value);
  if (typeof cell === 'number' || typeof cell === 'boolean') return cell;
  // The Text format keeps "=1+1" from becoming a formula, and 03/04/2027 from being guessed at.
  return { type: String, value: cell ?? undefined, format: '@' };
}

function createTableSheet(name: TableName, bundle: Bundle, language: Language): Sheet<FileContent> {
  const columns = listColumns(name);
  return {
    sheet: PART_LABELS[name][language],
    rightToLeft: language === 'ar',
    stickyRowsCount: 1,
    columns: columns.map(({ field }) => ({
      width: WIDE_FIELD_TYPES.includes(field.type) ? 36 : 22,
    })),
    data: [
      columns.map(({ fieldName }) => ({
        value: getFieldLabel(fieldName, language),
        ...HEADER_STYLE,
      })),
      ...bundle[name].map((record) =>
        columns.map((column) => createCell(column.field, getColumnValue(record, column))),
      ),
    ],
  };
}

export function writeWorkbook(bundle: Bundle, language: Language): Promise<Buffer> {
  const [sheetName, ...lines] = INSTRUCTIONS[language];
  return writeXlsxFile([
    ...TABLE_NAMES.map((name) => createTableSheet(name, bundle, language)),
    {
      sheet: sheetName,
      rightToLeft: language === 'ar',
      columns: [{ width: 110 }],
      data: [...lines, formatVersionTag(bundle.bundleVersion)].map((line) => [line]),
    },
  ]).toBuffer();
}
