import { doubtRecord, dropSavedReadsExcept, findSavedRead, saveRead } from './savedReads';

/** Going back to a screen within this time costs no new reads. */
const LINGER_MS = 30 * 1000;

/** key → `{ source, keep, state, watchers, stop, timer, isRefused }`. Screens on one source share a listener. */
const reads = new Map();

const readsOf = (collection) => [...reads.values()].filter(({ source }) => source.collection === collection);

/** What to show until the server answers: the same data inside a read that is live, or else the saved copy's. */
function findKnown(source) {
  for (const { source: lender, state } of reads.values()) {
    const data = state.isLive && source.borrowFrom?.(lender, state.data);
    if (data) return { data, savedAt: state.savedAt };
  }
  return findSavedRead(source);
}

function drop(read) {
  clearTimeout(read.timer);
  read.stop?.();
  reads.delete(read.source.key);
}

function dropLater(read) {
  read.timer = setTimeout(() => drop(read), LINGER_MS);
}

function readOf(source) {
  if (!reads.has(source.key)) {
    const read = { source, state: { ...findKnown(source), isLive: false }, watchers: new Set() };
    reads.set(source.key, read);
    dropLater(read);
  }
  return reads.get(source.key);
}

function publish(read, state) {
  read.state = state;
  read.watchers.forEach((notifyWatcher) => notifyWatcher());
}

/** Asks the server what became of a record that left `list`, unless a live read is about to say. */
function followUp(list, id) {
  const holdsIt = ({ state }) => state.isLive && [state.data].flat().some((record) => record?.id === id);
  if (!readsOf(list.collection).some(holdsIt) && doubtRecord(list, id)) {
    connectRead(list.recordSource(id), { keep: true });
  }
}

function shareWithWaiting(collection) {
  for (const read of readsOf(collection).filter(({ state }) => !state.isLive)) {
    const { data, savedAt } = findKnown(read.source) ?? {};
    if (JSON.stringify(data) !== JSON.stringify(read.state.data)) publish(read, { ...read.state, data, savedAt });
  }
}

/** A refused listener is dead. Whatever makes a record ours again brings other news too, such as its notification. */
function reviveRefused() {
  for (const read of reads.values()) if (read.isRefused && read.watchers.size > 0) connectRead(read.source, read);
}

function receive(read, data, { isRefused = false } = {}) {
  const { source } = read;
  if (isRefused) Object.assign(read, { isRefused, stop: null });
  publish(read, { data, savedAt: Date.now(), isLive: true });
  const departed = saveRead(source, data, read);
  if (!source.collection) return;
  departed.forEach((id) => followUp(source, id));
  shareWithWaiting(source.collection);
  if (data) reviveRefused();
}

/** Starts the listener unless it is running. A failed or refused one can be started again. */
export function connectRead(source, { keep }) {
  const read = readOf(source);
  if (read.stop) return;
  if (read.state.error) publish(read, { ...read.state, error: undefined });
  Object.assign(read, { keep, isRefused: false });
  read.stop = source.listen(
    (data, outcome) => receive(read, data, outcome),
    (error) => {
      read.stop = null;
      publish(read, { ...read.state, isLive: false, error });
    },
  );
}

export function watchRead(source, options, notifyWatcher) {
  const read = readOf(source);
  clearTimeout(read.timer);
  read.watchers.add(notifyWatcher);
  connectRead(source, options);
  return () => {
    read.watchers.delete(notifyWatcher);
    if (read.watchers.size > 0 || reads.get(source.key) !== read) return;
    if (read.isRefused) drop(read);
    else dropLater(read);
  };
}

/** A read as React follows it. Its state stands still until it is watched, or React would begin a sliced drawing again. */
export function storeOf(source, options) {
  let untilWatched = readOf(source).state;
  return {
    getState: () => untilWatched ?? readOf(source).state,
    subscribe(notifyWatcher) {
      untilWatched = null;
      return watchRead(source, options, notifyWatcher);
    },
  };
}

export const dropAllReads = () => reads.forEach(drop);

/**
 * After a crash: forgets whatever may have caused it, so that it comes from the server next time.
 * What other screens are showing stays, as do the `kept` sources. Their listeners will bring any repair.
 */
export function forgetUnwatchedReads(kept) {
  for (const read of reads.values()) if (read.watchers.size === 0) drop(read);
  dropSavedReadsExcept([...kept, ...[...reads.values()].map(({ source }) => source)]);
}
