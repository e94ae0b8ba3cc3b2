import { describeDateOrder } from '../shared/importing/birthDates.js';
import { listRows, placeRows, readRow } from '../shared/importing/preview.js';
import { GENDER_TABS, OTHER_TABS } from '../shared/importing/vocabulary.js';
import { t } from '../shared/language.js';
import { LIMITS } from '../shared/limits.js';
import { GENDERS } from '../shared/member.js';
import { foldName } from '../shared/names.js';
import { Refusal } from '../shared/refusal.js';
import { findTables } from './findTables.js';
import { guessColumns } from './guessColumns.js';
import { openFile, refuseFile, tooManyRows } from './openFile.js';

/** A tab named "Bayan" stands for a column of genders, which staff see and can leave out like any other. */
function withGenderOfTab(sheet, tab) {
  const genders = Object.keys(GENDER_TABS).filter((gender) => GENDER_TABS[gender].test(foldName(tab)));
  if (genders.length !== 1 || sheet.columns.some(({ field }) => field === 'gender')) return sheet;
  return {
    ...sheet,
    columns: [
      ...sheet.columns,
      { heading: t('importing.columns.sheet', { name: tab }), field: 'gender', unit: null, orders: {} },
    ],
    lines: sheet.lines.map((line) => ({ ...line, cells: [...line.cells, GENDERS[genders[0]]] })),
  };
}

function toSheet(name, { headings, below }) {
  const body = below.filter(({ cells }) => cells.some((cell, place) => cell && cell !== headings[place]));
  const shifted = body.find(({ cells }) => cells.slice(headings.length).some(Boolean));
  if (shifted) throw refuseFile('extraCells', { line: String(shifted.number) });
  const places = [...headings.keys()].filter((place) => body.some(({ cells }) => cells[place]));
  const pick = (cells) => places.map((place) => cells[place] ?? '');
  const lines = body.map(({ number, cells }) => ({ number, cells: pick(cells) }));
  return { name, columns: guessColumns(pick(headings), lines), lines };
}

function sheetsOfTab({ name, isHidden, lines }) {
  return findTables(lines).map((table, place, { length }) => ({
    ...withGenderOfTab(toSheet(length > 1 ? `${name} #${place + 1}`.trim() : name, table), name),
    isHidden,
  }));
}

const hasAddresses = ({ columns }) => columns.some(({ field }) => ['email', 'guardianEmail'].includes(field));
const isOfMembers = ({ name, isHidden }) => !isHidden && !OTHER_TABS.test(foldName(name));
const preferring = (isBetter, sheets) => (sheets.some(isBetter) ? sheets.filter(isBetter) : sheets);

/** The sheets of a file that list people. Hidden ones, and those of non-members or with no addresses, start left out. */
export async function readSheets(bytes) {
  const withHeadings = (await openFile(bytes)).flatMap(sheetsOfTab);
  if (withHeadings.length === 0) throw refuseFile('noHeadings');
  const lists = withHeadings.filter(({ lines }) => lines.length > 0);
  const used = preferring(hasAddresses, preferring(isOfMembers, lists));
  const sheets = lists.map((sheet) => ({ ...sheet, isUsed: used.includes(sheet) }));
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
