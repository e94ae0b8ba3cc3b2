// From a file's bytes to its tables, as `[{ name, isHidden, lines: [{ number, cells }] }]` with every cell as text.
import chardet from 'chardet';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import Papa from 'papaparse';
import readWorkbook from 'read-excel-file/universal';
import { MEGABYTE } from '../shared/files.js';
import { t } from '../shared/language.js';
import { LIMITS } from '../shared/limits.js';
import { Refusal } from '../shared/refusal.js';
import { tidyLine } from '../shared/text.js';
import { countHeadings, HEADING_WITHIN_LINES } from './findTables.js';

const ZIP_SIGNATURE = '504b0304';
/** The container of an old .xls, and of any workbook with a password. */
const COMPOUND_SIGNATURE = 'd0cf11e0';
const SEPARATORS = [';', ',', '\t', '|'];
const ENCODINGS = /^(UTF-(8|16)|windows-1254|ISO-8859-9)/;
/** What ı, ü, ş and ç become when Excel's MS-DOS or Macintosh CSV is read as Windows-1254. */
const OTHER_CODE_PAGE = /[\u0081\u008dŸ‡]/;
const ENCODING_SAMPLE_BYTES = 128 * 1024;
/** Twice what the most rows take at sixty columns. */
const MOST_UNPACKED_BYTES = 30 * MEGABYTE;
const MOST_GRID_CELLS = 4_000_000;
/** Numbered but empty lines and captions are not people, so the exact limit is applied later. */
const MOST_LINES = 2 * LIMITS.importRows;
const MOST_COLUMNS = 300;
/** Excel may save every one of its rows, empty. */
const EXCEL_ROWS = 2 ** 20;
/** Just too long for any field, which then refuses it. */
const LONGEST_CELL = LIMITS.linkLength + 1;

export const refuseFile = (cause, values) => new Refusal(t(`importing.refusal.${cause}`, values), { reason: cause });
export const tooManyRows = () => refuseFile('tooManyRows', { max: LIMITS.importRows });

const showExact = (number) => String(Number(number.toPrecision(15)));

/** 1,78E+02 is 178. A phone number with fewer digits than its exponent needs stays as it is, to be named as ruined. */
function expandExponent(text, digits = '', exponent) {
  return Number(exponent) <= Math.max(2, digits.length) ? showExact(Number(text.replace(',', '.'))) : text;
}

function textOfCell(cell) {
  if (cell instanceof Date) return cell.toJSON()?.slice(0, 10) ?? '###';
  if (typeof cell === 'number') return showExact(cell);
  // Exports guard text from Excel as ="0501" or '=text, and some write whole numbers as 36.0.
  return tidyLine(String(cell ?? '').slice(0, LONGEST_CELL))
    .replace(/\p{Cc}/gu, '')
    .replace(/^=?"([^"]*)"$/, '$1')
    .replace(/^'(?=[=+\-@\d])/, '')
    .replace(/^\d(?:[.,](\d+))?e\+?(\d\d?)$/i, expandExponent)
    .replace(/^\d{1,3}(,\d{3}){2,}$/, (grouped) => grouped.replaceAll(',', ''))
    .replace(/^(\d\d+)[.,]00?$/, '$1');
}

/** Gives `keep(lines, number, cells)`, which adds a line that says something, within the limits of one file. */
function limitLines() {
  let characters = 0;
  return (lines, number, row) => {
    const width = row.findLastIndex((cell) => cell !== null && cell !== '') + 1;
    if (width > MOST_COLUMNS || number > EXCEL_ROWS) throw refuseFile('tooMuch');
    if (width === 0) return;
    const cells = row.slice(0, MOST_COLUMNS).map(textOfCell);
    const length = cells.reduce((sum, text) => sum + text.length, 0);
    characters += length;
    if (characters > LIMITS.fileBytes) throw refuseFile('tooMuch');
    if (length > 0 && lines.push({ number, cells }) > MOST_LINES) throw tooManyRows();
  };
}

