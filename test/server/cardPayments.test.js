import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { afterEach, beforeEach, describe, test } from 'node:test';
import { openBank } from '../../dev/gateway/bank.js';
import { renewAllowances } from '../../functions/core/allowance.js';
import { recheckPayments } from '../../functions/payments/recheckPayments.js';
import { MINUTE_MS } from '../../functions/shared/days.js';
import { db, readAll, readRecord } from '../support/database.js';
import { deliverWebhook, finishAtBank, setGatewayOutage, webhookFor } from '../support/gateway.js';
import { addDebt, cardEntries, noticesLike, readDues } from '../support/payments.js';
import { actAs, addMembers } from '../support/people.js';
import { functionsUrl, resetAgency } from '../support/stack.js';

const APPROVED = { state: 'succeeded' };

let staff, member;
const pay = (amount, more) => actAs(member, 'startCardPayment', { amount, ...more });
const report = async (id, changes) => assert.equal(await deliverWebhook(await webhookFor(id, changes)), 200);
const sweepAfter = (minutes) => recheckPayments(new Date(Date.now() + minutes * MINUTE_MS));

/** `outcome` is the entry's status, or its cause of failure. */
async function assertStands(id, outcome, balance) {
  const { status, failure } = await readRecord(`ledger/${id}`);
  const { amount, pendingPaymentId } = await readRecord(`balances/${member.id}`);
  assert.deepEqual([status === 'failed' ? failure : status, amount], [outcome, balance]);
  assert.equal(pendingPaymentId === id, outcome === 'pending');
}

