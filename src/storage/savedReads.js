// A record is saved once, under its own path, and a saved list holds only ids. So no two screens can disagree offline.
import { isPinned, isSaved, listSavedKeys, PREFERENCES, readSaved, removeSaved, writeSaved } from './savedCopy';

const pathOf = ({ collection }, id) => `${collection}/${id}`;
const listedIn = (source) => (source.isList && readSaved(source.key)?.data) || [];

function readRecord(path) {
  const saved = readSaved(path);
  return saved?.data?.isInDoubt ? undefined : saved;
}

/** Gives `{ data, savedAt }`, or undefined. A list leaves out what has since gone, or changed so that it does not fit. */
export function findSavedRead(source) {
  if (!source.isList) return readRecord(source.key);
  const list = readSaved(source.key);
  const records = list?.data.map((id) => readRecord(pathOf(source, id))?.data);
  return list && { ...list, data: records.filter((record) => record && source.fits(record)) };
}

/** What a read's data is saved as: `[key, value]` pairs, a list before its records so that it is dropped before them. */
function entriesOf(source, data) {
  if (!source.isList) return [[source.key, data]];
  return [[source.key, data.map(({ id }) => id)], ...data.map((record) => [pathOf(source, record.id), record])];
}

/** Unless it is to `keep`, a read only renews what is saved already. Gives the ids that have left the saved list. */
export function saveRead(source, data, { keep }) {
  const listedBefore = listedIn(source);
  for (const [key, value] of entriesOf(source, data)) {
    if (keep || isSaved(key)) writeSaved(key, value, { pinned: source.pinned || isPinned(key) });
  }
  return listedBefore.filter((id) => !data.some((record) => record.id === id));
}

/**
 * A record that left a list has changed in some unknown way, so it is not shown from the copy until it is read again.
 * Gives true if that is worth a read now: it was pinned, or another saved list has it.
 */
export function doubtRecord(list, id) {
  const path = pathOf(list, id);
  const record = readSaved(path)?.data;
  if (!record) return false;
  const holders = listSavedKeys(`${list.collection}?`).filter((key) => readSaved(key).data.includes(id));
  const isNeeded = isPinned(path) || holders.length > 0;
  // Marked, not removed: the files that it names stay on the phone meanwhile.
  if (isNeeded) writeSaved(path, { ...record, isInDoubt: true }, { pinned: holders.some(isPinned) });
  else removeSaved(path);
  return isNeeded;
}

export function dropSavedReadsExcept(sources) {
  const kept = new Set(sources.flatMap((source) => [source.key, ...listedIn(source).map((id) => pathOf(source, id))]));
  for (const key of listSavedKeys('')) if (!kept.has(key) && !key.startsWith(PREFERENCES)) removeSaved(key);
}
