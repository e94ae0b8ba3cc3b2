// A sheet is `{ name, isUsed, columns, isMonthFirst?, lines: [{ number, cells }] }`. Each line about a person becomes a row.
import { readEmail } from '../email.js';
import { t } from '../language.js';
import { foldName } from '../names.js';
import { findDateOrder } from './birthDates.js';
import { textsOfRow } from './cells.js';
import { wordsOf } from './columns.js';
import { fixWith, NEEDED_FIELDS, readPerson } from './readPerson.js';
import { openRegister } from './register.js';
import { CAPTION, TOTAL } from './vocabulary.js';

/** As staff chose it, or else as the whole column tells. */
export function dateOrderOf({ columns, lines, isMonthFirst }) {
  const place = columns.findIndex(({ field }) => field === 'birthDate');
  const found = findDateOrder(lines.map(({ cells }) => cells[place] ?? ''));
  return { ...found, isMonthFirst: isMonthFirst ?? found.isMonthFirst };
}

function isAboutNobody({ gender, ...texts }, cells) {
  const said = Object.values(texts);
  if (said.length === 0) return true;
  if (said.some((text) => text.includes('@'))) return false;
  return cells.some((cell) => TOTAL.test(foldName(cell))) || (said.length === 1 && CAPTION.test(foldName(said[0])));
}

/** The rows of the sheets in use, unread: `[{ id, sheetName, line, texts, dateOrder }]`. */
export function listRows(sheets) {
  return sheets.flatMap((sheet, place) => {
    if (!sheet.isUsed) return [];
    const shared = { sheetName: sheets.length > 1 ? sheet.name : null, dateOrder: dateOrderOf(sheet) };
    return sheet.lines.flatMap(({ number, cells }) => {
      const texts = textsOfRow(cells, sheet.columns);
      return isAboutNobody(texts, cells) ? [] : { ...shared, id: `${place}:${number}`, line: number, texts };
    });
  });
}

/** The row with its `member` and `problems`. A mend is what staff changed: `{ texts, kept, isLeftOut }`. */
export function readRow(row, { texts: retyped, kept, isLeftOut = false } = {}) {
  const texts = { ...row.texts, ...retyped };
  return { ...row, texts, isLeftOut, ...readPerson(texts, { dateOrder: row.dateOrder, kept }) };
}

export const showPlace = ({ sheetName, line }) =>
  [sheetName, t('importing.line', { line: String(line) })].filter(Boolean).join(', ');

/** Most mail services deliver anne+ada@… to anne@…. */
function suggestSignIn(member, register) {
  const [mailbox, domain] = member.email.split('@');
  const names = wordsOf(member.fullName);
  return [names.slice(0, -1).join('.'), names.join('.')]
    .map((tag) => tag && readEmail(`${mailbox}+${tag}@${domain}`).value)
    .find((signInEmail) => signInEmail && !register.find({ ...member, signInEmail }).holder);
}

function describeSharedAddress(member, holder, register) {
  const signInEmail = suggestSignIn(member, register);
  const cause = t('importing.problem.sharedAddress', { name: holder.fullName });
  return {
    field: member.signInEmail ? 'signInEmail' : 'email',
    message: signInEmail ? `${cause} ${t('importing.problem.otherAddress', { address: signInEmail })}` : cause,
    fixes: signInEmail ? [fixWith('signInEmail', signInEmail)] : [],
  };
}

/** Leaving out an address or a name would not leave a person to import. */
export const mayLeaveOut = ({ field }) => ![...NEEDED_FIELDS, 'signInEmail'].includes(field);

function withoutProblemCells(row) {
  const doubted = row.problems.filter(({ isQuestion }) => isQuestion).map(({ field }) => field);
  return {
    ...row,
    member: Object.fromEntries(Object.entries(row.member).filter(([field]) => !doubted.includes(field))),
    problems: row.problems.filter((problem) => !mayLeaveOut(problem)),
  };
}

/** Gives each read row its `standing` among `accounts` and the rows above it: new, known, problem or leftOut. */
export function placeRows(rows, accounts, { dropsProblemCells = false } = {}) {
  const register = openRegister(accounts);
  const firstRows = new Map();

  function findClash(row) {
    const { same, holder } = register.find(row.member);
    if (holder) return { problem: describeSharedAddress(row.member, holder, register) };
    if (firstRows.has(same)) {
      const message = t('importing.problem.repeated', { place: showPlace(firstRows.get(same)) });
      return { problem: { field: 'email', message, fixes: [] } };
    }
    firstRows.set(same ?? row.member, row);
    if (!same) register.add(row.member);
    return { knownAs: same?.fullName };
  }

  return rows.map((read) => {
    if (read.isLeftOut) return { ...read, standing: 'leftOut' };
    const row = dropsProblemCells ? withoutProblemCells(read) : read;
    const { problem, knownAs } = NEEDED_FIELDS.every((field) => row.member[field]) ? findClash(row) : {};
    const problems = problem ? [problem, ...row.problems] : row.problems;
    if (problems.length > 0) return { ...row, problems, standing: 'problem' };
    return { ...row, knownAs, standing: knownAs ? 'known' : 'new' };
  });
}

/** The texts that mend those of a row's problems that have one answer. A question is always left to staff. */
export function suggestedTexts({ problems }) {
  const sure = problems.filter(({ fixes, isQuestion }) => fixes.length === 1 && !isQuestion);
  return sure.length > 0 ? Object.assign({}, ...sure.map(({ fixes }) => fixes[0].texts)) : null;
}
