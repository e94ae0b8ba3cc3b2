import { colors } from '../../../components/theme';
import { initialsOf } from '../../../utils/words';

const escape = (text) => text.replace(/[&<>"']/g, (mark) => `&#${mark.charCodeAt(0)};`);

// Each platform fits a different number of pixels on a page, so widths are fluid and the foot of the page stays free.
const STYLE = `
  @page { size: A4; margin: 0; }
  * { box-sizing: border-box; margin: 0; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { font-family: -apple-system, Roboto, Helvetica, Arial, sans-serif; color: ${colors.canvas}; }
  header { display: flex; align-items: center; gap: 40px; padding: 48px 56px; background: ${colors.canvas};
    border-bottom: 6px solid ${colors.accent}; }
  .photo { flex: none; width: 260px; height: 260px; border: 2px solid ${colors.accent}; border-radius: 50%;
    object-fit: cover; color: ${colors.accent}; font-size: 72px; line-height: 256px; text-align: center; }
  h1 { margin-top: 12px; color: ${colors.strong}; font-size: 40px; line-height: 1.15; overflow-wrap: anywhere; }
  h1.long { font-size: 26px; }
  .agency, dt { font-size: 12px; font-weight: bold; letter-spacing: 0.14em; }
  .agency { color: ${colors.accent}; font-size: 16px; }
  dt { color: ${colors.tint}; text-transform: uppercase; }
  dl { display: grid; column-gap: 24px; margin: 0 56px; }
  dl div { padding: 24px 0; }
  dd { margin-top: 5px; color: ${colors.raised}; font-size: 14px; }
  .value { color: ${colors.canvas}; font-size: 19px; font-weight: bold; overflow-wrap: anywhere; }
  .headline { grid-template-columns: repeat(3, minmax(0, 1fr)); margin-top: 24px; margin-bottom: 14px; }
  .headline div { border-bottom: 1px solid ${colors.accent}; }
  .headline .value { font-size: 36px; }
  .further { grid-template-columns: repeat(4, minmax(0, 1fr)); }
  .further div { padding: 13px 0; }
  footer { margin: 20px 56px 0; color: ${colors.raised}; font-size: 12px; }
`;

function list(className, sizes) {
  const items = sizes.map(
    ({ label, shown, beside }) =>
      `<div><dt>${escape(label)}</dt><dd class="value">${escape(shown)}</dd><dd>${escape(beside)}</dd></div>`,
  );
  return `<dl class="${className}">${items.join('')}</dl>`;
}

/** The card as one A4 page. `photo` is a data URI, or null for initials. */
export function sizeCardHtml({ title, name, agency, headline, further, footnote }, photo) {
  const portrait = photo
    ? `<img class="photo" alt="" src="${escape(photo)}">`
    : `<div class="photo">${escape(initialsOf(name))}</div>`;
  return `<!doctype html>
    <html lang="en">
      <head><meta charset="utf-8"><title>${escape(title)}</title><style>${STYLE}</style></head>
      <body>
        <header>
          ${portrait}
          <div><p class="agency">${escape(agency)}</p><h1 class="${name.length > 36 ? 'long' : ''}">${escape(name)}</h1></div>
        </header>
        ${list('headline', headline)}
        ${list('further', further)}
        <footer>${escape(footnote)}</footer>
      </body>
    </html>`;
}
