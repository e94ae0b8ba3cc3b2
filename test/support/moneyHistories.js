import assert from 'node:assert/strict';
import * as fc from 'fast-check';

const kurus = fc.integer({ min: 1, max: 300000 });
const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });

/** Random lives of one member's money. `pick` chooses among whatever is possible at that point. */
export const historiesOf = (length) =>
  fc.array(
    fc.oneof(
      { weight: 4, arbitrary: step('charge', { kurus: kurus.map((size) => size * 2 + 1) }) },
      { weight: 2, arbitrary: step('payment', { kurus }) },
      { weight: 1, arbitrary: step('adjustment', { kurus }) },
      { weight: 2, arbitrary: step('card', { pick: fc.nat(), state: fc.constantFrom('succeeded', 'declined') }) },
      { weight: 3, arbitrary: step('reverse', { pick: fc.nat() }) },
      {
        weight: 2,
        arbitrary: step('plan', { pick: fc.oneof(fc.constant(0), fc.nat()), count: fc.integer({ min: 1, max: 9 }) }),
      },
    ),
    { minLength: length, maxLength: length },
  );

const FIRST_DUE_DATE = '2027-01-15';
/** Three installments are past due by then. */
export const CHECKED_AT = Date.parse('2027-04-01T12:00:00Z');

const sum = (numbers) => numbers.reduce((total, number) => total + number, 0);

/** What is due, worked out afresh from the whole history and sharing no code with the app. */
function expectedDues(entries, plan) {
  const standing = entries.filter(({ isReversed }) => !isReversed);
  const credits = standing.filter(({ kind }) => kind !== 'charge');
  const owed = sum(standing.map((entry) => (entry.kind === 'charge' ? entry.kurus : -entry.kurus)));
  if (!plan) return { owed, overdue: 0, remainders: [] };

  const credited = sum(credits.filter(({ place }) => place >= plan.since).map((entry) => entry.kurus));
  plan.asked = Math.min(plan.asked, credited + Math.max(owed, 0));
  const share = Math.floor(plan.total / plan.count);
  const starts = [...Array(plan.count).keys()].map((no) => no * share).filter((start) => start < plan.asked);
  const remainders = starts.map((start, no) => Math.max(0, (starts[no + 1] ?? plan.asked) - Math.max(start, credited)));
  return { owed, overdue: sum(remainders.slice(0, 3)), remainders };
}

/** Plays a history on `books` (`record`, `payByCard`, `reverse`, `plan`, `readDues`), and checks it after every step. */
export async function checkHistory(history, books) {
  const entries = [];
  let plan = null;
  let owed = 0;
  const keep = (id, kind, size) => entries.push({ id, kind, kurus: size, place: entries.length });

  for (const { kind, kurus: size, pick, state, count } of history) {
    const upToOwed = (least) => owed - (pick % (owed - least + 1));
    const standing = entries.filter(({ isReversed }) => !isReversed);
    if (size) {
      keep(await books.record(kind, size), kind, size);
    } else if (kind === 'card' && owed >= 100) {
      const id = await books.payByCard(upToOwed(100), state);
      if (state === 'succeeded') keep(id, kind, upToOwed(100));
    } else if (kind === 'reverse' && standing.length > 0) {
      const entry = Object.assign(standing[pick % standing.length], { isReversed: true });
      await books.reverse(entry.id);
    } else if (kind === 'plan' && owed >= count * 100) {
      const total = upToOwed(count * 100);
      plan = { total, count, asked: total, since: entries.length };
      await books.plan({ total, count, firstDueDate: FIRST_DUE_DATE });
    }

    const dues = await books.readDues();
    const remainders = dues.installments.map(({ remainder }) => Math.round(remainder * 100));
    assert.deepEqual({ owed: dues.owed, overdue: dues.overdue, remainders }, expectedDues(entries, plan));
    assert.ok(dues.installments.every(({ paid, remainder }) => paid === (remainder === 0)));
    assert.ok(sum(remainders) <= Math.max(dues.owed, 0), 'The plan asks for more than is owed.');
    owed = dues.owed;
  }
}