/** The reader fills every cell up to a sheet's last value, so one stray value far away could exhaust the memory. */
function measureGrid(xml) {
  let [lastRow, height, width] = [0, 0, 0];
  for (const [, letters, digits, isEmpty] of xml.matchAll(/\sr=["']([A-Z]*)(\d+)["'][^<>]{0,300}?(\/?)>/g)) {
    lastRow = Math.max(lastRow, digits);
    if (isEmpty || !letters) continue;
    const column = [...letters].reduce((sum, letter) => sum * 26 + parseInt(letter, 36) - 9, 0);
    [height, width] = [lastRow, Math.max(width, column)];
  }
  return lastRow + height * width;
}

/** The workbook's `[name, xml]` parts, without its pictures. None is unpacked past the size that it declares. */
function unpackWithinLimits(bytes) {
  let unpackedBytes = 0;
  const parts = unzipSync(bytes, {
    filter({ name, size, originalSize }) {
      if (!/^xl\/(?!drawings|pivot|calcChain|externalLinks).*\.(xml|rels)$/.test(name)) return false;
      unpackedBytes += Math.max(size, originalSize);
      if (unpackedBytes > MOST_UNPACKED_BYTES) throw refuseFile('tooMuch');
      return true;
    },
  });
  if (!parts['xl/workbook.xml']) throw refuseFile('otherType');
  const texts = Object.entries(parts).map(([name, part]) => [name, strFromU8(part)]);
  if (texts.reduce((sum, [, xml]) => sum + measureGrid(xml), 0) > MOST_GRID_CELLS) throw refuseFile('tooMuch');
  return texts;
}

async function openWorkbook(bytes) {
  const [keep, texts] = [limitLines(), unpackWithinLimits(bytes)];
  const tabs = new Map(texts).get('xl/workbook.xml').match(/<(\w+:)?sheet\s[^<]*/g);
  // Marked as text, or the reader would give #REF! as an empty cell and nobody would hear of it.
  const parts = texts.map(([name, xml]) => [name, strToU8(xml.replaceAll(' t="e"', ' t="str"'))]);
  const sheets = await readWorkbook(zipSync(Object.fromEntries(parts), { level: 0 }));
  // A tab that is only a chart has no data.
  return sheets.map(({ sheet: name, data = [] }, order) => {
    const lines = [];
    data.forEach((row, place) => keep(lines, place + 1, row));
    return { name, isHidden: /state=.(very)?hidden/i.test(tabs[order]), lines };
  });
}

/** Counting separators is misled by a title and by decimal commas. The right one is the one that reveals the headings. */
function chooseSeparator(text) {
  const scores = SEPARATORS.map((delimiter) => {
    const { data } = Papa.parse(text.slice(0, ENCODING_SAMPLE_BYTES), { delimiter, skipEmptyLines: 'greedy' });
    const top = data.slice(0, HEADING_WITHIN_LINES);
    return Math.max(0, ...top.map((cells) => countHeadings(cells.slice(0, MOST_COLUMNS))));
  });
  return SEPARATORS[scores.indexOf(Math.max(...scores))];
}

function openText(bytes) {
  const encoding = chardet.analyse(bytes.subarray(0, ENCODING_SAMPLE_BYTES)).find(({ name }) => ENCODINGS.test(name));
  const text = new TextDecoder(encoding?.name ?? 'windows-1254').decode(bytes).replace(/\r+\n?/g, '\n');
  if (/^%PDF|^\s*<[!?a-z]|\0\0/i.test(text)) throw refuseFile('otherType');
  if (!encoding?.name.startsWith('UTF') && OTHER_CODE_PAGE.test(text)) throw refuseFile('oldEncoding');
  const [keep, lines] = [limitLines(), []];
  let number = 0;
  Papa.parse(text.trimEnd(), {
    delimiter: chooseSeparator(text),
    newline: '\n',
    fastMode: false,
    step({ data, errors }) {
      number += 1;
      if (errors.length > 0) throw refuseFile('openQuote', { line: String(number) });
      keep(lines, number, data);
    },
  });
  return [{ name: '', isHidden: false, lines }];
}

/** Refuses, with what to do instead, a file that cannot be read or is too big to be. */
export async function openFile(contents) {
  const bytes = Buffer.from(contents);
  if (bytes.length === 0) throw refuseFile('empty');
  if (bytes.length > LIMITS.fileBytes) throw refuseFile('tooLarge', { max: LIMITS.fileBytes / MEGABYTE });
  const signature = bytes.toString('hex', 0, 4);
  if (signature === COMPOUND_SIGNATURE)
    throw refuseFile(bytes.includes('EncryptedPackage', 0, 'utf16le') ? 'locked' : 'oldExcel');
  if (signature !== ZIP_SIGNATURE) return openText(bytes);
  return openWorkbook(bytes).catch((error) => {
    throw error instanceof Refusal ? error : refuseFile('damaged');
  });
}
