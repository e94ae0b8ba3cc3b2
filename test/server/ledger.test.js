import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import * as fc from 'fast-check';
import { deleteDoc, doc, getDoc, setDoc, updateDoc } from 'firebase/firestore';
import { staffActions } from '../../functions/areas.js';
import { routeActions } from '../../functions/core/router.js';
import { remindOfInstallments } from '../../functions/payments/remindOfInstallments.js';
import { typeAmount } from '../../functions/shared/amount.js';
import { inLanguage } from '../../functions/shared/language.js';
import { wordNotice } from '../../functions/shared/notices/index.js';
import { describeEntry } from '../../functions/shared/payments.js';
import { db, readAll, readRecord } from '../support/database.js';
import { finishAtBank } from '../support/gateway.js';
import { booksInMemory, CHECKED_AT, historiesOf, playHistory, standingOf } from '../support/moneyHistories.js';
import { addDebt, noticesLike, readDues } from '../support/payments.js';
import { actAs, addMembers } from '../support/people.js';
import { assertFails, assertSucceeds, firestoreOf } from '../support/rules.js';
import { eventually, resetAgency } from '../support/stack.js';
import { withoutTriggers } from '../support/triggers.js';

const RECORDERS = { charge: 'recordCharge', payment: 'recordPayment', adjustment: 'recordAdjustment' };
const BANK = { bankName: 'Örnek Bankası', holder: 'Pera Model Ajans', iban: 'tr33 0006 1005 1978 6457 8413 26' };

let staff, member, chargeId;
const onBooks = (action, input) => actAs(staff, action, { memberId: member.id, ...input });
const transfer = (amount, more) => onBooks('recordPayment', { amount, method: 'transfer', ...more });
const remainders = async () => (await readDues(member)).installments.map(({ remainder }) => remainder);

const realBooks = {
  async record(type, kurus, details) {
    return (await onBooks(RECORDERS[type], { amount: typeAmount(kurus), ...details, method: 'other' })).id;
  },
  async payByCard(kurus, state) {
    const { id } = await actAs(member, 'startCardPayment', { amount: typeAmount(kurus) });
    await finishAtBank(id, { state });
    return (await actAs(member, 'checkCardPayment', { id })).id;
  },
  reverse: (id) => onBooks('reverseEntry', { id }),
  plan: (terms) => onBooks('setInstallmentPlan', { ...terms, total: typeAmount(terms.total), count: `${terms.count}` }),
  readDues: () => readDues(member, CHECKED_AT),
};

