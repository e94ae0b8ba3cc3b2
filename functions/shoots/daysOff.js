import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordOf, requireMember } from '../core/records.js';
import { dayAt } from '../core/time.js';
import { shiftDay } from '../shared/days.js';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { LIMITS } from '../shared/limits.js';
import { Refusal } from '../shared/refusal.js';
import { daysOffSchema } from '../shared/shoots/daysOff.js';

/** A retry has the same id, so it replaces what the first attempt stored. */
function saveDaysOff(memberId, { caller, input, now }) {
  const { firstDay, reason } = input;
  const lastDay = input.lastDay ?? firstDay;
  // It may still be yesterday where the member is.
  const earliest = shiftDay(dayAt(now), -1);
  if (lastDay < earliest) throw new Refusal(t('shoots.refusal.offInThePast'), { field: 'firstDay' });
  return db.runTransaction(async (transaction) => {
    await requireMember(memberId, transaction);
    const ref = db.doc(`daysOff/${input.id ?? input.requestId}`);
    const stored = recordOf(await transaction.get(ref));
    if (stored && stored.memberId !== memberId) throw new Refusal(t('server.gone.entry'), { reason: 'gone' });
    const coming = db.collection('daysOff').where('memberId', '==', memberId).where('lastDay', '>=', earliest);
    if (!stored && (await transaction.get(coming.select())).size >= LIMITS.daysOffRanges) {
      throw new Refusal(t('shoots.refusal.tooManyOff', { max: LIMITS.daysOffRanges }));
    }
    transaction.set(ref, { memberId, firstDay, lastDay, reason, addedBy: caller.role });
    return { id: ref.id };
  });
}

function removeDaysOff(memberId, { input }) {
  return db.runTransaction(async (transaction) => {
    const stored = await transaction.get(db.doc(`daysOff/${input.id}`));
    if (stored.get('memberId') === memberId) transaction.delete(stored.ref);
  });
}

const actionsWith = (fields, memberIdOf) => ({
  saveDaysOff: {
    schema: daysOffSchema.safeExtend({ id: recordId.nullish(), requestId, ...fields }),
    run: (request) => saveDaysOff(memberIdOf(request), request),
  },
  removeDaysOff: {
    schema: z.object({ id: recordId, ...fields }),
    run: (request) => removeDaysOff(memberIdOf(request), request),
  },
});

export const ownDaysOff = actionsWith({}, ({ caller }) => caller.id);
export const anyonesDaysOff = actionsWith({ memberId: recordId }, ({ input }) => input.memberId);
