import { showDay } from '../../functions/shared/days.js';
import { t } from '../../functions/shared/language.js';
import { HEADLINE_SIZES } from '../../functions/shared/measurements/catalogue.js';
import { bindSizes } from '../../functions/shared/measurements/show.js';
import { localDay } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { html } from './template';

// The class names the number of pictures: the fewer there are, the more room the sizes get.
const STYLE = `
  .pictures { display: grid; grid-auto-flow: column; grid-auto-columns: minmax(0, 1fr); gap: 8px; margin-bottom: 14px; }
  .pictures figure { position: relative; padding-top: 133.3%; border-radius: 10px; background: var(--wash); }
  .pictures img { position: absolute; top: 0; width: 100%; height: 100%; border-radius: 10px; object-fit: contain; }
  .card { --columns: 3; --air: 14px; --large: 30px; }
  .card .facts { grid-template-columns: repeat(var(--columns), minmax(0, 1fr)); gap: var(--air) 10px; }
  .card .facts + .facts { margin-top: var(--air); padding-top: var(--air); border-top: 1px solid var(--rule); }
  .card .value { font-weight: bold; }
  .card .key .value { font-size: var(--large); }
  .card .further dd { display: inline; }
  .card .about { display: flex; flex-wrap: wrap; column-gap: 28px; overflow-wrap: anywhere; }
  .card .braSize { grid-column: span 2; }
  .with-0 { --air: 22px; --large: 38px; font-size: 16px; }
  .with-1 { --columns: 2; --large: 26px; display: grid; grid-template-columns: 58% minmax(0, 1fr); gap: 22px; }
  .with-1 figure { padding: 0; background: none; }
  .with-1 .pictures img { position: static; height: auto; max-height: 660px; }
  .with-2, .with-5 { --columns: 6; --air: 9px; --large: 21px; }
  .with-2 .pictures, .with-5 .pictures { width: 90%; margin-inline: auto; }
  .with-3 .further, .with-4 .further { --columns: 6; }
  .with-5 .pictures { grid-auto-flow: row; grid-template-columns: repeat(4, minmax(0, 1fr)); }
  .with-5 figure:first-child { grid-area: span 2 / span 2; padding-top: 0; }
`;

/** "24 years old · Model, Actor". */
export const introduce = ({ age, talents }) =>
  joinFacts(age > 0 && t('print.card.age', { count: age }), talents.join(', '));

/** What a member offers beyond their sizes, described as a measurement is. */
export function listAbilities({ spokenLanguages, skills, showreelUrl }) {
  const abilities = { languages: spokenLanguages.join(', '), skills: skills.join(', '), showreel: showreelUrl };
  return Object.entries(abilities)
    .filter(([, shown]) => shown)
    .map(([field, shown]) => ({ field, label: t(`print.card.ability.${field}`), shown, beside: '' }));
}

/** How old the sizes are, and any polaroids among `pictures`. */
export function describeCardDates({ confirmedAt }, pictures = []) {
  const dayOf = (time) => showDay(localDay(time), { year: true });
  const times = pictures.map(({ takenAt }) => takenAt).filter(Boolean);
  const days = times.length > 0 && [...new Set([Math.min(...times), Math.max(...times)].map(dayOf))].join(' – ');
  return [
    confirmedAt ? t('print.card.confirmed', { day: dayOf(confirmedAt) }) : t('print.card.missing.sizes'),
    days && t('print.card.polaroids', { days }),
    t('print.card.sizeSystem'),
  ]
    .filter(Boolean)
    .join(' ');
}

function factList(className, facts) {
  const item = ({ field, label, shown, beside }) => html`
    <div class="${field}">
      <dt>${label}</dt>
      <dd class="value">${field === 'showreel' ? html`<a href="${shown}">${new URL(shown).hostname}</a>` : shown}</dd>
      <dd class="muted">${bindSizes(beside)}</dd>
    </div>
  `;
  return facts.length > 0 && html`<dl class="facts ${className}">${facts.map(item)}</dl>`;
}

/** One page for `printDocument`, from a `clientViewOf`. `pictures` maps a key to its data URI; the rest are left out. */
export function memberCardPage(view, pictures) {
  const loaded = view.pictures.filter(({ key }) => pictures[key]);
  const figures = loaded.map(({ key, label }) => html`<figure><img alt="${label}" src="${pictures[key]}" /></figure>`);
  const sizes = (areKey) => Object.values(view.sizes).filter(({ field }) => HEADLINE_SIZES.includes(field) === areKey);
  const lists = [
    factList('key', sizes(true)),
    factList('further', sizes(false)),
    factList('about', listAbilities(view)),
  ];
  return {
    heading: view.name,
    subheading: introduce(view),
    body: html`
      <div class="card with-${loaded.length}">
        <div class="pictures">${figures}</div>
        <div>${lists}</div>
      </div>
    `,
    footnote: describeCardDates(view, loaded),
    style: STYLE,
  };
}

export function memberCardText(view) {
  const lines = [...Object.values(view.sizes), ...listAbilities(view)].map(
    ({ label, shown, beside }) => `${label}: ${shown}${beside && ` (${beside})`}`,
  );
  return [joinFacts(view.name, introduce(view)), ...lines, describeCardDates(view)].join('\n');
}
