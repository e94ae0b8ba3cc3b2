import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { toLira } from '../../functions/shared/amount.js';
import { chooseReplaced, listVacancies } from '../../functions/shared/corrections.js';
import { splitInstallments, summariseDues, workOutDues } from '../../functions/shared/dues.js';

const kurus = fc.integer({ min: 1, max: 300000 });
const dueDate = fc.constantFrom(null, '2027-02-01', '2027-03-01', '2027-06-01');
const step = (kind, fields) => fc.record({ kind: fc.constant(kind), ...fields }, { noNullPrototype: true });

/** Random lives of one member's money. `pick` chooses among whatever is possible at that point. */
export const historiesOf = (length) =>
  fc.array(
    fc.oneof(
      { weight: 4, arbitrary: step('charge', { kurus: kurus.map((size) => size * 2 + 1), dueDate }) },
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

/** The ledger of one member without a database. */
export function booksInMemory() {
  const entries = [];
  let plan = null;
  const post = (entry) =>
    entries.push({ planId: plan?.planId, ...entry, id: entries.length + 1, postedAt: entries.length + 1 });
  const dated = (debts) => debts.map((debt) => ({ ...debt, overdueAt: Date.parse(`${debt.dueDate}T21:00:00Z`) }));
  return {
    record(type, size, details) {
      const entry = { ...details, type, amount: toLira(size) };
      return post({ ...entry, replaces: chooseReplaced(entry, listVacancies(entries, plan)) || null });
    },
    payByCard: (size, state) =>
      state === 'succeeded' && post({ type: 'payment', amount: toLira(size), method: 'card' }),
    reverse: (id) => post({ ...entries[id - 1], amount: -entries[id - 1].amount, replaces: null, reverses: id }),
    plan: (terms) => (plan = { planId: Symbol(), agreed: splitInstallments(terms), createdAt: entries.length }),
    readDues(now = CHECKED_AT) {
      const { owed, installments, charges } = workOutDues(entries, plan);
      return summariseDues({ amount: toLira(owed), installments: dated(installments), charges: dated(charges) }, now);
    },
  };
}

const leftOf = (debts) => debts.map(({ remainder }) => Math.round(remainder * 100));

/** All that a member is told, in kuruş. */
export const standingOf = ({ owed, overdue, late, installments, charges, next }) => ({
  owed,
  overdue,
  late,
  amounts: installments.map(({ amount }) => Math.round(amount * 100)),
  remainders: leftOf(installments),
  dated: sum(leftOf(charges)),
  nextDay: next?.dueDate,
});

/** What is due after a history with no corrections, sharing no code with the app. */
export function expectedDues(entries, plan) {
  const standing = entries.filter(({ isReversed }) => !isReversed);
  const owedBy = (some) => sum(some.map((entry) => (entry.kind === 'charge' ? entry.kurus : -entry.kurus)));
  const owed = owedBy(standing);
  if (!plan) return { owed, overdue: 0, remainders: [] };

  const credited = -owedBy(standing.filter(({ kind, place }) => kind !== 'charge' && place >= plan.since));
  const asked = Math.min(plan.total, owedBy(standing.filter(({ place }) => place < plan.since)));
  const share = Math.floor(plan.total / plan.count);
  const starts = [...Array(plan.count).keys()].map((no) => no * share).filter((start) => start < asked);
  const remainders = starts.map((start, no) => Math.max(0, (starts[no + 1] ?? asked) - Math.max(start, credited)));
  return { owed, overdue: sum(remainders.slice(0, 3)), remainders };
}

/**
 * Plays a history on `books` (`record`, `payByCard`, `reverse`, `plan`, `readDues`), and gives its entries.
 * After every step it checks what must always hold, and calls `inspect(dues, entries, plan)`.
 */
export async function playHistory(history, books, inspect) {
  const entries = [];
  let plan = null;
  let owed = 0;
  const keep = (id, kind, size, details) => entries.push({ id, kind, kurus: size, details, place: entries.length });

  for (const { kind, kurus: size, pick, state, count, ...rest } of history) {
    const upToOwed = (least) => owed - (pick % (owed - least + 1));
    const standing = entries.filter(({ isReversed }) => !isReversed);
    if (size) {
      const details = { ...rest, description: `Entry ${entries.length}` };
      keep(await books.record(kind, size, { ...details, replaces: '' }), kind, size, details);
    } else if (kind === 'card' && owed >= 100) {
      const id = await books.payByCard(upToOwed(100), state);
      if (state === 'succeeded') keep(id, 'payment', upToOwed(100));
    } else if (kind === 'reverse' && standing.length > 0) {
      const entry = Object.assign(standing[pick % standing.length], { isReversed: true });
      await books.reverse(entry.id);
    } else if (kind === 'plan' && owed >= count * 100) {
      const total = upToOwed(count * 100);
      plan = { total, count, since: entries.length };
      await books.plan({ total, count, firstDueDate: FIRST_DUE_DATE });
    }

    const dues = await books.readDues();
    const { remainders, dated } = standingOf(dues);
    assert.ok(dues.installments.every(({ paid, remainder }) => paid === (remainder === 0)));
    assert.ok(sum(remainders) + dated <= Math.max(dues.owed, 0), 'More is asked for than is owed.');
    inspect?.(dues, entries, plan);
    owed = dues.owed;
  }
  return entries;
}
