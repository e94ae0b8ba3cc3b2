import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { effectOnBalance, splitInstallments } from '../../functions/shared/dues.js';
import { booksInMemory, expectedDues, historiesOf, playHistory, standingOf } from '../support/moneyHistories.js';

const FIRST_DUE = { firstDueDate: '2027-01-15' };
const lira = (amount) => amount * 100;

/** A charge of 5,000, a deposit of 2,000, and the rest in three installments that are all past due. */
function depositThenPlan() {
  const books = booksInMemory();
  books.record('charge', lira(5000), { description: 'Course' });
  const deposit = books.record('payment', lira(2000));
  books.plan({ total: lira(3000), count: 3, ...FIRST_DUE });
  return { books, deposit };
}

/** A charge of 6,000 in six installments, of which 1,400 is paid. */
function planThenPayment() {
  const books = booksInMemory();
  const charge = books.record('charge', lira(6000), { description: 'Course' });
  books.plan({ total: lira(6000), count: 6, ...FIRST_DUE });
  books.record('payment', lira(1400));
  return { books, charge };
}

const remainders = (books) => books.readDues().installments.map(({ remainder }) => remainder);

describe('dues', () => {
  test('installments keep their day of the month, and the last takes the rounding', () => {
    const items = splitInstallments({ total: 100003, count: 4, firstDueDate: '2027-12-31' });
    assert.deepEqual(
      items.map(({ dueDate, amount }) => `${dueDate} ${amount}`),
      ['2027-12-31 250', '2028-01-31 250', '2028-02-29 250', '2028-03-31 250.03'],
    );
  });

  test('balance, installments and overdue hold to the kuruş over random histories', async () => {
    const holds = fc.asyncProperty(historiesOf(40), async (history) => {
      await playHistory(history, booksInMemory(), (dues, entries, plan) => {
        const { owed, overdue, remainders: left } = standingOf(dues);
        assert.deepEqual({ owed, overdue, remainders: left }, expectedDues(entries, plan));
      });
    });
    await fc.assert(holds, { seed: 5, numRuns: 300 });
  });

  test('an entry of an unknown type has no known effect', () => {
    assert.equal(effectOnBalance({ type: 'refund', amount: 10 }), null);
    const { books } = depositThenPlan();
    books.record('refund', lira(1000));
    assert.deepEqual(remainders(books), [1000, 1000, 1000]);
  });
});

