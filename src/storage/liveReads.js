import { listSavedKeys, readSaved, writeSaved } from './savedCopy';

/** Going back to a screen within this time costs no new reads. */
const LINGER_MS = 30 * 1000;

/** key → `{ state, watchers, stop, timer }`. Screens that show the same source share one listener. */
const reads = new Map();

const knownState = (key) => reads.get(key)?.state ?? readSaved(key);

function findKnown({ key, listedAs }) {
  const candidates = [readSaved(key)];
  if (listedAs) {
    const liveLists = [...reads.keys()].filter((other) => other.startsWith(listedAs.prefix));
    for (const list of [...new Set([...liveLists, ...listSavedKeys(listedAs.prefix)])].map(knownState)) {
      const data = list.data && listedAs.pickFrom(list.data);
      if (data) candidates.push({ data, savedAt: list.savedAt });
    }
  }
  return candidates.filter(Boolean).sort((a, b) => b.savedAt - a.savedAt)[0];
}

function dropLater(key, read) {
  read.timer = setTimeout(() => {
    read.stop?.();
    reads.delete(key);
  }, LINGER_MS);
}

function readOf(source) {
  if (!reads.has(source.key)) {
    const read = { state: { ...findKnown(source), isLive: false }, watchers: new Set() };
    reads.set(source.key, read);
    dropLater(source.key, read);
  }
  return reads.get(source.key);
}

function publish(read, state) {
  read.state = state;
  read.watchers.forEach((notifyWatcher) => notifyWatcher());
}

/** Starts the listener unless it is running. A failed one can be started again. */
export function connectRead(source, { keep }) {
  const read = readOf(source);
  if (read.stop) return;
  if (read.state.error) publish(read, { ...read.state, error: undefined });
  read.stop = source.listen(
    (data) => {
      publish(read, { data, savedAt: Date.now(), isLive: true });
      if (keep) writeSaved(source.key, data, { pinned: source.pinned });
    },
    (error) => {
      read.stop = null;
      publish(read, { ...read.state, isLive: false, error });
    },
  );
}

export const stateOfRead = (source) => readOf(source).state;

export function watchRead(source, options, notifyWatcher) {
  const read = readOf(source);
  clearTimeout(read.timer);
  read.watchers.add(notifyWatcher);
  connectRead(source, options);
  return () => {
    read.watchers.delete(notifyWatcher);
    if (read.watchers.size > 0 || reads.get(source.key) !== read) return;
    if (read.state.data !== null) return dropLater(source.key, read);
    // A refused listener is dead, and the record may be ours again by the next visit.
    read.stop?.();
    reads.delete(source.key);
  };
}

export function dropAllReads() {
  for (const read of reads.values()) {
    clearTimeout(read.timer);
    read.stop?.();
  }
  reads.clear();
}
