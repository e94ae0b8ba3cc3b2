import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import { seedAgency } from '../../../dev/seed/index.js';
import { runSweep } from '../../../functions/areas.js';
import { refreshRosterIndex } from '../../../functions/roster/rosterIndex.js';
import { DAY_MS } from '../../../functions/shared/days.js';
import { actAs } from '../../support/people.js';
import { addFile, sampleImage } from '../../support/sampleFiles.js';
import { resetAgency } from '../../support/stack.js';
import { listAppQueries } from './appQueries.js';
import { recordServerQueries } from './serverQueries.js';

const { indexes, fieldOverrides } = JSON.parse(readFileSync('firestore.indexes.json'));

const EQUALITY_MODES = { '==': 'ASCENDING', in: 'ASCENDING', 'array-contains': 'CONTAINS' };
/** Equality filters alone are served by the automatic indexes; these are what can need another. */
const MAY_NEED_AN_INDEX =
  /\.(orderBy|aggregate|collectionGroup)\((?!FieldPath\.documentId)|\.where\([^,]+, '([<>!]|not-in)/;

const unique = (list) => [...new Set(list)].sort();

/** "collection: equality fields by name, then ordered fields", or null where single-field indexes will do. */
function compositeIndexOf({ collection, steps }) {
  const sorted = steps.filter(({ direction }) => direction);
  const filters = steps.filter(({ field }) => !sorted.some((step) => step.field === field));
  const equal = filters
    .filter(({ operator }) => EQUALITY_MODES[operator])
    .map(({ field, operator }) => `${field} ${EQUALITY_MODES[operator]}`);
  const ranges = filters.filter(({ operator }) => !EQUALITY_MODES[operator]);
  const ordered = new Set(
    [...sorted, ...ranges].map(
      ({ field, direction }) => `${field} ${direction === 'desc' ? 'DESCENDING' : 'ASCENDING'}`,
    ),
  );
  return ordered.size > 0 && equal.length + ordered.size > 1
    ? `${collection}: ${[...equal.sort(), ...ordered].join(', ')}`
    : null;
}

function linesMatching(pattern) {
  const folders = readdirSync('functions', { withFileTypes: true }).filter(
    (entry) => entry.isDirectory() && entry.name !== 'node_modules',
  );
  const files = folders.flatMap(({ name }) =>
    readdirSync(`functions/${name}`, { recursive: true }).map((file) => `functions/${name}/${file}`),
  );
  return files
    .filter((file) => file.endsWith('.js'))
    .flatMap((file) =>
      readFileSync(file, 'utf8')
        .split('\n')
        .flatMap((line, place) => (pattern.test(line) ? [`${file}:${place + 1}`] : [])),
    );
}

// The emulator runs any query, indexed or not, so this is the only check before a deploy.
describe('firestore.indexes.json', () => {
  let server;
  let queries;

  before(async () => {
    await resetAgency();
    server = await recordServerQueries(async () => {
      const { member } = await seedAgency();
      await addFile(member.id, 'support', sampleImage());
      await actAs(member, 'exportOwnData');
      await actAs(member, 'markScreenRead', { screen: 'Shoot', id: 'knitwear', upTo: 0 });
      await refreshRosterIndex();
      await runSweep(new Date(Date.now() + 3 * DAY_MS));
    });
    queries = [...listAppQueries(), ...server.queries];
  });

  test('is checked against every server query that could need an index', () => {
    assert.deepEqual(
      linesMatching(MAY_NEED_AN_INDEX).filter((line) => !server.lines.has(line)),
      [],
    );
  });

  test('has the composite indexes that app and server need, and no others', () => {
    const declared = indexes.map(
      ({ collectionGroup, fields }) =>
        `${collectionGroup}: ${fields.map((part) => `${part.fieldPath} ${part.order ?? part.arrayConfig}`).join(', ')}`,
    );
    assert.deepEqual(declared.sort(), unique(queries.map(compositeIndexOf).filter(Boolean)));
  });

  test('indexes each queried field in the scope where it is queried', () => {
    const deepestFirst = fieldOverrides.toSorted((one, other) => other.fieldPath.length - one.fieldPath.length);
    for (const { collection, isGroup, steps } of queries) {
      for (const { field } of steps.filter(() => !compositeIndexOf({ collection, steps }))) {
        const override = deepestFirst.find(
          ({ collectionGroup, fieldPath }) => collectionGroup === collection && `${field}.`.startsWith(`${fieldPath}.`),
        );
        const scopes = override?.indexes.map(({ queryScope }) => queryScope) ?? ['COLLECTION'];
        assert.ok(scopes.includes(isGroup ? 'COLLECTION_GROUP' : 'COLLECTION'), `${collection}.${field}`);
      }
    }
  });
});
