import { describeDateOrder } from '../shared/importing/birthDates.js';
import { guessColumns } from '../shared/importing/columns.js';
import { listRows, placeRows, readRow } from '../shared/importing/preview.js';
import { LIMITS } from '../shared/limits.js';
import { Refusal } from '../shared/refusal.js';
import { findHeadings } from './findHeadings.js';
import { openFile, refuseFile, tooManyRows } from './openFile.js';

function toSheet({ name, lines }) {
  const { headings, below } = findHeadings(lines) ?? {};
  if (!headings) return [];
  // A list made for printing repeats its headings on each page.
  const body = below.filter(({ cells }) => cells.some((cell, place) => cell && cell !== headings[place]));
  const shifted = body.find(({ cells }) => cells.slice(headings.length).some(Boolean));
  if (shifted) throw refuseFile('extraCells', { line: String(shifted.number) });
  const places = [...headings.keys()].filter((place) => body.some(({ cells }) => cells[place]));
  const pick = (cells) => places.map((place) => cells[place] ?? '');
  return {
    name,
    columns: guessColumns(pick(headings)),
    lines: body.map(({ number, cells }) => ({ number, cells: pick(cells) })),
  };
}

const hasAddresses = ({ columns }) => columns.some(({ field }) => ['email', 'guardianEmail'].includes(field));

/** The sheets of a file that list people. Beside a list with addresses, one without them is taken to be about something else. */
export async function readSheets(bytes) {
  const withHeadings = (await openFile(bytes)).flatMap(toSheet);
  if (withHeadings.length === 0) throw refuseFile('noHeadings');
  const lists = withHeadings.filter(({ lines }) => lines.length > 0);
  const sheets = lists.map((sheet) => ({ ...sheet, isUsed: hasAddresses(sheet) || !lists.some(hasAddresses) }));
  const count = listRows(sheets).length;
  if (count === 0) throw refuseFile('nobody');
  if (count > LIMITS.importRows) throw tooManyRows();
  return sheets;
}

/** What an empty agency's preview shows for a file: `{ rows: [{ member, problems }], notes }`, or `{ error }`. */
export async function readRosterFile(bytes) {
  try {
    const unread = listRows(await readSheets(bytes));
    const doubted = unread.find(({ dateOrder }) => dateOrder.isDoubtful)?.dateOrder;
    return {
      rows: placeRows(
        unread.map((row) => readRow(row)),
        [],
      ),
      notes: doubted ? [describeDateOrder(doubted)] : [],
    };
  } catch (error) {
    if (error instanceof Refusal) return { error: error.message };
    throw error;
  }
}
