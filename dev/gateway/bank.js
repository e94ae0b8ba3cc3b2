import { generateKeyPairSync, randomUUID, sign } from 'node:crypto';

/** The fake gateway's records and its signing key. Both last for one run. */
export function openBank() {
  const { publicKey, privateKey } = generateKeyPairSync('ed25519');
  const payments = new Map();

  function open(reference, { kurus, currency } = {}) {
    if (!payments.has(reference)) {
      payments.set(reference, {
        reference,
        state: 'pending',
        kurus,
        currency,
        providerRef: `TEST-${randomUUID().slice(0, 8)}`,
      });
    }
    return payments.get(reference);
  }

  return {
    publicKey: publicKey.export({ type: 'spki', format: 'pem' }),
    open,
    find: (reference) => payments.get(reference) ?? { reference, state: 'pending' },
    finish(reference, ending) {
      const payment = open(reference);
      return payment.state === 'pending' ? Object.assign(payment, ending) : payment;
    },
    signWebhook(report) {
      const body = JSON.stringify(report);
      const signature = sign(null, Buffer.from(body), privateKey).toString('base64');
      return { headers: { 'content-type': 'application/json', 'x-signature': signature }, body };
    },
  };
}
