import * as z from 'zod';
import { db } from '../core/admin.js';
import { isWritable, recordOf } from '../core/records.js';
import { dayAt } from '../core/time.js';
import { recordId } from '../shared/fields.js';
import { saying, t } from '../shared/language.js';
import { LIMITS } from '../shared/limits.js';
import { tidyLine } from '../shared/text.js';
import { tabulateMembers } from './exportColumns.js';

const WIDEST_COLUMN = 40;
// eslint-disable-next-line no-restricted-syntax -- the name of a font
const TYPEFACE = { fontFamily: 'Arial', fontSize: 10 };

function toCsvCell(value) {
  if (/^\d{1,3}(\.\d+)?$/.test(value)) return String(value).replace('.', ',');
  const text = tidyLine(value);
  // Excel would turn +90… into 9,05E+11 and 10/12 into a date. Only digits and separators get into this formula.
  if (/^[+\d][\d /.:-]{2,30}$/.test(text)) return `="${text}"`;
  // An Excel set to English parts cells at commas, so no formula may start after one either.
  return text.replace(/^(?=[=+\-@])/, "'").replace(/,(?=["=+\-@])/g, ', ');
}

// A number set right would run into the next column's text. The text format keeps 10/12 a size when it is edited.
const toSheetCell = (value) =>
  typeof value === 'number' ? { value, type: Number, align: 'left' } : { value, type: String, format: '@' };

// The writers load when asked for, so that no other action waits for them.
export const FORMATS = {
  /** For a Turkish Excel: a byte order mark for the letters, semicolons between cells, and decimal commas. */
  csv: {
    type: 'text/csv',
    async write(table) {
      const { default: Papa } = await import('papaparse');
      const cells = table.map((row) => row.map(toCsvCell));
      return Buffer.from(Papa.BYTE_ORDER_MARK + Papa.unparse(cells, { delimiter: ';' }));
    },
  },
  xlsx: {
    type: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
    async write(table) {
      const { default: writeExcelFile } = await import('write-excel-file/node');
      const [headings, ...rows] = table;
      const cells = [
        headings.map((value) => ({ value, fontWeight: 'bold' })),
        ...rows.map((row) => row.map(toSheetCell)),
      ];
      const columns = headings.map((_, place) => ({
        width: Math.min(WIDEST_COLUMN, 3 + Math.max(...table.map((row) => String(row[place]).length))),
      }));
      const layout = { sheet: t('roster.title'), columns, stickyRowsCount: 1, stickyColumnsCount: 1 };
      return writeExcelFile(cells, layout, TYPEFACE).toBuffer();
    },
  },
};

/** Gives `{ base64, type, name }`: these members, in this order and the caller's language. */
export const exportRoster = {
  schema: z.object({
    format: z.enum(Object.keys(FORMATS)),
    memberIds: z
      .array(recordId)
      .min(1)
      .max(LIMITS.exportRows, { error: saying('roster.export.tooMany', { max: LIMITS.exportRows }) }),
  }),
  async run({ input: { format, memberIds }, now }) {
    const today = dayAt(now);
    const snapshots = await db.getAll(...memberIds.map((id) => db.doc(`members/${id}`)));
    const { type, write } = FORMATS[format];
    const bytes = await write(tabulateMembers(snapshots.map(recordOf).filter(isWritable), today));
    return { base64: bytes.toString('base64'), type, name: `${t('roster.export.fileName', { day: today })}.${format}` };
  },
};
