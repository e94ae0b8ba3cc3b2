import { html } from '../../../components/print/template';
import { t } from '../../../functions/shared/language.js';
import { callInstantOf, callOf, endOf } from '../../../functions/shared/shoots/schedule.js';
import { describeTimeline, nameDayShift, showContact } from '../../../functions/shared/shoots/timeline.js';
import { showZone } from '../../../functions/shared/timeZones.js';
import { joinFacts } from '../../../utils/words';
import { callSheetText } from '../../shoots/callSheetText';
import { showEmbargo } from '../../shoots/wording';
import { describeCast, printMarks, sheetDocument } from './sheetParts';

const STYLE = `
  .facts dd { font-size: 14px; }
  .facts .lead dd { font-size: 20px; font-weight: bold; line-height: 1.2; }
  .clock { width: 64px; font-weight: bold; }
  .call td { color: var(--bronze); font-weight: bold; }
  .number { width: 28px; vertical-align: middle; }
`;

const nameField = (field) => t(`shoots.field.${field}`);
const showClock = ({ time, dayShift }) => (time ? joinFacts(time, nameDayShift(dayShift)) : t('shoots.toBeConfirmed'));

/** In the order in which they are called. */
function listCalled(sheet) {
  const { shoot } = sheet;
  return describeCast(sheet)
    .map((person) => ({ ...person, call: callOf(shoot, person.id) }))
    .sort((a, b) => callInstantOf(shoot, a.id) - callInstantOf(shoot, b.id));
}

const nameCast = (cast) => joinFacts(nameField('memberIds'), t('common.people', { count: cast.length }));

function asText(sheet) {
  const cast = listCalled(sheet);
  const lines = cast.map(({ name, call, marks, phone }) =>
    joinFacts(call.time && showClock(call), name, ...marks, phone),
  );
  const closing = [cast.length > 0 && [nameCast(cast), ...lines].join('\n'), showEmbargo(sheet.shoot, sheet.now)];
  return callSheetText(sheet.shoot, null, closing.filter(Boolean).join('\n\n'));
}

function printFacts({ shoot, client }) {
  const fact = (label, value, isLead) =>
    Boolean(value) &&
    html`<div class="${isLead && 'lead'}">
      <dt>${label}</dt>
      <dd>${value}</dd>
    </div>`;
  return html`<dl class="facts">
    ${[
      fact(t('callSheet.generalCall'), showClock(callOf(shoot)), true),
      fact(t('callSheet.end'), shoot.endTime && showClock(endOf(shoot)), true),
      fact(nameField('location'), shoot.location || t('shoots.toBeConfirmed'), true),
      fact(t('projects.field.client'), client),
      fact(nameField('contactName'), showContact(shoot)),
    ]}
  </dl>`;
}

function printSchedule(shoot) {
  const line = ({ time, label, otherDay, isCall }) =>
    html`<tr class="${isCall && 'call'}">
      <td class="clock">${time}</td>
      <td>${joinFacts(label, otherDay)}</td>
    </tr>`;
  return html`<h2>${nameField('schedule')}</h2>
    <table>
      ${describeTimeline(shoot, null, t('callSheet.generalCall')).map(line)}
    </table>`;
}

function printCast(cast, withPhones) {
  const row = ({ name, call, marks, phone }, place) =>
    html`<tr>
      <td class="number muted">${place + 1}</td>
      <td><b>${name}</b>${printMarks(marks)}</td>
      <td>${showClock(call)}</td>
      ${withPhones && html`<td>${phone}</td>`}
    </tr>`;
  const headings = ['', t('sheets.name'), nameField('callTime'), ...(withPhones ? [t('sheets.phone')] : [])];
  return html`<h2>${nameCast(cast)}</h2>
    <table>
      <thead>
        <tr>
          ${headings.map((heading) => html`<th>${heading}</th>`)}
        </tr>
      </thead>
      <tbody>
        ${cast.map(row)}
      </tbody>
    </table>`;
}

const printNote = (heading, note) =>
  Boolean(note) &&
  html`<h2>${heading}</h2>
    <p class="lines">${note}</p>`;

function asDocument(sheet) {
  const { shoot, withPhones, now } = sheet;
  const cast = listCalled(sheet);
  // The cast comes last, so that all the rest is on the first page however long it is.
  const body = [
    printFacts(sheet),
    printNote(nameField('directions'), shoot.directions),
    shoot.schedule.length > 0 && printSchedule(shoot),
    ...['prepNotes', 'costumeNotes'].map((field) => printNote(nameField(field), shoot[field])),
    printNote(t('callSheet.photos.title'), showEmbargo(shoot, now)),
    cast.length > 0 && printCast(cast, withPhones),
  ];
  const note = t('callSheet.allTimes', { zone: showZone(shoot.timeZone) });
  return sheetDocument(sheet, { name: t('sheets.title.call'), body, note, style: STYLE });
}

/** Each takes `{ shoot, client, members, withPhones, now }`. */
export const callSheet = { asText, asDocument };
