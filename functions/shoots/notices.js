import { agencyTimeZone } from '../core/settings.js';
import { notify } from '../notifications/notify.js';
import { callTermsOf, describeTermChange, findTermChanges, isCalledOff } from '../shared/shoots/terms.js';
import { nameZone } from '../shared/timeZones.js';

// A title is also a mail's subject, so it holds days and times only. Places and typed text go in the body.
const DAY_FORMAT = new Intl.DateTimeFormat('en-GB', { day: 'numeric', month: 'long', timeZone: 'UTC' });
const showDay = (day) => DAY_FORMAT.format(new Date(day));
const showCall = ({ callTime, timeZone }) =>
  timeZone === agencyTimeZone() ? callTime : `${callTime} ${nameZone(timeZone)} time`;

/** Whether anyone is still expected to turn up. */
export const isExpected = (shoot, now) => shoot.closesAt > now && !isCalledOff(shoot);

function bookingNotice(terms) {
  const state = terms.status === 'option' ? 'on option' : 'booked';
  return { title: `You are ${state} for a shoot on ${showDay(terms.date)} at ${showCall(terms)}` };
}

function changeTitle(old, terms, [{ field }]) {
  const shoot = `Your shoot on ${showDay(old.date)}`;
  if (isCalledOff(terms)) return `${shoot} is cancelled`;
  if (isCalledOff(old)) return `Your shoot is back on, for ${showDay(terms.date)} at ${showCall(terms)}`;
  return {
    date: `${shoot} has moved to ${showDay(terms.date)} at ${showCall(terms)}`,
    callTime: `Your call on ${showDay(terms.date)} is now ${showCall(terms)}`,
    timeZone: `Your call on ${showDay(terms.date)} is now ${terms.callTime} ${nameZone(terms.timeZone)} time`,
    location: `${shoot} has a new place`,
    status: `${shoot} is ${terms.status === 'option' ? 'now an option' : 'confirmed'}`,
    schedule: `${shoot} has a new schedule`,
  }[field];
}

function changeNotice(old, terms) {
  const changes = findTermChanges(old, terms);
  if (changes.length === 0) return null;
  const details = changes
    .map((change) => describeTermChange(change, showDay))
    .map(({ label, from, to }) => `${label}: ${to}${from && ` (was ${from})`}`);
  return { title: changeTitle(old, terms, changes), details };
}

/** What a save means to one member of the new cast, or null. `before` is null for a new shoot. */
export function saveNotice(terms, memberId, { before, shoot, now }) {
  if (!before?.memberIds.includes(memberId)) return isExpected(shoot, now) ? bookingNotice(terms) : null;
  const isHistory = before.closesAt <= now && shoot.closesAt <= now;
  return isHistory ? null : changeNotice(callTermsOf(before, memberId), terms);
}

export const removalNotice = ({ date }) => ({ title: `You are no longer booked for the shoot on ${showDay(date)}` });

export const photosNotice = ({ date }) => ({ title: `New photos from your shoot on ${showDay(date)}` });

export function reminderNotice(terms) {
  const news = isCalledOff(terms)
    ? `that your shoot on ${showDay(terms.date)} is cancelled`
    : `your call on ${showDay(terms.date)} at ${showCall(terms)}`;
  return { title: `Please confirm you have seen ${news}` };
}

/** Sends each member what `noticeOf(terms, memberId)` gives, if anything. Those told the same share outbox entries. */
export function tellCast(transaction, { occasion, shoot, memberIds, now }, noticeOf) {
  const groups = new Map();
  for (const memberId of memberIds) {
    const notice = noticeOf(callTermsOf(shoot, memberId), memberId);
    if (!notice) continue;
    const key = JSON.stringify(notice);
    if (!groups.has(key)) groups.set(key, { ...notice, memberIds: [] });
    groups.get(key).memberIds.push(memberId);
  }
  [...groups.values()].forEach(({ details = [], ...notice }, place) =>
    notify(transaction, {
      id: `shoot_${shoot.id}_${occasion}_${place}`,
      kind: 'event',
      body: [shoot.projectTitle, ...details].join(' · '),
      target: { screen: 'Shoot', id: shoot.id },
      mail: true,
      now,
      ...notice,
    }),
  );
}
