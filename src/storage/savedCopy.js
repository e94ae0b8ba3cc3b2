import AsyncStorage from '@react-native-async-storage/async-storage';

const NAMESPACE = 'kulis:';
const PREFIX = `${NAMESPACE}1:`;
export const MAX_COPY_BYTES = 3 * 1024 * 1024;

let owner = null;
/** key → `{ savedAt, pinned, json }`. The JSON is parsed only when a screen asks for it. */
const entries = new Map();
let pendingWork = Promise.resolve();

// In order, so a late write cannot land after a wipe. A full disk only costs the offline copy.
function inTurn(work) {
  pendingWork = pendingWork.then(work).catch((error) => console.warn('The saved copy was not updated', error));
  return pendingWork;
}

const storageKey = (key) => `${PREFIX}${owner}:${key}`;
const bytesOf = ({ json }) => json.length * 2;

/** Reads the copy into memory, and gives the uid it belongs to. */
export async function loadCopy() {
  await inTurn(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(PREFIX));
    const stored = await AsyncStorage.multiGet(keys);
    owner = keys[0]?.slice(PREFIX.length).split(':')[0] ?? null;
    entries.clear();
    for (const [key, text] of stored) {
      const [head, savedAt, pinned] = /^(\d+) ([01]) /.exec(text) ?? [];
      if (!head || !key.startsWith(storageKey(''))) continue;
      entries.set(key.slice(storageKey('').length), {
        savedAt: Number(savedAt),
        pinned: pinned === '1',
        json: text.slice(head.length),
      });
    }
  });
  return owner;
}

/** Wipes the copy and starts an empty one for `uid`, or none for null. */
export function resetCopy(uid) {
  owner = uid;
  entries.clear();
  return inTurn(async () => {
    const keys = (await AsyncStorage.getAllKeys()).filter((key) => key.startsWith(NAMESPACE));
    if (keys.length > 0) await AsyncStorage.multiRemove(keys);
  });
}

export const listSavedKeys = (prefix) => [...entries.keys()].filter((key) => key.startsWith(prefix));

/** Gives `{ data, savedAt }`, or undefined. */
export function readSaved(key) {
  const entry = entries.get(key);
  return entry && { data: JSON.parse(entry.json), savedAt: entry.savedAt };
}

export function removeSaved(key) {
  const stored = storageKey(key);
  if (entries.delete(key)) inTurn(() => AsyncStorage.removeItem(stored));
}

function dropOldest() {
  let excess = [...entries.values()].reduce((sum, entry) => sum + bytesOf(entry), 0) - MAX_COPY_BYTES;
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
  const entry = { savedAt: Date.now(), pinned, json: JSON.stringify(data) };
  const stored = storageKey(key);
  entries.set(key, entry);
  dropOldest();
  if (entries.has(key)) inTurn(() => AsyncStorage.setItem(stored, `${entry.savedAt} ${Number(pinned)} ${entry.json}`));
}
