import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import * as fc from 'fast-check';
import { toLira } from '../../functions/shared/amount.js';
import { applyEntry, scheduleOf, splitInstallments, summariseDues } from '../../functions/shared/dues.js';
import { CHECKED_AT, checkHistory, historiesOf } from '../support/moneyHistories.js';

function booksInMemory() {
  let books = { owed: 0, plan: null };
  function post(entry) {
    books = applyEntry(books, entry);
    return entry;
  }
  const record = (type, kurus) => post({ type, amount: toLira(kurus), planId: books.plan?.planId });
  return {
    record,
    payByCard: (kurus, state) => state === 'succeeded' && record('payment', kurus),
    reverse: (entry) => post({ ...entry, amount: -entry.amount }),
    plan(terms) {
      books.plan = { planId: Symbol(), total: toLira(terms.total), credited: 0, items: splitInstallments(terms) };
    },
    readDues() {
      const items = books.plan ? scheduleOf(books.plan) : [];
      const installments = items.map((item) => ({ ...item, overdueAt: Date.parse(`${item.dueDate}T21:00:00Z`) }));
      return summariseDues({ amount: toLira(books.owed), installments }, CHECKED_AT);
    },
  };
}

describe('dues', () => {
  test('installments keep their day of the month, and the last takes the rounding', () => {
    const items = splitInstallments({ total: 100003, count: 4, firstDueDate: '2027-12-31' });
    assert.deepEqual(
      items.map(({ dueDate, amount }) => `${dueDate} ${amount}`),
      ['2027-12-31 250', '2028-01-31 250', '2028-02-29 250', '2028-03-31 250.03'],
    );
  });

  test('balance, installments and overdue hold to the kuruş over random histories', async () => {
    const holds = fc.asyncProperty(historiesOf(40), (history) => checkHistory(history, booksInMemory()));
    await fc.assert(holds, { seed: 5, numRuns: 500 });
  });
});
