import { readClock } from '../clock.js';
import { readDay, shiftDay } from '../days.js';
import { t } from '../language.js';
import { placeEnd, shiftOfOwnCall, timelineOf } from './schedule.js';
import { isCalledOff, statusOf } from './terms.js';

/** A draft is a shoot as its editor holds it: text, and lists of text. */
export const EMPTY_SHOOT_DRAFT = {
  projectId: '',
  newTitle: '',
  newClient: '',
  kind: 'shoot',
  status: 'confirmed',
  joinAs: '',
  date: '',
  moreDays: [],
  callTime: '',
  endTime: '',
  timeZone: '',
  location: '',
  directions: '',
  contactName: '',
  contactPhone: '',
  memberIds: [],
  ownCalls: [],
  schedule: [],
  prepNotes: '',
  costumeNotes: '',
  photoLinks: [],
  photoCredit: '',
  embargoDate: '',
};

export function draftOfShoot(shoot) {
  const draft = Object.fromEntries(
    Object.entries(EMPTY_SHOOT_DRAFT).map(([field, empty]) => [field, shoot[field] ?? empty]),
  );
  return { ...draft, ownCalls: draft.ownCalls.map(({ memberId, time }) => ({ memberId, time })) };
}

export function draftOfNextDay(shoot) {
  const status = isCalledOff(shoot) ? 'option' : shoot.status;
  return { ...draftOfShoot(shoot), status, date: shiftDay(shoot.date, 1), photoLinks: [] };
}

/** On the eve, for those who are confirmed, or for everyone while nobody is. */
export function draftOfFitting(shoot) {
  const { projectId, status, timeZone, memberIds } = draftOfNextDay(shoot);
  const cast = status === 'confirmed' ? memberIds.filter((id) => statusOf(shoot, id) === status) : memberIds;
  const fitting = { kind: 'fitting', date: shiftDay(shoot.date, -1), memberIds: cast };
  return { ...EMPTY_SHOOT_DRAFT, projectId, status, timeZone, ...fitting };
}

/** The first day that a save makes has the request's own id. */
export const idOfFurtherDay = (requestId, date) => `${requestId}-${date}`;

export function draftOfProject({ title, client, role, startDate, endDate, listedIds }) {
  return { title, client, role, startDate, endDate: endDate ?? '', memberIds: listedIds };
}

/** What each row of a draft's lists is about, for `mergeDrafts`. */
export const ROW_SUBJECTS = {
  memberIds: (id) => id,
  ownCalls: ({ memberId }) => memberId,
  photoLinks: ({ url }) => url,
};

const timeIn = (text) => readClock(text).value ?? null;
const readRows = (rows) =>
  rows.map((row, place) => ({ ...row, place, time: timeIn(row.time) })).filter(({ time }) => time);

/** A half-typed draft with its times read. A row with no time yet is left out, and the others know their `place`. */
export function readDraftTimes(draft) {
  const callTime = timeIn(draft.callTime);
  const [ownCalls, schedule] = [draft.ownCalls, draft.schedule].map(readRows);
  return { ...draft, callTime, endTime: callTime && timeIn(draft.endTime), ownCalls, schedule };
}

export const datesOfDraft = ({ date, moreDays }) =>
  [...new Set([date, ...moreDays.map((day) => day.date)])].filter((day) => readDay(day).value);

/**
 * The times of a read draft that can move with its call, each with the call that it was `plannedFor`. That is the
 * present call, unless the time is still as it was in `earlier`, this function's last result.
 */
export function trackOtherTimes({ callTime, endTime, schedule, ownCalls }, earlier = []) {
  const rowsOf = (field, rows) => rows.map((row) => ({ ...row, field, path: `${field}.${row.place}.time` }));
  const times = [
    ...rowsOf('schedule', schedule),
    ...rowsOf('ownCalls', ownCalls).map((row) => ({ ...row, label: t('booking.row.ownCall') })),
    { field: 'endTime', path: 'endTime', time: endTime, label: t('shoots.field.endTime') },
  ].filter(({ time }) => time);
  // A row is the same one after it was reworded, or after one above it came or went.
  const isSameRow = (a, b) => a.path === b.path || (a.label === b.label && a.memberId === b.memberId);
  return times.map((line) => {
    const known = earlier.find((other) => other.time === line.time && isSameRow(other, line));
    return { ...line, plannedFor: known ? known.plannedFor : callTime };
  });
}

function findStrandedOwnCalls(before, shoot) {
  const sideOf = (time, of) => shiftOfOwnCall(of, time) || (time > of.callTime) - (time < of.callTime);
  const times = shoot.ownCalls
    .filter(({ memberId }) => shoot.memberIds.includes(memberId))
    .filter(({ memberId, time }) => before.ownCalls.some((own) => own.memberId === memberId && own.time === time))
    .map(({ time }) => time)
    .filter((time) => sideOf(time, before) * sideOf(time, shoot) < 0);
  return [...new Set(times)].map((time) => ({ time, label: t('booking.row.ownCall') }));
}

/** The lines that a moved call has left on its other side, such as a shuttle after it or an end time before it. */
export function findStrandedLines(before, shoot) {
  if (!before.callTime || !shoot.callTime) return [];
  function sideOf(line, of) {
    const timeline = timelineOf(of);
    const place = timeline.findIndex(({ time, label }) => time === line.time && label === line.label);
    return place < 0 ? 0 : Math.sign(place - timeline.findIndex(({ isCall }) => isCall));
  }
  const lines = [
    ...shoot.schedule.filter((line) => sideOf(line, before) * sideOf(line, shoot) < 0),
    ...findStrandedOwnCalls(before, shoot),
  ];
  const [formerEnd, end] = [before, shoot].map(placeEnd);
  const isEndStranded = end.time && end.time === formerEnd.time && end.dayShift !== formerEnd.dayShift;
  return isEndStranded ? [...lines, { time: end.time, label: t('shoots.field.endTime') }] : lines;
}
