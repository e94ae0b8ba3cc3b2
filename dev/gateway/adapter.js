// The card gateway interface of functions/payments/gateway.js, for the fake in server.js.
import { verify } from 'node:crypto';
import { LOOPBACK } from '../../test/emulators/environment.js';
import { portsFrom } from '../../test/emulators/ports.js';

async function call(method, path, { signal, body } = {}) {
  const url = `http://${LOOPBACK}:${portsFrom(process.env.KULIS_PORT).gateway}/api/${path}`;
  const response = await fetch(url, { method, signal, body: JSON.stringify(body) });
  if (!response.ok) throw new Error(`The gateway answered ${response.status}.`);
  return response.json();
}

export default {
  start: ({ reference, kurus, currency, signal }) =>
    call('PUT', `payment?reference=${reference}`, { signal, body: { kurus, currency } }),
  status: ({ reference, signal }) => call('GET', `payment?reference=${reference}`, { signal }),
  cancel: ({ reference, signal }) => call('DELETE', `payment?reference=${reference}`, { signal }),

  async verifyWebhook({ headers, rawBody }) {
    const signature = Buffer.from(headers['x-signature'] ?? '', 'base64');
    return verify(null, rawBody, await call('GET', 'public-key'), signature) ? JSON.parse(rawBody) : null;
  },
};
