import { shiftDay } from '../days.js';
import { nameZone } from '../timeZones.js';
import { callOf } from './schedule.js';

export const SHOOT_STATUSES = { option: 'Option', confirmed: 'Confirmed', cancelled: 'Cancelled' };

export const isCalledOff = ({ status }) => status === 'cancelled';

/** What one member is asked to acknowledge: their own day and times, the place and the status. */
export function callTermsOf(shoot, memberId) {
  const { time, dayShift } = callOf(shoot, memberId);
  const { status, timeZone, location, schedule } = shoot;
  return { status, date: shiftDay(shoot.date, dayShift), callTime: time, timeZone, location, schedule };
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
  const fields = isCalledOff(terms) ? ['status'] : ['date', 'callTime', 'timeZone', 'location', 'status'];
  const changes = fields
    .filter((field) => seen[field] !== terms[field])
    .map((field) => ({ field, from: seen[field], to: terms[field] }));
  const from = linesMissingFrom(terms.schedule, seen.schedule);
  const to = linesMissingFrom(seen.schedule, terms.schedule);
  const hasNewTimes = !isCalledOff(terms) && from.length + to.length > 0;
  return hasNewTimes ? [...changes, { field: 'schedule', from, to }] : changes;
}

/** A change in words, as `{ field, label, from, to }`. App and server each bring their own `showDay`. */
export function describeTermChange({ field, from, to }, showDay) {
  const [label, show] = {
    date: ['Day', showDay],
    callTime: ['Call time', String],
    timeZone: ['Time zone', nameZone],
    location: ['Place', String],
    status: ['Status', (status) => SHOOT_STATUSES[status]],
    schedule: ['Schedule', (lines) => lines.map((line) => `${line.label} ${line.time}`).join(', ')],
  }[field];
  return { field, label, from: show(from), to: show(to) || 'Removed' };
}
