import { introduce, memberCardPage } from '../../../components/print/memberCard';
import { html } from '../../../components/print/template';
import { t } from '../../../functions/shared/language.js';
import { bindSizes } from '../../../functions/shared/measurements/show.js';
import { initialsOf, joinFacts } from '../../../utils/words';

const FACES_A_PAGE = 12;

const STYLE = `
  .faces { display: grid; grid-template-columns: repeat(4, minmax(0, 1fr)); gap: 12px 10px; }
  .faces.few { grid-template-columns: repeat(3, minmax(0, 1fr)); }
  .faces figure { position: relative; padding-top: 112%; margin-bottom: 4px; border-radius: 10px; overflow: hidden;
    background: var(--wash); }
  .faces.few figure { padding-top: 133.3%; }
  .faces img, .faces span { position: absolute; top: 0; width: 100%; height: 100%; object-fit: cover; object-position: 50% 30%; }
  .faces span { display: grid; place-content: center; color: var(--bronze); font-size: 32px; }
`;

function face({ number, name, keySizes, pictures: own }, pictures) {
  const picture = own.map(({ key }) => pictures[key]).find(Boolean);
  return html`
    <div class="together">
      <figure>${picture ? html`<img alt="" src="${picture}" />` : html`<span>${initialsOf(name)}</span>`}</figure>
      <b>${number}. ${name}</b>
      <p class="muted">${bindSizes(keySizes)}</p>
    </div>
  `;
}

/** Everyone's face first, then a card each. They are numbered, so that the client can answer "2, 5 and 7". */
export function shortlistPaper(heading, views, pictures) {
  const people = views.map((view, place) => ({ ...view, number: place + 1 }));
  const overview = Array.from({ length: Math.ceil(people.length / FACES_A_PAGE) }, (_, page) => {
    const faces = people.slice(page * FACES_A_PAGE, (page + 1) * FACES_A_PAGE).map((view) => face(view, pictures));
    return {
      heading,
      subheading: t('common.people', { count: people.length }),
      body: html`<div class="faces ${people.length <= FACES_A_PAGE / 2 && 'few'}">${faces}</div>`,
    };
  });
  const cards = people.map((view) => ({ ...memberCardPage(view, pictures), heading: `${view.number}. ${view.name}` }));
  const pages = people.length === 1 ? [memberCardPage(views[0], pictures)] : [...overview, ...cards];
  return { title: heading, style: STYLE, pages };
}

/** A few lines a person, short enough for a chat. */
export function shortlistText(heading, views) {
  const entries = views.map((view, place) => {
    const colors = [view.sizes.hairColor, view.sizes.eyeColor].map((fact) => fact && `${fact.label}: ${fact.shown}`);
    const lines = [joinFacts(`${place + 1}. ${view.name}`, introduce(view)), view.keySizes, joinFacts(...colors)];
    return [...lines, view.showreelUrl].filter(Boolean).join('\n');
  });
  return [heading, ...entries].join('\n\n');
}