describe('a correction', () => {
  test('of a deposit pays no installment, whatever its new amount', () => {
    for (const [amount, left] of [
      [2000, [1000, 1000, 1000]],
      [1800, [1000, 1000, 1000]],
      [2500, [1000, 1000, 500]],
    ]) {
      const { books, deposit } = depositThenPlan();
      books.reverse(deposit);
      books.record('payment', lira(amount), { replaces: deposit });
      assert.deepEqual(remainders(books), left, String(amount));
    }
  });

  test('of a charge keeps its plan, cut to the new amount', () => {
    for (const [amount, left] of [
      [6500, [0, 600, 1000, 1000, 1000, 1000]],
      [5500, [0, 600, 1000, 1000, 1000, 500]],
      [2500, [0, 600, 500]],
    ]) {
      const { books, charge } = planThenPayment();
      books.reverse(charge);
      books.record('charge', lira(amount), { replaces: charge });
      assert.deepEqual(remainders(books), left, String(amount));
    }
  });

  test('is known by its amount, and other entries in between count as their own', () => {
    const course = planThenPayment();
    course.books.reverse(course.charge);
    course.books.record('charge', lira(3500), { description: 'Portfolio' });
    assert.deepEqual(remainders(course.books), []);
    course.books.record('charge', lira(6000), { description: 'Runway course' });
    assert.deepEqual(remainders(course.books), [0, 600, 1000, 1000, 1000, 1000]);

    const { books, deposit } = depositThenPlan();
    books.reverse(deposit);
    books.record('payment', lira(1000));
    assert.deepEqual(remainders(books), [0, 1000, 1000]);
    books.record('payment', lira(2000));
    assert.deepEqual(remainders(books), [0, 1000, 1000]);
    books.record('payment', lira(2000));
    assert.deepEqual(remainders(books), [0, 0, 0]);
  });

  test('is not made by a card payment, by an entry that staff call new, or across a new plan', () => {
    for (const pay of [
      (books) => books.payByCard(lira(2000), 'succeeded'),
      (books) => books.record('payment', lira(2000), { replaces: '' }),
      (books) => books.plan({ total: lira(3000), count: 3, ...FIRST_DUE }) && books.record('payment', lira(2000)),
    ]) {
      const { books, deposit } = depositThenPlan();
      books.reverse(deposit);
      pay(books);
      assert.deepEqual(remainders(books), [0, 0, 1000], String(pay));
    }
  });

  test("of last month's paid fee leaves it paid, though this month's is the same", () => {
    const books = booksInMemory();
    const fee = books.record('charge', lira(1500), { dueDate: '2027-03-05' });
    books.record('payment', lira(1500));
    books.record('charge', lira(1500), { dueDate: '2027-04-05' });
    books.reverse(fee);
    books.record('charge', lira(1500), { dueDate: '2027-03-05' });
    assert.deepEqual([books.readDues().late, books.readDues().next.dueDate], [0, '2027-04-05']);
  });

  test('that nets to nothing changes nothing, in either order, whole or in parts, however often', async () => {
    const correction = fc.record({ pick: fc.nat(), cut: fc.nat(), way: fc.constantFrom('after', 'before', 'parts') });
    // Real ledgers repeat a few round amounts.
    const round = (step) => (step.kurus ? { ...step, kurus: lira(1000) * (1 + (step.kurus % 3)) } : step);
    const histories = fc.oneof(
      historiesOf(20),
      historiesOf(20).map((steps) => steps.map(round)),
    );
    const holds = fc.asyncProperty(histories, fc.array(correction), async (history, corrections) => {
      const books = booksInMemory();
      const entries = (await playHistory(history, books)).filter(({ isReversed }) => !isReversed);
      const before = standingOf(books.readDues());
      fc.pre(entries.length > 0);

      for (const { pick, cut, way } of corrections) {
        const [entry] = entries.splice(pick % entries.length, 1);
        const enter = (kurus, replaces) =>
          entries.push({ ...entry, kurus, id: books.record(entry.kind, kurus, { ...entry.details, replaces }) });
        const parts = [cut % entry.kurus, entry.kurus - (cut % entry.kurus)].filter(Boolean);
        if (way === 'before') enter(entry.kurus, '');
        books.reverse(entry.id);
        if (way === 'after') enter(entry.kurus);
        if (way === 'parts') parts.forEach((kurus) => enter(kurus, entry.id));
        assert.deepEqual(standingOf(books.readDues()), before);
      }
    });
    await fc.assert(holds, { seed: 5, numRuns: 500 });
  });
});

describe('a charge outside the plan', () => {
  test('is next due until its day, then late but not overdue, and paid before one that falls due later', () => {
    const books = booksInMemory();
    books.record('charge', lira(900), { description: 'Test shoot', dueDate: '2027-06-01' });
    books.record('charge', lira(300), { description: 'Printing', dueDate: '2027-03-01' });
    const early = books.readDues(Date.parse('2027-03-01T12:00:00Z'));
    assert.deepEqual([early.next.remainder, early.late], [300, 0]);
    assert.deepEqual([books.readDues().late, books.readDues().overdue], [lira(300), 0]);
    books.record('payment', lira(400));
    assert.deepEqual([books.readDues().late, books.readDues().next.remainder], [0, 800]);
  });

  test("keeps its due date, while the plan's own charge loses it", () => {
    const books = booksInMemory();
    books.record('charge', lira(300), { description: 'Printing', dueDate: '2027-03-01' });
    books.record('charge', lira(3000), { description: 'Course', dueDate: '2027-02-01' });
    books.plan({ total: lira(3000), count: 3, firstDueDate: '2027-05-01' });
    books.record('payment', lira(1000));
    assert.deepEqual([books.readDues().late, remainders(books)], [lira(300), [0, 1000, 1000]]);
  });
});
