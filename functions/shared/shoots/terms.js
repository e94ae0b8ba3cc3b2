import { shiftDay, showDay } from '../days.js';
import { labelOf, labelsOf, t } from '../language.js';
import { nameZone } from '../timeZones.js';
import { callOf } from './schedule.js';

const ON = ['option', 'confirmed'];
const OFF = ['cancelled', 'released', 'removed'];

export const SHOOT_STATUSES = labelsOf('shoots.status', [...ON, 'cancelled']);
/** A member's copy of a shoot has their own status. */
export const BOOKING_STATUSES = labelsOf('shoots.status', [...ON, ...OFF]);
export const SHOOT_KINDS = labelsOf('shoots.kind', ['shoot', 'fitting', 'rehearsal', 'show']);

// A status from a later release is neither on nor off.
export const isOn = ({ status }) => ON.includes(status);
export const isCalledOff = ({ status }) => OFF.includes(status);

/** Whether anyone is still expected to turn up. */
export const isExpected = (shoot, now) => isOn(shoot) && shoot.closesAt > now;

export const statusOf = ({ status, optionIds = [] }, memberId) =>
  status === 'confirmed' && optionIds.includes(memberId) ? 'option' : status;

/** "Fitting", or "Shoot · Day 2 of 3". */
export function nameShootDay({ kind, dayNumber, dayCount }) {
  const name = Object.hasOwn(SHOOT_KINDS, kind) ? SHOOT_KINDS[kind] : t('shoots.kind.other');
  return dayNumber ? `${name} · ${t('callSheet.dayOf', { number: dayNumber, total: dayCount })}` : name;
}

/** What one member is asked to answer: their own day, times and status, and the place. */
export function callTermsOf(shoot, memberId) {
  const { time, dayShift } = callOf(shoot, memberId);
  const { endTime = null, timeZone, location, schedule = [] } = shoot;
  const date = shiftDay(shoot.date, dayShift);
  return { status: statusOf(shoot, memberId), date, callTime: time, endTime, timeZone, location, schedule };
}

/** The lines whose time `others` lacks. One that was only reworded still counts as there. */
function linesMissingFrom(others, lines) {
  const hasLabel = (list, { label }) => list.some((line) => line.label === label);
  const isSameLine = (line, other) =>
    line.time === other.time && (line.label === other.label || !hasLabel(others, line) || !hasLabel(lines, other));
  return lines.filter((line) => !others.some((other) => isSameLine(line, other)));
}

/** How `terms` differ from those `seen`, weightiest first, as `[{ field, from, to }]`. */
export function findTermChanges(seen, terms) {
  // Once a shoot is off, nothing else about it matters.
  const fields = isCalledOff(terms) ? ['status'] : ['date', 'callTime', 'timeZone', 'location', 'status', 'endTime'];
  const changes = fields
    .filter((field) => seen[field] !== terms[field])
    .map((field) => ({ field, from: seen[field], to: terms[field] }));
  const from = linesMissingFrom(terms.schedule, seen.schedule);
  const to = linesMissingFrom(seen.schedule, terms.schedule);
  const hasNewTimes = !isCalledOff(terms) && from.length + to.length > 0;
  return hasNewTimes ? [...changes, { field: 'schedule', from, to }] : changes;
}

const SHOWN_AS = {
  date: (day) => showDay(day, { weekday: true }),
  timeZone: nameZone,
  status: (status) => labelOf(BOOKING_STATUSES, status),
  schedule: (lines) => lines.map((line) => `${line.label} ${line.time}`).join(', '),
};

export const showTerm = (field, value) => (SHOWN_AS[field] ?? String)(value ?? '');

/** A change in words, as `{ field, label, from, to }`. `from` is empty where there was nothing before. */
export function describeTermChange({ field, from, to }) {
  const nothing = field === 'schedule' ? t('shoots.lineRemoved') : t('shoots.toBeConfirmed');
  return { field, label: t(`shoots.field.${field}`), from: showTerm(field, from), to: showTerm(field, to) || nothing };
}
