import * as z from 'zod';
import { db } from '../core/admin.js';
import { spendAllowance } from '../core/allowance.js';
import { attemptEach } from '../core/attemptEach.js';
import { keepWritable, recordsOf, requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { MINUTE_MS, shiftDay } from '../shared/days.js';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { firstTimeOf, spanOf } from '../shared/shoots/schedule.js';
import { agreedDayOf, OFF_NOTICES, tellMembers } from './announce.js';
import { bookingRef, readBookings, withDates } from './records.js';

const MINUTES_BETWEEN_REMINDERS = 10;
const EVE_REMINDERS_A_SWEEP = 300;

/** Nudges everyone who has not answered the shoot as it stands, or that it is off for them. */
export const remindCast = {
  schema: z.object({ id: recordId, requestId }),
  run: ({ caller, input, now }) =>
    runOnce({ caller, input, now }, async (transaction) => {
      const { closesAt } = await requireRecord(`shoots/${input.id}`, 'shoot', transaction);
      const waiting = (await readBookings(input.id, transaction)).filter(
        (each) => each.isWaiting && each.closesAt > now,
      );
      if (waiting.length === 0) {
        throw new Refusal(closesAt.toDate() > now ? t('shoots.refusal.everyoneAnswered') : t('shoots.refusal.over'));
      }
      const rested = waiting.filter(({ remindedAt }) => now - remindedAt >= MINUTES_BETWEEN_REMINDERS * MINUTE_MS);
      if (rested.length === 0) {
        const message = t('shoots.refusal.justReminded', { minutes: MINUTES_BETWEEN_REMINDERS });
        throw new Refusal(message, { reason: 'too-many' });
      }
      const memberIds = await keepWritable(
        rested.map(({ memberId }) => memberId),
        transaction,
      );
      await spendAllowance(transaction, caller.id, 'reminders');

      memberIds.forEach((memberId) => transaction.update(bookingRef(input.id, memberId), { remindedAt: now }));
      const notices = rested
        .filter(({ memberId }) => memberIds.includes(memberId))
        .map((about) => ({ type: OFF_NOTICES[about.shoot.status] ?? 'answerWanted', about, ...agreedDayOf(about) }));
      tellMembers(transaction, notices, { occasion: input.requestId, now });
      return { count: memberIds.length };
    }),
};

const firstInstantOf = ({ shoot, memberId }) => spanOf(shoot, memberId).startsAt;
const isOption = ({ shoot }) => shoot.status === 'option';
const lacksTime = ({ shoot, memberId }) => !firstTimeOf(shoot, memberId).time;

/** Neither an option nor a time that is to be confirmed may hide a call that stands. */
const firmestFirst = (a, b) =>
  isOption(a) - isOption(b) || lacksTime(a) - lacksTime(b) || firstInstantOf(a) - firstInstantOf(b);

/** All of a member's bookings on one day fall due together, and only the first of them is named. */
async function remindOfDay(transaction, { memberId, remindAt }, now) {
  const sameDay = db.collection('bookings').where('memberId', '==', memberId).where('remindAt', '==', remindAt);
  const bookings = withDates(recordsOf(await transaction.get(sameDay)));
  const [isWritable] = await keepWritable([memberId], transaction);
  bookings.forEach(({ shootId }) => transaction.update(bookingRef(shootId, memberId), { remindAt: null }));
  const [about] = bookings.filter(({ answer }) => answer !== 'no').sort(firmestFirst);
  if (!isWritable || !about || firstInstantOf(about) <= now) return;
  const { time, dayShift } = firstTimeOf(about.shoot, memberId);
  const type = isOption(about) ? 'eveOfOption' : 'eveOfShoot';
  const notice = { type, about, day: shiftDay(about.shoot.date, dayShift), time };
  tellMembers(transaction, [notice], { occasion: about.shootId, now });
}

/** The evening before a day that is booked or still on option, with the member's first time on it. */
export async function remindOnTheEve(now) {
  const due = db.collection('bookings').where('remindAt', '<=', now).select('memberId', 'remindAt');
  await attemptEach(recordsOf(await due.limit(EVE_REMINDERS_A_SWEEP).get()), (booking) =>
    db.runTransaction((transaction) => remindOfDay(transaction, booking, now)),
  );
}
