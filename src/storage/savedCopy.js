import AsyncStorage from '@react-native-async-storage/async-storage';

const NAMESPACE = 'kulis:';
const FORMAT = '2';
/** Format, owner and key. */
const STORAGE_KEY = new RegExp(`^${NAMESPACE}(\\d+):([^:]+):(.+)$`);
export const PREFERENCES = 'preferences/';
export const MAX_COPY_BYTES = 3 * 1024 * 1024;

let owner = null;
/** key → `{ savedAt, pinned, json }`. The JSON is parsed only when a screen asks for it. */
const entries = new Map();
const watchers = new Set();
let pendingWork = Promise.resolve();
/** Storage key → its text, or null to remove it. Changes made together reach the disk together. */
let nextBatch = null;

// In order, so a late write cannot land after a wipe. A full disk only costs the offline copy.
function inTurn(work) {
  pendingWork = pendingWork.then(work).catch((error) => console.warn('The saved copy was not updated', error));
  return pendingWork;
}

async function flush(batch) {
  if (nextBatch === batch) nextBatch = null;
  watchers.forEach((notifyWatcher) => notifyWatcher());
  const removed = [...batch.keys()].filter((key) => !batch.get(key));
  const written = [...batch].filter(([, text]) => text);
  if (removed.length > 0) await AsyncStorage.multiRemove(removed);
  if (written.length > 0) await AsyncStorage.multiSet(written);
}

const storageKeyOf = (key) => `${NAMESPACE}${FORMAT}:${owner}:${key}`;
const bytesOf = ({ json }) => json.length * 2;

function store(key, entry) {
  entries.delete(key);
  if (entry) entries.set(key, entry);
  if (!nextBatch) {
    const batch = (nextBatch = new Map());
    inTurn(() => flush(batch));
  }
  nextBatch.set(storageKeyOf(key), entry && `${entry.savedAt} ${Number(entry.pinned)} ${entry.json}`);
}

/** Reads the copy into memory, and gives the uid it belongs to. Of another format only the preferences are kept. */
export async function loadCopy() {
  await inTurn(async () => {
    const storageKeys = (await AsyncStorage.getAllKeys()).filter((key) => STORAGE_KEY.test(key));
    const stored = await AsyncStorage.multiGet(storageKeys);
    const [carriedOver, outdated] = [[], []];
    owner = STORAGE_KEY.exec(storageKeys[0])?.[2] ?? null;
    entries.clear();
    for (const [storageKey, text] of stored) {
      const [, format, uid, key] = STORAGE_KEY.exec(storageKey);
      const [head, savedAt, pinned] = /^(\d+) ([01]) /.exec(text) ?? [];
      if (format !== FORMAT) outdated.push(storageKey);
      if (!head || uid !== owner || (format !== FORMAT && !key.startsWith(PREFERENCES))) continue;
      if (format !== FORMAT) carriedOver.push([storageKeyOf(key), text]);
      entries.set(key, { savedAt: Number(savedAt), pinned: pinned === '1', json: text.slice(head.length) });
    }
    if (carriedOver.length > 0) await AsyncStorage.multiSet(carriedOver);
    if (outdated.length > 0) await AsyncStorage.multiRemove(outdated);
  });
  return owner;
}

/** Wipes the copy and starts an empty one for `uid`, or none for null. */
export function resetCopy(uid) {
  owner = uid;
  entries.clear();
  nextBatch = null;
  return inTurn(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}

export const listSavedKeys = (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix));
export const isSaved = (key) => entries.has(key);
export const isPinned = (key) => Boolean(entries.get(key)?.pinned);
export const copyMentions = (text) => [...entries.values()].some(({ json }) => json.includes(text));

/** Reports each group of changes, until the function that this gives is called. */
export function watchCopy(notifyWatcher) {
  watchers.add(notifyWatcher);
  return () => watchers.delete(notifyWatcher);
}

/** Gives `{ data, savedAt }`, or undefined. */
export function readSaved(key) {
  const entry = entries.get(key);
  return entry && { data: JSON.parse(entry.json), savedAt: entry.savedAt };
}

export function removeSaved(key) {
  if (entries.has(key)) store(key, null);
}

function dropOldest() {
  let excess = -MAX_COPY_BYTES;
  entries.forEach((entry) => (excess += bytesOf(entry)));
  if (excess <= 0) return;
  const droppable = [...entries].filter(([, { pinned }]) => !pinned).sort(([, a], [, b]) => a.savedAt - b.savedAt);
  for (const [key, entry] of droppable) {
    if (excess <= 0) return;
    excess -= bytesOf(entry);
    removeSaved(key);
  }
}

export function writeSaved(key, data, { pinned = false } = {}) {
  if (!owner) return;
  store(key, { savedAt: Date.now(), pinned, json: JSON.stringify(data) });
  dropOldest();
}
