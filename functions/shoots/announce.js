import { agencyTimeZone } from '../core/settings.js';
import { listStaffIds, notify, withdrawMail } from '../notifications/notify.js';
import { byCall } from '../shared/shoots/bookings.js';
import { pickupOf } from '../shared/shoots/schedule.js';
import { callTermsOf, findTermChanges, isCalledOff, isExpected } from '../shared/shoots/terms.js';
import { findNews } from './reviseBooking.js';

export const OFF_NOTICES = { cancelled: 'shootCancelled', released: 'optionReleased', removed: 'bookingRemoved' };

/** What a notice says of one booking, or of several days that are told together. */
export function factsOf(...bookings) {
  const [{ shoot, memberId }, ...later] = bookings.sort(byCall);
  const { date, callTime, timeZone } = callTermsOf(shoot, memberId);
  return {
    projectTitle: shoot.projectTitle,
    kind: bookings.every((booking) => booking.shoot.kind === shoot.kind) ? shoot.kind : null,
    day: date,
    time: callTime,
    ...(timeZone !== agencyTimeZone() && { timeZone }),
    ...(later.length > 0 && { count: bookings.length, lastDay: callTermsOf(later.at(-1).shoot, memberId).date }),
  };
}

/** Names the day that the member agreed to, where the shoot had since moved to another. */
export const agreedDayOf = ({ seen, shoot, memberId }) =>
  seen.date === callTermsOf(shoot, memberId).date ? {} : { oldDay: seen.date };

function changeNotice(former, terms, { field }) {
  if (isCalledOff(former)) return { type: 'shootBackOn' };
  if (field === 'date') return { type: 'shootMoved', oldDay: former.date };
  if (field === 'location') return { type: 'shootPlaceChanged' };
  if (field === 'status') return { type: terms.status === 'option' ? 'shootBackOnOption' : 'shootConfirmed' };
  if (field === 'endTime' || field === 'schedule') return { type: 'shootScheduleChanged' };
  const zone = former.timeZone !== terms.timeZone && { timeZone: terms.timeZone };
  return { type: terms.callTime ? 'callMoved' : 'callUnset', ...zone };
}

/** What a member is told of their day, time, place or status, as `{ type, about, ...values }`, or null. */
function callNotice({ old, booking }, now) {
  const terms = callTermsOf(booking.shoot, booking.memberId);
  if (!old?.isCast) {
    const type = terms.status === 'option' ? 'shootOptioned' : 'shootBooked';
    return isExpected(booking.shoot, now) ? { type, about: booking } : null;
  }
  const former = callTermsOf(old.shoot, old.memberId);
  const changes = findTermChanges(former, terms);
  if (changes.length === 0 || (old.closesAt <= now && booking.closesAt <= now)) return null;
  // A cancellation is of the day that they were last told, whatever else the same save changed.
  if (isCalledOff(terms)) return { type: OFF_NOTICES[terms.status], about: old, ...agreedDayOf(old) };
  const isConfirmation = former.status === 'option' && terms.status === 'confirmed' && former.date === terms.date;
  return { ...changeNotice(former, terms, isConfirmation ? { field: 'status' } : changes[0]), about: booking, changes };
}

function noticesOf(revision, now) {
  const { old, booking } = revision;
  const news = findNews(old, booking, now);
  const fields = news.filter((field) => field !== 'photoLinks');
  const call = callNotice(revision, now);
  const pickup = isCalledOff(booking.shoot) ? null : pickupOf(booking.shoot, booking.memberId);
  return [
    call ? { ...call, pickup, fields } : fields.length > 0 && { type: 'callSheetUpdated', about: booking, fields },
    news.includes('photoLinks') && { type: 'photosAdded', about: booking },
  ].filter(Boolean);
}

/** Sends `[{ type, about: booking, ...values }]`. A member's days with the same news are one notice, unless one had moved. */
export function tellMembers(transaction, notices, { occasion, now }) {
  const groups = new Map();
  for (const notice of notices.sort((a, b) => byCall(a.about, b.about))) {
    const key = `${notice.type} ${notice.about.memberId} ${notice.oldDay}`;
    groups.set(key, [...(groups.get(key) ?? []), notice]);
  }
  // The last notice about a job heads its mail, so news of a confirmed day goes after that of an option.
  const isFirm = ([{ about }]) => about.shoot.status === 'confirmed';
  for (const group of [...groups.values()].sort((a, b) => isFirm(a) - isFirm(b))) {
    const [{ type, about, ...values }] = group;
    notify(transaction, {
      id: [type, occasion, values.oldDay].filter(Boolean).join('_'),
      memberIds: [about.memberId],
      type,
      values: { ...factsOf(...group.map((notice) => notice.about)), ...values },
      targetId: about.shootId,
      mailAbout: about.jobId,
      now,
    });
  }
}

/** Tells each member what `revisions`, `[{ old, booking }]`, mean for them. */
export function announce(transaction, revisions, { occasion, now }) {
  for (const { booking } of revisions.filter((revision) => revision.old && callNotice(revision, now))) {
    // A reminder that is still queued would name the former day and time.
    withdrawMail(transaction, { mailTopic: 'sheet', targetId: booking.jobId, memberIds: [booking.memberId] });
  }
  tellMembers(
    transaction,
    revisions.flatMap((revision) => noticesOf(revision, now)),
    { occasion, now },
  );
}

/** A member's latest word on the same days takes the place of their earlier one, in the inbox and in the mail. */
export async function tellStaff(transaction, { type, bookings, values, now }) {
  const facts = factsOf(...bookings);
  const [{ id, shootId, memberId }] = [...bookings].sort(byCall);
  const subject = `${id}_${bookings.length}`;
  notify(transaction, {
    id: `answer_${subject}`,
    memberIds: await listStaffIds(),
    type,
    values: { ...facts, ...values },
    targetId: shootId,
    mailAbout: subject,
    aboutMemberId: memberId,
    now,
  });
}
