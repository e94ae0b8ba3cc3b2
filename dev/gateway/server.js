import { once } from 'node:events';
import http from 'node:http';
import { networkInterfaces } from 'node:os';
import { text } from 'node:stream/consumers';
import { LOOPBACK, PROJECT_ID } from '../../test/emulators/environment.js';
import { openBank } from './bank.js';
import { drawSecurePage } from './page.js';

const json = (value) => ({ headers: { 'content-type': 'application/json' }, body: JSON.stringify(value) });
const html = (body) => ({ headers: { 'content-type': 'text/html; charset=utf-8' }, body });

function findLanAddress() {
  const addresses = Object.values(networkInterfaces()).flat();
  return addresses.find(({ family, internal }) => family === 'IPv4' && !internal)?.address ?? LOOPBACK;
}

/** A card gateway with an API, a 3D Secure page and signed webhooks. Under /control, tests make it misbehave. */
export async function startFakeGateway({ ports, host = LOOPBACK }) {
  const bank = openBank();
  const browserHost = host === LOOPBACK ? host : findLanAddress();
  const merchantAt = (address) => `http://${address}:${ports.functions}/${PROJECT_ID}/${process.env.KULIS_REGION}/card`;
  const pageOf = (reference) => `http://${browserHost}:${ports.gateway}/secure?reference=${reference}`;
  let isDown = false;

  async function answerPage(reference, form) {
    const report = bank.finish(reference, { state: new URLSearchParams(form).get('state') });
    await fetch(`${merchantAt(LOOPBACK)}/webhook`, { method: 'POST', ...bank.signWebhook(report) });
    const location = `${merchantAt(browserHost)}/return?${new URLSearchParams({ reference })}`;
    return { status: 303, headers: { location } };
  }

  const routes = {
    'PUT /api/payment': (reference, body) =>
      json({ ...bank.open(reference, JSON.parse(body)), url: pageOf(reference) }),
    'GET /api/payment': (reference) => json(bank.find(reference)),
    'DELETE /api/payment': (reference) => json(bank.finish(reference, { state: 'cancelled' })),
    'GET /api/public-key': () => json(bank.publicKey),
    'GET /secure': (reference) => html(drawSecurePage(bank.find(reference))),
    'POST /secure': answerPage,
    'POST /control/finish': (reference, body) => json(bank.finish(reference, JSON.parse(body))),
    'POST /control/webhook': (reference, body) =>
      json(bank.signWebhook({ ...bank.find(reference), ...JSON.parse(body) })),
    'POST /control/outage': (_, body) => json((isDown = JSON.parse(body))),
  };

  async function answer(request) {
    const { pathname, searchParams } = new URL(request.url, `http://${LOOPBACK}`);
    const route = routes[`${request.method} ${pathname}`];
    if (!route) return { status: 404 };
    if (isDown && !pathname.startsWith('/control/')) return { status: 503 };
    return route(searchParams.get('reference'), await text(request));
  }

  const server = http.createServer(async (request, response) => {
    const { status = 200, headers, body } = await answer(request).catch(() => ({ status: 500 }));
    response.writeHead(status, { ...headers, connection: 'close' }).end(body);
  });
  await once(server.listen(ports.gateway, host), 'listening');
  return { stop: () => server.close() };
}