describe('money is never lost or counted twice', () => {
  beforeEach(async () => {
    await resetAgency();
    [staff, member] = await addMembers([{ role: 'staff' }, {}]);
    await addDebt(staff, member, '2097-03-15');
  });
  afterEach(() => setGatewayOutage(false));

  test('a repeated webhook credits once, oldest installment first', async () => {
    const { id } = await pay('700');
    await assertStands(id, 'pending', 1500);
    await report(id, APPROVED);
    await report(id, APPROVED);
    await assertStands(id, 'succeeded', 800);
    assert.deepEqual(
      (await readDues(member)).installments.map(({ remainder }) => remainder),
      [0, 300, 500],
    );
    assert.equal((await noticesLike(/card payment was received/)).length, 1);
  });

  test('the webhook, the app and the sweep at the same moment credit once', async () => {
    const { id } = await pay('500');
    await finishAtBank(id, APPROVED);
    await Promise.all([report(id), actAs(member, 'checkCardPayment', { id }), sweepAfter(16)]);
    await assertStands(id, 'succeeded', 1000);
  });

  test('of two payments at once, one starts', async () => {
    const results = await Promise.allSettled([pay('1500'), pay('1000')]);
    assert.deepEqual(
      results.flatMap(({ reason }) => reason?.details.reason ?? []),
      ['pending'],
    );
    assert.equal((await cardEntries()).length, 1);
  });

  test('a double tap makes one payment with one page', async () => {
    const requestId = randomUUID();
    const [first, second] = await Promise.all([pay('500', { requestId }), pay('500', { requestId })]);
    assert.match(first.url, /secure/);
    assert.deepEqual(second, first);
    assert.equal((await cardEntries()).length, 1);
  });

  test('an amount outside the limits starts nothing', async () => {
    await assert.rejects(pay('1500,01'), /more than the balance of ₺1,500.00/);
    await assert.rejects(pay('0,99'), /at least ₺1.00/);
    assert.deepEqual(await cardEntries(), []);
  });

  test('a forged webhook is turned away', async () => {
    const { id } = await pay('500');
    const { body } = await webhookFor(id, APPROVED);
    const { headers } = await webhookFor(id, { state: 'declined' });
    for (const forged of [{}, { body }, { headers, body }, openBank().signWebhook(JSON.parse(body))]) {
      assert.equal(await deliverWebhook(forged), 401);
    }
    await assertStands(id, 'pending', 1500);
  });

  test('webhooks out of order end in the success', async () => {
    const { id } = await pay('500');
    await report(id, { state: 'declined' });
    await assertStands(id, 'declined', 1500);
    for (const state of ['succeeded', 'pending', 'declined', 'succeeded']) await report(id, { state });
    await assertStands(id, 'succeeded', 1000);
  });

  test('a lost webhook is made up for after 15 minutes', async () => {
    const { id } = await pay('500');
    await finishAtBank(id, APPROVED);
    await sweepAfter(14);
    await assertStands(id, 'pending', 1500);
    await sweepAfter(15);
    await assertStands(id, 'succeeded', 1000);
  });

  test('cancelling a payment that the bank has already charged credits it', async () => {
    const { id } = await pay('500');
    await finishAtBank(id, APPROVED);
    await actAs(member, 'cancelCardPayment', { id });
    await assertStands(id, 'succeeded', 1000);
  });

  test('a success after a cancel is credited, and leaves the next payment pending', async () => {
    const { id } = await pay('500');
    await actAs(member, 'cancelCardPayment', { id });
    await assertStands(id, 'cancelled', 1500);
    const next = await pay('200');
    await report(id, APPROVED);
    await assertStands(id, 'succeeded', 1000);
    await assertStands(next.id, 'pending', 1000);
  });

  test('a wrong amount or currency credits nothing and goes to staff', async () => {
    for (const wrong of [{ kurus: 49999 }, { currency: 'USD' }]) {
      const { id } = await pay('500');
      await report(id, { ...APPROVED, ...wrong });
      await assertStands(id, 'mismatch', 1500);
    }
    const referrals = await noticesLike(/needs checking/);
    assert.deepEqual(referrals.map(({ body }) => /charged (.+) instead/.exec(body)[1]).sort(), ['500 USD', '₺499.99']);
    assert.deepEqual([referrals[0].memberId, referrals[0].aboutMemberId], [staff.id, member.id]);
  });

  test('a gateway that is down fails nothing, and the payment goes on once it is back', async () => {
    await setGatewayOutage(true);
    const { id, ...answer } = await pay('500');
    assert.deepEqual(answer, { isAnswered: false, url: null });
    assert.equal((await actAs(member, 'cancelCardPayment', { id })).isAnswered, false);
    await sweepAfter(90);
    await assertStands(id, 'pending', 1500);

    await setGatewayOutage(false);
    assert.match((await actAs(member, 'continueCardPayment', { id })).url, /secure/);
    await report(id, APPROVED);
    await assertStands(id, 'succeeded', 1000);
  });

  test('after three silent days a payment goes to staff, who are told again if it then succeeds', async () => {
    const { id } = await pay('500');
    const toldStaff = async () => (await noticesLike(/needs checking/)).map(({ body }) => body).join();
    await setGatewayOutage(true);
    await sweepAfter(71 * 60);
    await assertStands(id, 'pending', 1500);
    await sweepAfter(72 * 60);
    await assertStands(id, 'unconfirmed', 1500);
    assert.match(await toldStaff(), new RegExp(`never said how payment ${id} ended`));

    await setGatewayOutage(false);
    await report(id, APPROVED);
    await assertStands(id, 'succeeded', 1000);
    assert.match(await toldStaff(), /^The bank has confirmed it after all/);
  });

  test('a transfer recorded while a card is pending counts too, and the excess is credit', async () => {
    const { id } = await pay('1500');
    await actAs(staff, 'recordPayment', { memberId: member.id, amount: '400', method: 'transfer' });
    await assertStands(id, 'pending', 1100);
    await report(id, APPROVED);
    await assertStands(id, 'succeeded', -400);
  });

  test('a pending payment cannot be continued once less is owed, but can be cancelled', async () => {
    const { id } = await pay('1500');
    await actAs(staff, 'recordPayment', { memberId: member.id, amount: '0,01', method: 'transfer' });
    await assert.rejects(actAs(member, 'continueCardPayment', { id }), /no longer owe this much/);
    await actAs(member, 'cancelCardPayment', { id });
    await assertStands(id, 'cancelled', 1499.99);
  });

  test('the eleventh start in an hour is refused, until the hour is over', async () => {
    for (let start = 0; start < 10; start += 1) await actAs(member, 'cancelCardPayment', await pay('1'));
    await renewAllowances(new Date(Date.now() + 55 * MINUTE_MS));
    await assert.rejects(pay('1'), /10 card payments in an hour/);
    assert.equal((await cardEntries()).length, 10);
    await renewAllowances(new Date(Date.now() + 60 * MINUTE_MS));
    await assertStands((await pay('1')).id, 'pending', 1500);
  });

  test('a reversed card payment stays reversed when its webhook comes again', async () => {
    const { id } = await pay('500');
    await assert.rejects(actAs(staff, 'reverseEntry', { id }), /not credited/);
    await report(id, APPROVED);
    await actAs(staff, 'reverseEntry', { id });
    await report(id, APPROVED);
    await assertStands(id, 'succeeded', 1500);
  });

  test('a payment left open can be continued for an hour, and then makes way for another', async () => {
    const { id, url } = await pay('500');
    await sweepAfter(59);
    assert.equal((await actAs(member, 'continueCardPayment', { id })).url, url);
    await sweepAfter(60);
    await assertStands(id, 'expired', 1500);
    assert.equal((await finishAtBank(id, APPROVED)).state, 'cancelled');
    await assertStands((await pay('500')).id, 'pending', 1500);
  });

  test("another member cannot continue, check or cancel one's payment", async () => {
    const [{ id }, [other]] = await Promise.all([pay('500'), addMembers([{}])]);
    for (const verb of ['continue', 'check', 'cancel']) {
      await assert.rejects(actAs(other, `${verb}CardPayment`, { id }), /no longer exists/);
    }
    await assertStands(id, 'pending', 1500);
  });

  test('a pending deletion blocks paying, but a charge already made is credited', async () => {
    const { id } = await pay('500');
    await db.doc(`members/${member.id}`).update({ status: 'deletion_pending' });
    await assert.rejects(actAs(member, 'continueCardPayment', { id }), /deletion request/);
    await report(id, APPROVED);
    await assertStands(id, 'succeeded', 1000);
    await assert.rejects(pay('500'), /deletion request/);
  });

  test('a late webhook writes nothing during or after an erasure', async () => {
    const { id } = await pay('500');
    await actAs(member, 'cancelCardPayment', { id });
    const everything = () => Promise.all(['ledger', 'balances', 'installmentPlans', 'notifications'].map(readAll));
    const stages = [
      () => db.doc(`members/${member.id}`).update({ erasing: true }),
      () => db.doc(`balances/${member.id}`).delete(),
      () => db.doc(`members/${member.id}`).delete(),
      () => db.doc(`ledger/${id}`).delete(),
    ];
    for (const erase of stages) {
      await erase();
      const before = await everything();
      await report(id, APPROVED);
      assert.deepEqual(await everything(), before);
    }
  });

  test('with the adapter removed, nothing starts and nothing stays pending', async (context) => {
    const adapter = process.env.KULIS_CARD_ADAPTER;
    context.after(() => (process.env.KULIS_CARD_ADAPTER = adapter));
    assert.equal(await actAs(member, 'offersCardPayment'), true);
    const { id } = await pay('500');
    process.env.KULIS_CARD_ADAPTER = '';
    assert.equal(await actAs(member, 'offersCardPayment'), false);
    await assert.rejects(pay('500'), /bank transfer/);
    assert.equal((await cardEntries()).length, 1);
    await sweepAfter(60);
    await assertStands(id, 'unconfirmed', 1500);
  });

  test('the return address leads only into the app, and settles nothing', async () => {
    async function linksOn(query) {
      const page = await (await fetch(`${functionsUrl}/card/return?${new URLSearchParams(query)}`)).text();
      assert.doesNotMatch(page, /example\.com/);
      return page.match(/(?<=href=")[^"]*/g);
    }
    const { id } = await pay('500');
    const query = { reference: id, state: 'succeeded', returnUrl: 'https://example.com' };
    assert.deepEqual(await linksOn(query), [`kulis://payments/card/${id}`]);
    assert.deepEqual(await linksOn({ reference: '"><a href="https://example.com' }), ['kulis://payments']);
    await assertStands(id, 'pending', 1500);
  });
});
