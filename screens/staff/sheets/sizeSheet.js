import { html } from '../../../components/print/template';
import { t } from '../../../functions/shared/language.js';
import { bindSizes } from '../../../functions/shared/measurements/show.js';
import { measurementLabel } from '../../../functions/shared/measurements/wearer.js';
import { localDay, showDay } from '../../../utils/dates';
import { initialsOf, joinFacts } from '../../../utils/words';
import { showWeekday } from '../../shoots/wording';
import { describeCast, printMarks, sheetDocument } from './sheetParts';

/** In the order in which the trade says them. */
const COLUMNS = ['heightCm', 'chestCm', 'waistCm', 'hipsCm', 'size', 'shoeSize'];

const STYLE = `
  table { table-layout: fixed; }
  tbody { break-inside: avoid; page-break-inside: avoid; border-bottom: 1px solid var(--rule); }
  td { border: 0; padding-bottom: 0; }
  td[rowspan] { padding-bottom: 6px; }
  .mark { display: inline-block; white-space: normal; }
  .portrait { width: 52px; }
  .portrait > * { display: block; width: 42px; height: 56px; border-radius: 4px; object-fit: cover;
    background: var(--wash); color: var(--bronze); line-height: 56px; text-align: center; }
  .person { width: 22%; }
  .size, .shoeSize { width: 14%; }
  .further { height: 100%; padding: 2px 0 6px; }
`;

function markOfAge({ isFresh, confirmedAt }) {
  if (isFresh) return [];
  if (!confirmedAt) return [t('sheets.unconfirmed')];
  return [t('sheets.staleSince', { day: showDay(localDay(confirmedAt), { year: true }) })];
}

const listDressed = (sheet) =>
  describeCast(sheet).map((person) => ({
    ...person,
    pictures: person.pictures.slice(0, 1),
    marks: [...person.marks, ...markOfAge(person)],
    further: Object.values(person.sizes)
      .filter(({ field }) => !COLUMNS.includes(field))
      .map(({ label, shown }) => `${label}: ${shown}`)
      .join(' · '),
  }));

function asText(sheet) {
  const { shoot } = sheet;
  const people = listDressed(sheet).map(({ name, marks, phone, keySizes, further }) =>
    [joinFacts(name, ...marks, phone), keySizes, further].filter(Boolean).join('\n'),
  );
  const heading = joinFacts(t('sheets.title.sizes'), shoot.projectTitle, showWeekday(shoot.date));
  return [heading, ...people, people.length > 0 ? t('print.card.sizeSystem') : t('sheets.nobody')].join('\n\n');
}

function printPerson({ name, marks, phone, sizes, further, pictures: [first] }, pictures) {
  const picture = pictures[first?.key];
  const cell = ({ shown, beside } = { shown: '–', beside: '' }) =>
    html`<td>
      <b>${shown}</b>
      <p class="muted">${bindSizes(beside)}</p>
    </td>`;
  return html`<tbody>
    <tr>
      <td class="portrait" rowspan="2">
        ${picture ? html`<img alt="" src="${picture}" />` : html`<p>${initialsOf(name)}</p>`}
      </td>
      <td rowspan="2">
        <b>${name}</b>
        <p>${phone}</p>
        <p>${printMarks(marks)}</p>
      </td>
      ${COLUMNS.map((field) => cell(sizes[field]))}
    </tr>
    <tr>
      <td class="further muted" colspan="${COLUMNS.length}">${further}</td>
    </tr>
  </tbody>`;
}

function asDocument(sheet, pictures) {
  const body = html`<table>
    <thead>
      <tr>
        <th class="portrait"></th>
        <th class="person">${t('sheets.name')}</th>
        ${COLUMNS.map((field) => html`<th class="${field}">${measurementLabel(field, null, { short: true })}</th>`)}
      </tr>
    </thead>
    ${listDressed(sheet).map((person) => printPerson(person, pictures))}
  </table>`;
  return sheetDocument(sheet, { name: t('sheets.title.sizes'), body, note: t('print.card.sizeSystem'), style: STYLE });
}

/** The stylist's sheet. Each takes `{ shoot, members, withPhones, now }`; `listPictured` says whose pictures it needs. */
export const sizeSheet = { asText, asDocument, listPictured: listDressed };