describe('the ledger', () => {
  beforeEach(async () => {
    await resetAgency();
    [staff, member] = await addMembers([{ role: 'staff' }, {}]);
    chargeId = await addDebt(staff, member, '2097-03-15');
  });

  test('credits cover installments oldest first, and only a whole one is paid', async () => {
    await transfer('600,10');
    await onBooks('recordAdjustment', { amount: '0,20', description: 'Bank fee' });
    const { items } = await readRecord(`installmentPlans/${member.id}`);
    assert.deepEqual(
      items.map(({ paid }) => paid),
      [true, false, false],
    );
    assert.deepEqual(await remainders(), [0, 399.7, 500]);
    assert.equal((await readRecord(`balances/${member.id}`)).amount, 899.7);
    assert.equal((await noticesLike(/payment was received/))[0].body, '₺600.10 · Bank transfer');
  });

  test("an installment is overdue, by its remainder, from the agency's midnight", async () => {
    await transfer('200');
    assert.equal((await readDues(member, Date.parse('2097-03-15T23:59:59+03:00'))).overdue, 0);
    assert.equal((await readDues(member, Date.parse('2097-03-16T00:00:00+03:00'))).overdue, 30000);
  });

  test('a retried save makes one entry', async () => {
    const requestId = randomUUID();
    await transfer('2.000', { requestId });
    await transfer('2.000', { requestId });
    assert.equal((await readDues(member)).owed, -50000);
  });

  test('a reversed payment reopens its installments, once, and is itself left as it was', async () => {
    const { id } = await transfer('700');
    const original = await readRecord(`ledger/${id}`);
    await onBooks('reverseEntry', { id, reason: 'Wrong member' });
    await assert.rejects(onBooks('reverseEntry', { id }), /already been reversed/);
    const reversal = (await readAll('ledger')).find(({ reverses }) => reverses === id);
    await assert.rejects(onBooks('reverseEntry', { id: reversal.id }), /cannot be reversed/);
    assert.deepEqual(await readRecord(`ledger/${id}`), original);
    assert.deepEqual(await remainders(), [500, 500, 500]);
    assert.equal((await readDues(member)).owed, 150000);
  });

  test('a reversed charge leaves nothing overdue, and a later charge does not bring its plan back', async () => {
    await onBooks('reverseEntry', { id: chargeId });
    await onBooks('recordCharge', { amount: '300', description: 'Setcard printing' });
    const { owed, overdue } = await readDues(member, Date.parse('2098-01-01'));
    assert.deepEqual({ owed, overdue }, { owed: 30000, overdue: 0 });
    await remindOfInstallments(new Date('2097-03-13'));
    assert.deepEqual(await noticesLike(/^An installment/), []);
  });

  test('a deposit or a charge that is reversed and entered again leaves the plan as it was', async () => {
    const deposit = await transfer('600');
    await onBooks('setInstallmentPlan', { total: '900', count: '3', firstDueDate: '2097-03-15' });
    await transfer('400');
    await onBooks('reverseEntry', deposit);
    await transfer('600');
    assert.deepEqual(await remainders(), [0, 200, 300]);
    await onBooks('reverseEntry', { id: chargeId });
    await addDebt(staff, member);
    assert.deepEqual(await remainders(), [0, 200, 300]);
  });

  test('an entry corrects the reversed one that it names, once, and any other pays installments', async () => {
    const { id } = await transfer('600');
    await onBooks('setInstallmentPlan', { total: '900', count: '3', firstDueDate: '2097-03-15' });
    await assert.rejects(transfer('650', { replaces: id }), /no longer be corrected/);
    await onBooks('reverseEntry', { id });
    await transfer('300');
    assert.deepEqual(await remainders(), [0, 300, 300]);
    const charge = { amount: '600', description: 'Printing', replaces: id };
    await assert.rejects(onBooks('recordCharge', charge), /no longer be corrected/);
    await transfer('650', { replaces: id });
    await assert.rejects(transfer('650', { replaces: id }), /no longer be corrected/);
    assert.deepEqual(await remainders(), [0, 300, 250]);
  });

  test('those who owe are listed by their first unpaid due date, and nobody else', async () => {
    const [undated, late, settled] = await addMembers([{}, {}, {}]);
    for (const debtor of [undated, settled]) await addDebt(staff, debtor);
    await transfer('1500', { memberId: settled.id });
    await onBooks('recordCharge', { memberId: late.id, amount: '300', description: 'Printing', dueDate: '2020-01-31' });
    const { docs } = await db.collection('balances').orderBy('overdueAt').get();
    assert.deepEqual(
      docs.map(({ id }) => id),
      [late.id, member.id, undated.id],
    );
  });

  test('what Kulis itself says of an entry follows the reader', async () => {
    const entry = await readRecord(`ledger/${(await transfer('1.500,50')).id}`);
    const [notice] = await noticesLike(/payment was received/);
    assert.equal(describeEntry(entry), 'Bank transfer');
    assert.deepEqual(
      inLanguage('tr', () => [describeEntry(entry), wordNotice(notice).body]),
      ['Havale/EFT', '₺1.500,50 · Havale/EFT'],
    );
  });

  test('a plan cannot ask for more than the balance, and ending it leaves the balance', async () => {
    const terms = { total: '1500,01', count: '2', firstDueDate: '2097-05-01' };
    await assert.rejects(onBooks('setInstallmentPlan', terms), /more than the balance of ₺1,500.00/);
    await onBooks('endInstallmentPlan');
    assert.deepEqual(await remainders(), []);
    assert.equal((await readDues(member)).owed, 150000);
  });

  test('each unpaid installment is announced once before it is due and once after', async () => {
    async function remindersBy(...times) {
      for (const time of times) await remindOfInstallments(new Date(`${time}:00+03:00`));
      return (await noticesLike(/^An installment/)).map(({ body }) => body);
    }
    assert.deepEqual(await remindersBy('2097-03-12T08:59'), []);
    const soon = '₺500.00 is due on 15 March 2097.';
    assert.deepEqual(await remindersBy('2097-03-12T09:00'), [soon]);
    await transfer('100');
    assert.deepEqual(await remindersBy('2097-03-12T09:05', '2097-03-16T03:00'), [soon]);
    const late = '₺400.00 was due on 15 March 2097.';
    assert.deepEqual(await remindersBy('2097-03-16T09:00'), [soon, late]);
    await transfer('900');
    assert.deepEqual(await remindersBy('2097-04-12T09:00', '2097-04-16T09:00'), [soon, late]);
    assert.deepEqual(await remindersBy('2097-05-13T09:00'), [soon, late, '₺500.00 is due on 15 May 2097.']);
  });

  test('a reminder that is still queued is not mailed once its installment is paid', async () => {
    const queued = async () => (await readAll('outbox')).filter(({ id }) => id.includes('installment')).length;
    await eventually(async () => assert.deepEqual(await readAll('outbox'), []));
    await withoutTriggers(async () => {
      await remindOfInstallments(new Date('2097-03-17'));
      await transfer('499');
      assert.equal(await queued(), 1);
      await transfer('1');
      assert.equal(await queued(), 0);
    });
  });

  test('nothing is recorded for, or sent to, a member who is being erased', async () => {
    await db.doc(`members/${member.id}`).update({ erasing: true });
    await assert.rejects(transfer('100'), /being erased/);
    await assert.rejects(onBooks('reverseEntry', { id: chargeId }), /being erased/);
    await remindOfInstallments(new Date('2097-03-13'));
    assert.deepEqual(await noticesLike(/^An installment/), []);
  });

  test('bank details need a real IBAN and a recent sign-in', async () => {
    const token = { uid: staff.id, role: 'staff', auth_time: Math.floor(Date.now() / 1000) - 301 };
    const request = { auth: { token }, data: { action: 'saveBankDetails', input: BANK } };
    await assert.rejects(routeActions(staffActions, { staffOnly: true })(request), /password again/);
    await assert.rejects(actAs(staff, 'saveBankDetails', { ...BANK, iban: 'TR330006100519786457841327' }), /IBAN/);
    await actAs(staff, 'saveBankDetails', BANK);
    assert.equal((await readRecord('bankInfo/agency')).iban, 'TR330006100519786457841326');
  });

  test("no client writes money, not even staff's, and another member cannot read it", async () => {
    const [other] = await addMembers([{}]);
    for (const path of [`ledger/${chargeId}`, `balances/${member.id}`, `installmentPlans/${member.id}`]) {
      await assertFails(getDoc(doc(firestoreOf(other), path)));
      for (const client of [member, staff].map((person) => firestoreOf(person))) {
        const stored = await assertSucceeds(getDoc(doc(client, path)));
        await assertFails(updateDoc(doc(client, path), { amount: 0 }));
        await assertFails(setDoc(doc(client, `${path}2`), stored.data()));
        await assertFails(deleteDoc(doc(client, path)));
      }
    }
    await assert.rejects(actAs(member, 'recordPayment', { memberId: member.id }), /Only agency staff/);
  });

  test('random histories through the real actions hold to the kuruş, and the entries add up to the balance', async () => {
    const holds = fc.asyncProperty(historiesOf(30), async (history) => {
      [member] = await addMembers([{}]);
      const [real, inMemory] = [[], []];
      await playHistory(history, realBooks, (dues) => real.push(standingOf(dues)));
      await playHistory(history, booksInMemory(), (dues) => inMemory.push(standingOf(dues)));
      assert.deepEqual(real, inMemory);
      const total = (await readAll('ledger'))
        .filter(({ memberId, status }) => memberId === member.id && status === 'succeeded')
        .reduce((sum, { type, amount }) => sum + Math.round(amount * (type === 'charge' ? 100 : -100)), 0);
      assert.equal((await readDues(member)).owed, total);
    });
    await fc.assert(holds, { seed: 5, numRuns: 2, endOnFailure: true });
  });
});
