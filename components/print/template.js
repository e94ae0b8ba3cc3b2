import { currentLanguage, t } from '../../functions/shared/language.js';
import { showPhone } from '../../functions/shared/phone.js';
import { colors } from '../theme';

class Markup {
  constructor(text) {
    this.text = text;
  }
}

function render(value) {
  if (value instanceof Markup) return value.text;
  if (Array.isArray(value)) return value.map(render).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);
}

/** A template tag that escapes every value, so that what people typed stays text. Only other `html` stays markup. */
export const html = (strings, ...values) =>
  new Markup(strings.map((part, place) => part + render(values[place])).join(''));

// Each platform fits a different number of pixels on a page, so widths are fluid and nothing is pinned to its foot.
const STYLE = `
  @page { size: A4; margin: 10mm; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  :root { --ink: ${colors.canvas}; --muted: #595959; --rule: #dedad3; --wash: #f6f1e8; --gold: ${colors.accent};
    --bronze: #7a5216; }
  body { font: 13px/1.35 -apple-system, Roboto, Helvetica, Arial, sans-serif; color: var(--ink);
    overflow-wrap: break-word; }
  article + article { break-before: page; page-break-before: always; }
  header { margin-bottom: 14px; padding: 16px 22px; border-radius: 10px; background: var(--ink); color: ${colors.body};
    font-size: 14px; }
  header b { color: var(--gold); font-size: 13px; letter-spacing: 0.06em; }
  h1 { margin: 2px 0; color: ${colors.strong}; font-size: 30px; line-height: 1.15; }
  h1.long { font-size: 20px; }
  h2 { margin: 18px 0 6px; font-size: 15px; break-after: avoid; }
  dt, th { color: var(--bronze); font-size: 11px; font-weight: bold; text-align: left; }
  a { color: inherit; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 6px 8px 6px 0; border-bottom: 1px solid var(--rule); vertical-align: top; }
  th { border-color: var(--gold); vertical-align: bottom; }
  tr, footer, .together, .facts > div { break-inside: avoid; page-break-inside: avoid; }
  .facts { display: grid; grid-template-columns: repeat(3, minmax(0, 1fr)); gap: 10px 14px; }
  .muted { color: var(--muted); font-size: 11px; font-weight: normal; }
  .mark { padding: 1px 6px; border-radius: 8px; background: var(--wash); color: var(--bronze); font-size: 10px;
    font-weight: bold; white-space: nowrap; }
  .lines { white-space: pre-line; }
  footer { margin-top: 14px; }
  address { display: flex; flex-wrap: wrap; gap: 2px 18px; margin-top: 8px; padding: 10px 14px; border-radius: 10px;
    background: var(--wash); font-size: 12px; font-style: normal; }
`;

/** The ways to reach the agency, as `[{ text, url }]`. */
export function listAgencyContacts({ contact }) {
  const { phone, whatsapp, email } = contact ?? {};
  const chat = whatsapp === phone ? 'print.phoneAndWhatsapp' : 'print.whatsapp';
  return [
    phone && phone !== whatsapp && { text: t('print.phone', { number: showPhone(phone) }), url: `tel:${phone}` },
    whatsapp && { text: t(chat, { number: showPhone(whatsapp) }), url: `https://wa.me/${whatsapp.slice(1)}` },
    email && { text: email, url: `mailto:${encodeURI(email)}` },
  ].filter(Boolean);
}

const sheet = (agency, { heading, subheading, body, footnote }) => html`
  <article>
    <header>
      <b>${agency.name}</b>
      <h1 class="${heading.length > 36 && 'long'}">${heading}</h1>
      <p>${subheading}</p>
    </header>
    ${body}
    <footer>
      <p class="muted">${footnote}</p>
      <address>
        <b>${agency.name}</b>
        ${listAgencyContacts(agency).map(({ text, url }) => html`<a href="${url}">${text}</a>`)}
      </address>
    </footer>
  </article>
`;

/** A whole A4 document. Each of `pages` starts a new sheet and may run over. It, or a page, may add a `style`. */
export function printDocument({ title, pages, style }, agency) {
  const rules = new Set([STYLE, style, ...pages.map((page) => page.style)]);
  const styles = new Markup(`<style>${[...rules].join('')}</style>`);
  return html`<!doctype html>
    <html lang="${currentLanguage()}">
      <head>
        <meta charset="utf-8" />
        <title>${title}</title>
        ${styles}
      </head>
      <body>
        ${pages.map((page) => sheet(agency, page))}
      </body>
    </html>`.text;
}
