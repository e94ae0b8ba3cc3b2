// What a member says about their own bookings.
import * as z from 'zod';
import { db } from '../core/admin.js';
import { spendAllowance } from '../core/allowance.js';
import { markRead } from '../notifications/markRead.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { canRunLate, LATE_MINUTES } from '../shared/shoots/bookings.js';
import { declineSchema, callTermsSchema } from '../shared/shoots/schemas.js';
import { callTermsOf, findTermChanges, isCalledOff } from '../shared/shoots/terms.js';
import { tellStaff } from './announce.js';
import { requireBooking, writeBooking } from './records.js';
import { completeBooking } from './reviseBooking.js';

const MOST_DAYS_AT_ONCE = 100;

/** `seen` is what the member's screen showed. An answer counts only while that is still how things stand for them. */
function answered(booking, { seen, answer, reason }, now) {
  const terms = callTermsOf(booking.shoot, booking.memberId);
  if (isCalledOff(terms) !== (answer === 'seen')) {
    const message = isCalledOff(terms) ? t('shoots.refusal.notBooked') : t('shoots.refusal.bookedAgain');
    throw new Refusal(message, { reason: 'stale' });
  }
  if (findTermChanges(seen, terms).length > 0) throw new Refusal(t('shoots.refusal.changedAgain'), { reason: 'stale' });
  if (booking.closesAt <= now) throw new Refusal(t('shoots.refusal.over'));
  const said = { yes: { answer, reason: '' }, no: { answer, reason, lateMinutes: null } }[answer];
  const settled = { seen: terms, isWaiting: false, answeredAt: now, closesAt: booking.shoot.closesAt };
  return completeBooking({ ...booking, ...said, ...settled }, now);
}

function isNewsToStaff(old, { answer, reason }) {
  if (old.answer !== 'no') return answer === 'no';
  return answer === 'yes' || (answer === 'no' && (old.isWaiting || old.reason !== reason));
}

/** One answer for all of `days`: yes or no to days that are on, or that the member has `seen` that they are off. */
export const answerBookings = {
  schema: declineSchema.extend({
    days: z
      .array(z.object({ id: recordId, seen: callTermsSchema }))
      .min(1)
      .max(MOST_DAYS_AT_ONCE),
    answer: z.enum(['yes', 'no', 'seen']),
  }),
  async run({ caller, input: { days, answer, reason }, now }) {
    await db.runTransaction(async (transaction) => {
      const stored = await Promise.all(days.map(({ id }) => requireBooking(id, caller.id, transaction)));
      const bookings = stored.map((booking, place) => answered(booking, { ...days[place], answer, reason }, now));
      const turned = stored.filter((old) => isNewsToStaff(old, { answer, reason }));
      if (turned.length > 0) await spendAllowance(transaction, caller.id, 'answers');

      bookings.forEach((booking) => writeBooking(transaction, booking));
      const news = answer === 'no' ? { type: 'bookingDeclined', values: { reason } } : { type: 'comingAfterAll' };
      for (const jobId of new Set(turned.map((booking) => booking.jobId))) {
        await tellStaff(transaction, { ...news, bookings: turned.filter((booking) => booking.jobId === jobId), now });
      }
    });
    // An answer may come from Home, or cover days whose pages were never opened. It stands even if this fails.
    await Promise.allSettled(days.map(({ id }) => markRead(caller.id, { screen: 'Shoot', id, upTo: now.getTime() })));
  },
};

/** With null for `minutes`, the member will be on time after all. */
export const reportLate = {
  schema: z.object({ id: recordId, minutes: z.literal(LATE_MINUTES).nullable() }),
  run: ({ caller, input: { id, minutes }, now }) =>
    db.runTransaction(async (transaction) => {
      const booking = await requireBooking(id, caller.id, transaction);
      if (!canRunLate(booking, now)) throw new Refusal(t('shoots.refusal.notOnTheDay'));
      if (booking.lateMinutes === minutes) return;
      await spendAllowance(transaction, caller.id, 'answers');
      writeBooking(transaction, completeBooking({ ...booking, lateMinutes: minutes }, now));
      const type = minutes ? 'runningLate' : 'onTimeAfterAll';
      await tellStaff(transaction, { type, bookings: [booking], values: { minutes }, now });
    }),
};

/** Clears the marks on a call sheet, unless more has changed since `newsAt`, which is what the member saw. */
export const markNewsSeen = {
  schema: z.object({ id: recordId, newsAt: z.number().nullable() }),
  run: ({ caller, input: { id, newsAt } }) =>
    db.runTransaction(async (transaction) => {
      const booking = await requireBooking(id, caller.id, transaction);
      if (booking.newsAt?.getTime() === newsAt) writeBooking(transaction, { ...booking, news: [] });
    }),
};
