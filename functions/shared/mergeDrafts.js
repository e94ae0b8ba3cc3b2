// The database does not keep the order of a map's keys.
const inKeyOrder = (_, value) =>
  value?.constructor === Object ? Object.entries(value).sort(([a], [b]) => (a < b ? -1 : 1)) : value;
const isSame = (a, b) => JSON.stringify(a, inKeyOrder) === JSON.stringify(b, inKeyOrder);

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

/**
 * Joins two edits of the draft `base`. `taken` names the fields where their change came in.
 * `disputed` names those that both changed in different ways: there the result keeps mine.
 * A list is joined row by row if `rowSubjects[field](row)` says what each row is about.
 */
export function mergeDrafts(base, mine, theirs, rowSubjects = {}) {
  const merge = { draft: { ...mine }, taken: [], disputed: [] };
  for (const field of Object.keys(theirs)) {
    if (isSame(theirs[field], base[field]) || isSame(theirs[field], mine[field])) continue;
    const joined = isSame(mine[field], base[field])
      ? theirs[field]
      : rowSubjects[field] && mergeRows(base[field], mine[field], theirs[field], rowSubjects[field]);
    merge[joined == null ? 'disputed' : 'taken'].push(field);
    merge.draft[field] = joined ?? mine[field];
  }
  return merge;
}
