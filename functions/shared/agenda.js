// A member's month. Days are the records' own text, so a phone in any zone marks the same ones.
import { shiftDay, weekdayOf } from './days.js';
import { eventOf } from './events.js';
import { listDays } from './shoots/daysOff.js';
import { callOf, daysOf } from './shoots/schedule.js';
import { isCalledOff, isOn } from './shoots/terms.js';

export const monthOf = (day) => day.slice(0, 7);

export function shiftMonth(month, count) {
  const [year, number] = month.split('-').map(Number);
  return new Date(Date.UTC(year, number - 1 + count)).toISOString().slice(0, 7);
}

/** The weeks of a YYYY-MM from Monday to Sunday, with null for the days of other months. */
export function weeksOf(month) {
  const first = `${month}-01`;
  const weeks = [];
  for (let monday = shiftDay(first, 1 - weekdayOf(first)); monthOf(monday) <= month; monday = shiftDay(monday, 7)) {
    weeks.push(listDays(monday, shiftDay(monday, 6)).map((day) => (monthOf(day) === month ? day : null)));
  }
  return weeks;
}

function itemOfBooking(booking) {
  const { shoot, memberId } = booking;
  const mark = isOn(shoot) ? shoot.status : null;
  return { id: booking.id, mark, days: daysOf(shoot, memberId), time: callOf(shoot, memberId).time, booking };
}

function itemOfEvent(event) {
  // One that ends at midnight leaves the next day free.
  const lastDay = event.endTime === '00:00' ? shiftDay(event.endDate, -1) : event.endDate;
  return { id: event.id, mark: 'event', days: listDays(event.date, lastDay), time: event.startTime, event };
}

const itemOfDaysOff = (daysOff) => ({
  id: daysOff.id,
  mark: 'dayOff',
  days: listDays(daysOff.firstDay, daysOff.lastDay),
  daysOff,
});

const placeOf = ({ days, time }) => `${days[0]} ${time ?? ''}`;

/**
 * What a member has on, in order, as `[{ id, mark, days }]` with its `booking`, `event` or `daysOff`. `mark` is
 * confirmed, option, event or dayOff. A booking that is off marks no day, and is listed only until it has been seen.
 */
export function buildAgenda({ bookings = [], invitations = [], daysOff = [] }) {
  const listed = bookings.filter(({ shoot, isWaiting }) => isWaiting || !isCalledOff(shoot));
  const attended = invitations
    .map(eventOf)
    .filter(({ rsvp, status }) => rsvp === 'confirmed' && status === 'scheduled');
  const items = [...listed.map(itemOfBooking), ...attended.map(itemOfEvent), ...daysOff.map(itemOfDaysOff)];
  return items.sort((a, b) => (placeOf(a) < placeOf(b) ? -1 : 1));
}

export const itemsOn = (agenda, day) => agenda.filter(({ days }) => days.includes(day));

/** The range after a tap on `day`: a second tap ends it, and any other starts anew. */
export function extendRange({ firstDay, lastDay }, day) {
  return firstDay && !lastDay && day > firstDay ? { firstDay, lastDay: day } : { firstDay: day, lastDay: '' };
}
