import { requireSetting } from '../core/settings.js';
import { speaking } from '../core/speaking.js';
import { recordId } from '../shared/fields.js';
import { AGENCY_LANGUAGE, currentLanguage, LANGUAGE_CODES, t } from '../shared/language.js';

const functionsUrl = () =>
  process.env.KULIS_FUNCTIONS_URL ||
  `https://${requireSetting('KULIS_REGION')}-${requireSetting('GCLOUD_PROJECT')}.cloudfunctions.net`;

const queryOf = (params) =>
  new URLSearchParams(Object.entries(params).filter(([, value]) => recordId.safeParse(value).success));

/** An https address that opens a screen of the app, since mail clients do not follow kulis://. */
export const linkTo = ({ screen, id }, memberId) => `${functionsUrl()}/open?${queryOf({ to: screen, id, memberId })}`;

/** The `open` function. It leads to the app and nowhere else, and reads nothing. */
export function sendToApp(request, response) {
  const { to, id, memberId } = request.query;
  const link = `${process.env.KULIS_APP_URL || 'kulis://'}open?${queryOf({ to, id, memberId })}`;
  speaking(request.acceptsLanguages(...LANGUAGE_CODES) || AGENCY_LANGUAGE, () =>
    // A phone follows the link by itself, or by a tap if its browser insists on one.
    response.send(`<!doctype html>
<html lang="${currentLanguage()}">
<meta name="viewport" content="width=device-width, initial-scale=1">
<title>Kulis</title>
<body style="padding: 35vh 20px 0; background: #000; color: #ccc; font: 16px system-ui; text-align: center">
<a href="${link.replaceAll('&', '&amp;')}" style="display: inline-block; padding: 15px 30px; border-radius: 10px; background: #d8a353; color: #000; font-weight: bold; text-decoration: none">${t('mail.openApp')}</a>
<p>${t('mail.openOnPhone')}</p>
<script>location.replace(document.links[0].href);</script>
</html>`),
  );
}
