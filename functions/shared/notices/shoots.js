import { showDay } from '../days.js';
import { showList, t } from '../language.js';
import { describeTermChange, SHOOT_KINDS } from '../shoots/terms.js';
import { showLine } from '../shoots/timeline.js';
import { showZone } from '../timeZones.js';

/** One day, several told together, or the day that was agreed beside the one that it had moved to. */
function showDays({ day, oldDay, lastDay, count }) {
  if (count) return t('shoots.when.days', { day: showDay(day), lastDay: showDay(lastDay), total: count });
  return oldDay ? t('shoots.when.movedDay', { oldDay: showDay(oldDay), day: showDay(day) }) : showDay(day);
}

/** `timeZone` is given only where it is not the agency's, or has just changed. */
const showTime = ({ time, timeZone }) => (timeZone ? `${time} ${showZone(timeZone)}` : time);

export function showCall(facts) {
  if (facts.count) return showDays(facts);
  const day = showDay(facts.day);
  return facts.time ? t('shoots.when.call', { day, time: showTime(facts) }) : t('shoots.when.noCall', { day });
}

const titled = (type) => (facts) =>
  t(`shoots.notice.${type}`, {
    noun: t(`shoots.noun.${Object.hasOwn(SHOOT_KINDS, facts.kind) ? facts.kind : 'other'}`),
    days: showDays(facts),
    call: showCall(facts),
    time: showTime(facts),
    oldDay: facts.oldDay && showDay(facts.oldDay),
  });

function describeChange(change) {
  const words = describeTermChange(change);
  return words.from ? t('shoots.detail.changed', words) : `${words.label}: ${words.to}`;
}

const nameFields = (fields) => showList(fields.map((field) => t(`shoots.field.${field}`)));

const body = ({ projectTitle, count, changes = [], pickup, fields = [], reason, minutes }) =>
  [
    projectTitle,
    ...changes.map(describeChange),
    pickup && !count && changes.every(({ field }) => field !== 'schedule') && showLine(pickup),
    fields.length > 0 && t('callSheet.updatedParts', { parts: nameFields(fields) }),
    reason && `“${reason}”`,
    minutes && t('shoots.detail.late', { minutes }),
  ]
    .filter(Boolean)
    .join(' · ');

const rowsOf = (types, mail) =>
  Object.fromEntries(
    types.map((type) => [type, { kind: 'event', screen: 'Shoot', title: titled(type), body, ...mail }]),
  );

const CALL_NEWS = [
  'shootBooked',
  'shootOptioned',
  'shootConfirmed',
  'shootBackOnOption',
  'shootCancelled',
  'shootBackOn',
  'optionReleased',
  'bookingRemoved',
  'shootMoved',
  'callMoved',
  'callUnset',
  'shootPlaceChanged',
  'shootScheduleChanged',
  'answerWanted',
];

export default {
  ...rowsOf(CALL_NEWS, { mailTopic: 'call', letter: 'jobNews' }),
  ...rowsOf(['callSheetUpdated', 'eveOfShoot', 'eveOfOption'], { mailTopic: 'sheet' }),
  ...rowsOf(['photosAdded'], { mailTopic: 'photos' }),
  ...rowsOf(['bookingDeclined', 'comingAfterAll', 'runningLate', 'onTimeAfterAll'], { mailTopic: 'answer' }),
};
