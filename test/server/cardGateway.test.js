// The contract that every card adapter must keep. To try another, replace `bank` with its sandbox's controls.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { requireGateway } from '../../functions/payments/gateway.js';
import * as bank from '../support/gateway.js';

const gateway = await requireGateway();
let order;
const stateAfter = async (method) => (await gateway[method](order)).state;

describe('the card gateway contract', () => {
  beforeEach(() => {
    order = { reference: randomUUID(), kurus: 50010, currency: 'TRY' };
  });

  test('starting twice opens one payment, with a page to visit', async () => {
    const first = await gateway.start(order);
    assert.equal(first.state, 'pending');
    assert.equal((await gateway.start(order)).providerRef, first.providerRef);
    assert.equal((await fetch(first.url)).status, 200);
  });

  test('a charge is reported with its amount, and cancelling does not undo it', async () => {
    const { providerRef } = await gateway.start(order);
    await bank.finishAtBank(order.reference, { state: 'succeeded' });
    assert.equal(await stateAfter('cancel'), 'succeeded');
    assert.deepEqual(await gateway.status(order), { ...order, state: 'succeeded', providerRef });
  });

  test('a cancelled payment can no longer be charged', async () => {
    await gateway.start(order);
    assert.equal(await stateAfter('cancel'), 'cancelled');
    await bank.finishAtBank(order.reference, { state: 'succeeded' });
    assert.equal(await stateAfter('status'), 'cancelled');
  });

  test('a payment that it never heard of is pending until it is cancelled', async () => {
    assert.equal(await stateAfter('status'), 'pending');
    assert.equal(await stateAfter('cancel'), 'cancelled');
  });

  test('only its own, unaltered webhook gives a report', async () => {
    await gateway.start(order);
    await bank.finishAtBank(order.reference, { state: 'declined' });
    const { headers, body } = await bank.webhookFor(order.reference);
    const verify = (sent, text) => gateway.verifyWebhook({ headers: sent, rawBody: Buffer.from(text) });
    assert.deepEqual(await verify(headers, body), await gateway.status(order));
    assert.equal(await verify(headers, body.replace('declined', 'succeeded')), null);
    assert.equal(await verify({}, body), null);
  });

  test('with no answer a call throws, and reports no failure', async (context) => {
    const methods = ['start', 'status', 'cancel'];
    for (const method of methods) await assert.rejects(gateway[method]({ ...order, signal: AbortSignal.abort() }));
    context.after(() => bank.setGatewayOutage(false));
    await bank.setGatewayOutage(true);
    for (const method of methods) await assert.rejects(gateway[method](order));
  });
});
