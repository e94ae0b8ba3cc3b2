import { shiftDay } from '../days.js';
import { isCalledOff } from './terms.js';

/** A draft is a shoot as its editor holds it: text, and lists of text. */
export const EMPTY_SHOOT_DRAFT = {
  projectId: '',
  status: 'confirmed',
  date: '',
  callTime: '',
  timeZone: '',
  location: '',
  directions: '',
  contactName: '',
  contactPhone: '',
  memberIds: [],
  ownCalls: [],
  schedule: [],
  prepNotes: '',
  costumeNotes: '',
  photoLinks: [],
  photoCredit: '',
  embargoDate: '',
};

export function draftOfShoot(shoot) {
  return {
    ...Object.fromEntries(Object.keys(EMPTY_SHOOT_DRAFT).map((field) => [field, shoot[field] ?? ''])),
    ownCalls: shoot.ownCalls.map(({ memberId, time }) => ({ memberId, time })),
  };
}

export function draftOfNextDay(shoot) {
  const status = isCalledOff(shoot) ? 'option' : shoot.status;
  return { ...draftOfShoot(shoot), status, date: shiftDay(shoot.date, 1), photoLinks: [] };
}

export function draftOfProject({ title, client, role, startDate, endDate, listedIds }) {
  return { title, client, role, startDate, endDate: endDate ?? '', memberIds: listedIds };
}

// Naming the keys also fixes their order, which the database does not keep.
const ROW_KEYS = ['memberId', 'time', 'url', 'label'];
const isSame = (a, b) => JSON.stringify(a, ROW_KEYS) === JSON.stringify(b, ROW_KEYS);

/** Takes their additions and removals into my list. Null when we each did something else about one subject. */
function mergeRows(base, mine, theirs, subjectOf) {
  const lacks = (rows) => (row) => !rows.some((other) => isSame(row, other));
  const kept = mine.filter(lacks(base.filter(lacks(theirs))));
  const added = theirs.filter(lacks(base)).filter(lacks(mine));
  const touchedIn = (rows) => [...rows.filter(lacks(base)), ...base.filter(lacks(rows))].map(subjectOf);
  const about = (rows, subject) => rows.filter((row) => subjectOf(row) === subject);
  const touchedByThem = touchedIn(theirs);
  const isDisputed = (subject) =>
    touchedByThem.includes(subject) && !isSame(about(mine, subject), about(theirs, subject));
  return touchedIn(mine).some(isDisputed) ? null : [...kept, ...added];
}

const ROW_SUBJECTS = { memberIds: (id) => id, ownCalls: ({ memberId }) => memberId, photoLinks: ({ url }) => url };

/**
 * Joins two edits of the draft `base`. `taken` names the fields where their change came in.
 * `disputed` names those that both changed in different ways: there the result keeps mine.
 */
export function mergeDrafts(base, mine, theirs) {
  const merge = { draft: { ...mine }, taken: [], disputed: [] };
  for (const field of Object.keys(theirs)) {
    if (isSame(theirs[field], base[field]) || isSame(theirs[field], mine[field])) continue;
    const joined = isSame(mine[field], base[field])
      ? theirs[field]
      : ROW_SUBJECTS[field] && mergeRows(base[field], mine[field], theirs[field], ROW_SUBJECTS[field]);
    merge[joined == null ? 'disputed' : 'taken'].push(field);
    merge.draft[field] = joined ?? mine[field];
  }
  return merge;
}
