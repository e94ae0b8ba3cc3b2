import assert from 'node:assert/strict';
import { before, describe, test } from 'node:test';
import { describeDoubt, describeEntry } from '../../functions/shared/payments.js';
import paymentSteps from '../../scripts/migration/payments.js';
import supportSteps from '../../scripts/migration/support.js';
import { db, readAll, readRecord } from '../support/database.js';
import { loadFirstRelease } from '../support/firstRelease.js';
import { readDues } from '../support/payments.js';
import { actAs } from '../support/people.js';
import { resetAgency } from '../support/stack.js';
import { withoutTriggers } from '../support/triggers.js';

const MISMATCH = 'The card was charged ₺1,499.99 instead of ₺1,500.00, under bank-7.';
const COLLECTIONS = ['ledger', 'balances', 'installmentPlans', 'offers', 'contracts', 'perks', 'nutrition', 'threads'];

let agency;

async function runSteps() {
  for (const step of [...paymentSteps, ...supportSteps]) await step(new Date());
}

/** What the sample agency of that release lacks: a doubtful card payment, an applied scholarship and a dated charge. */
async function addRareEntries({ member }) {
  const add = (id, entry) =>
    db.doc(`ledger/${id}`).set({
      memberId: member.id,
      status: 'succeeded',
      method: null,
      planId: null,
      createdAt: new Date(Date.now() + 1e8),
      ...entry,
    });
  const failed = { status: 'failed', failure: 'mismatch', reason: MISMATCH, providerRef: 'bank-7' };
  await add('doubt', { type: 'payment', method: 'card', amount: 1500, description: 'Card payment', ...failed });
  await add('course', { type: 'charge', amount: 4500, description: 'Acting course' });
  await add('grant', { type: 'adjustment', amount: 4500, description: 'Acting scholarship' });
  const { planId } = await readRecord(`installmentPlans/${member.id}`);
  await add('dated', { type: 'charge', amount: 300, description: 'Printing', dueDate: '2020-01-31', planId });
}

describe("the first release's money, texts and threads", () => {
  before(async () => {
    await resetAgency();
    agency = await withoutTriggers(loadFirstRelease);
    await addRareEntries(agency);
    await runSteps();
  });

  test('are left alone by a second run', async () => {
    const migrated = await Promise.all(COLLECTIONS.map(readAll));
    await runSteps();
    assert.deepEqual(await Promise.all(COLLECTIONS.map(readAll)), migrated);
  });

  test('keep every installment, and gain the due dates of charges', async () => {
    const termsOf = ({ installments }) => installments.map(({ overdueAt, ...item }) => item);
    for (const balance of await readAll('balances')) {
      assert.deepEqual(termsOf(balance), termsOf(agency.documents[`balances/${balance.id}`]));
    }
    assert.equal((await readDues(agency.member)).late, 30000);
  });

  test("read the same in English, with none of Kulis's own words stored", async () => {
    for (const entry of (await readAll('ledger')).filter(({ id }) => agency.documents[`ledger/${id}`])) {
      assert.equal(describeEntry(entry), agency.documents[`ledger/${entry.id}`].description);
    }
    assert.equal(describeDoubt(await readRecord('ledger/doubt')), MISMATCH);
    assert.doesNotMatch(JSON.stringify(await readAll('ledger')), /Card payment|Bank transfer|was charged/);
  });

  test('show an applied scholarship as applied', async () => {
    assert.equal((await readRecord(`offers/${agency.scholarshipId}`)).appliedAmount, 4500);
  });

  test('can be paid, edited and listed as before', async () => {
    await actAs(agency.staff, 'recordPayment', { memberId: agency.latePayerId, amount: '600', method: 'transfer' });
    const { owed, overdue } = await readDues({ id: agency.latePayerId });
    assert.deepEqual([owed, overdue], [320000, 0]);
    const perk = await readRecord(`perks/${agency.perkId}`);
    assert.equal((await actAs(agency.staff, 'savePerk', { ...perk, code: 'YENI' })).revision, 2);
    assert.equal(
      (await db.collection('threads').orderBy('waitingSince').get()).size,
      (await readAll('threads')).length,
    );
  });
});
