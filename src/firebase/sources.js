// eslint-disable-next-line no-restricted-imports -- this file wraps `where`
import { collection, doc, onSnapshot, query, Timestamp, where as whereOnServer } from 'firebase/firestore';
import { firebase } from './client';

const WITH_METADATA = { includeMetadataChanges: true };

/** Timestamps become epoch milliseconds, so live and saved data have one shape. */
function toPlain(value) {
  if (value === null || typeof value !== 'object') return value;
  if (value instanceof Timestamp) return value.toMillis();
  for (const key of Object.keys(value)) value[key] = toPlain(value[key]);
  return value;
}

const toRecord = (snapshot) =>
  snapshot.exists() ? Object.assign(toPlain(snapshot.data()), { id: snapshot.id }) : null;

// Offline, the SDK reports "empty" from its cache; and a pending write may yet be refused.
const isConfirmed = ({ metadata }) => !metadata.fromCache && !metadata.hasPendingWrites;

/**
 * A source describes one live read for `useLive`. This one gives a record, or null when it is gone or not ours.
 * Until the server answers it borrows the record from any list of the same collection.
 */
export function documentSource(path, id, { pinned = false } = {}) {
  return {
    key: `${path}/${id}`,
    collection: path,
    borrowFrom: (lender, records) =>
      lender.isList && lender.collection === path && records.find((record) => record.id === id),
    pinned,
    listen(onData, onError, onReach) {
      // An id may come from a link, and a slash in it would name another path.
      return onSnapshot(
        doc(firebase.db, path, encodeURIComponent(id)),
        WITH_METADATA,
        (snapshot) => {
          onReach?.(!snapshot.metadata.fromCache);
          if (isConfirmed(snapshot)) onData(toRecord(snapshot));
        },
        (error) => (error.code === 'permission-denied' ? onData(null, { isRefused: true }) : onError(error)),
      );
    },
  };
}

const COMPARISONS = {
  '==': (stored, asked) => stored === asked,
  '<': (stored, asked) => stored < asked,
  '<=': (stored, asked) => stored <= asked,
  '>': (stored, asked) => stored > asked,
  '>=': (stored, asked) => stored >= asked,
  in: (stored, asked) => asked.includes(stored),
  'array-contains': (stored, asked) => Array.isArray(stored) && stored.includes(asked),
};

/** Firestore's `where`, which a saved list applies too: its records may have changed since it was saved. */
export function where(field, operator, value) {
  const storedIn = (record) => field.split('.').reduce((outer, name) => outer?.[name], record);
  const fits = (record) => COMPARISONS[operator](storedIn(record), value instanceof Date ? value.getTime() : value);
  return Object.assign(whereOnServer(field, operator, value), { fits });
}

/**
 * Gives an array of records. `name` must differ whenever `constraints` would give another list: it keys the saved copy.
 * A `pinned` copy is never dropped to make room.
 */
export function listSource(path, name, constraints, { pinned = false } = {}) {
  return {
    key: `${path}?${name}`,
    collection: path,
    isList: true,
    fits: (record) => constraints.every(({ fits }) => fits?.(record) ?? true),
    recordSource: (id) => documentSource(path, id),
    pinned,
    listen(onData, onError) {
      // Only changed documents are converted, and the rest keep their identity.
      const records = [];
      return onSnapshot(
        query(collection(firebase.db, path), ...constraints),
        WITH_METADATA,
        (snapshot) => {
          for (const change of snapshot.docChanges()) {
            if (change.oldIndex >= 0) records.splice(change.oldIndex, 1);
            if (change.newIndex >= 0) records.splice(change.newIndex, 0, toRecord(change.doc));
          }
          if (isConfirmed(snapshot)) onData([...records]);
        },
        onError,
      );
    },
  };
}
