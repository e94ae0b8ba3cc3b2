import { requestId } from '../shared/fields.js';
import { AGENCY_LANGUAGE, inLanguage, LANGUAGE_CODES, saying } from '../shared/language.js';
import { PAYMENTS_LINK } from '../shared/payments.js';
import { hasGateway, requireGateway } from './gateway.js';
import { settlePayment } from './settlePayment.js';

const isReference = (value) => requestId.safeParse(value).success;

/** An error here answers 500, and the gateway sends the webhook again. */
async function receiveWebhook({ headers, rawBody = Buffer.alloc(0) }, response) {
  const report = await (await requireGateway()).verifyWebhook({ headers, rawBody });
  if (!report) return response.sendStatus(401);
  if (isReference(report.reference)) await settlePayment(report, new Date());
  return response.sendStatus(200);
}

/** Leads back to the app and nowhere else. Coming here proves nothing, so it changes nothing. */
function sendBackToApp(request, response) {
  const { reference } = request.query;
  const language = request.acceptsLanguages(LANGUAGE_CODES) || AGENCY_LANGUAGE;
  const label = inLanguage(language, saying('payments.card.backToApp'));
  const link = isReference(reference) ? `${PAYMENTS_LINK}/card/${reference}` : PAYMENTS_LINK;
  // The web build's popup can close itself. A phone follows the link, by a tap if its browser insists on one.
  response.send(`<!doctype html>
<html lang="${language}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta name="color-scheme" content="dark">
<title>Kulis</title>
<a href="${link}" style="display: block; padding: 40vh 0; color: inherit; font: bold 22px system-ui; text-align: center">${label}</a>
<script>window.close(); if (!window.closed) location.replace(document.links[0].href);</script>
</html>`);
}

/** The two addresses to give the gateway: card/webhook, and card/return?reference=… for the member's browser. */
export function answerGateway(request, response) {
  if (request.path === '/return') return sendBackToApp(request, response);
  if (request.path === '/webhook' && request.method === 'POST' && hasGateway())
    return receiveWebhook(request, response);
  return response.sendStatus(404);
}
