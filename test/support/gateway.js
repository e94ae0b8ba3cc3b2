import { functionsUrl, urlOf } from './stack.js';

async function control(name, reference, body) {
  const url = `${urlOf('gateway')}/control/${name}?reference=${reference}`;
  return (await fetch(url, { method: 'POST', body: JSON.stringify(body) })).json();
}

/** Ends a payment at the fake gateway, which sends no webhook for it. `ending` is part of a report. */
export const finishAtBank = (reference, ending) => control('finish', reference, ending);

/** A genuine webhook about a payment, as `{ headers, body }`, with any `changes` to its report. */
export const webhookFor = (reference, changes = {}) => control('webhook', reference, changes);

export const setGatewayOutage = (isDown) => control('outage', '', isDown);

/** Gives the status that our server answers with. */
export async function deliverWebhook(webhook) {
  const response = await fetch(`${functionsUrl}/card/webhook`, { method: 'POST', ...webhook });
  await response.text();
  return response.status;
}
