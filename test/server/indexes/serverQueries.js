import { mock } from 'node:test';
import { db } from '../../support/database.js';

const STEPS = {
  where: (field, operator) => [{ field, operator }],
  orderBy: (field, direction = 'asc') => (typeof field === 'string' ? [{ field, direction }] : []),
  aggregate: (totals) =>
    Object.values(totals).flatMap(({ _field: field }) => (field ? [{ field, direction: 'asc' }] : [])),
  select: () => [],
  limit: () => [],
};

const callSite = () => /functions\/(?!node_modules)[\w/]+\.js:\d+/.exec(new Error().stack)?.[0];

/** The shape of each query that the server builds during `work`, and the lines (`file:line`) that built them. */
export async function recordServerQueries(work) {
  const shapes = new Map();
  const extended = new Set();
  const lines = new Set();
  const prototype = Object.getPrototypeOf(db.collection('any').limit(1));

  for (const [method, stepsOf] of Object.entries(STEPS)) {
    const original = prototype[method];
    mock.method(prototype, method, function record(...args) {
      const next = original.apply(this, args);
      const shape = shapes.get(this) ?? { collection: this.id, steps: [] };
      shapes.set(next, { ...shape, steps: [...shape.steps, ...stepsOf(...args)] });
      extended.add(this);
      lines.add(callSite());
      return next;
    });
  }
  const collectionGroup = db.collectionGroup.bind(db);
  mock.method(db, 'collectionGroup', (collection) => {
    const group = collectionGroup(collection);
    shapes.set(group, { collection, isGroup: true, steps: [] });
    lines.add(callSite());
    return group;
  });

  await work().finally(() => mock.restoreAll());
  return { lines, queries: [...shapes].flatMap(([query, shape]) => (extended.has(query) ? [] : [shape])) };
}
