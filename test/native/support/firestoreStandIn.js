// Stands in for firebase/firestore's listeners, so that a test decides what arrives and in which order.
const listeners = new Set();

const CONFIRMED = { fromCache: false, hasPendingWrites: false };

export const sdk = {
  Timestamp: class {},
  collection: (_, path) => path,
  doc: (_, path, id) => ({ path: `${path}/${id}` }),
  query: (path, ...constraints) => ({ path, constraints }),
  where: (field, operator, value) => ({ field, operator, value }),
  orderBy: (field) => ({ field }),
  onSnapshot(target, _, onSnapshot, onError) {
    const listener = { ...target, onSnapshot, onError, count: 0 };
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};

export const listenersOn = (path) => [...listeners].filter((listener) => listener.path === path);

const snapshotOf = (record) => ({ id: record?.id, exists: () => Boolean(record), data: () => ({ ...record }) });

/** Gives the newest listener on `path` a record, null, or a list of records. */
export function answer(path, data) {
  const listener = listenersOn(path).at(-1);
  if (!Array.isArray(data)) return listener.onSnapshot({ ...snapshotOf(data), metadata: CONFIRMED });
  const changes = [
    ...Array(listener.count).fill({ oldIndex: 0, newIndex: -1 }),
    ...data.map((record, newIndex) => ({ oldIndex: -1, newIndex, doc: snapshotOf(record) })),
  ];
  listener.count = data.length;
  listener.onSnapshot({ docChanges: () => changes, metadata: CONFIRMED });
}

/** Ends the newest listener on `path` with an error. */
export function fail(path, code) {
  const listener = listenersOn(path).at(-1);
  listeners.delete(listener);
  listener.onError({ code });
}
