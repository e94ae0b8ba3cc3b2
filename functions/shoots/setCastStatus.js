import * as z from 'zod';
import { requireMembers } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { castIds } from '../shared/shoots/schemas.js';
import { isCalledOff, isExpected } from '../shared/shoots/terms.js';
import { withCast } from './cast.js';
import { readBookings, requireJobOf } from './records.js';
import { storeJob } from './storeJob.js';

function withStatus(day, chosenIds, status) {
  if (chosenIds.length === 0) return day;
  const memberIds =
    status === 'released'
      ? day.memberIds.filter((id) => !chosenIds.includes(id))
      : [...new Set([...day.memberIds, ...chosenIds])];
  const isOnOption = (id) => (chosenIds.includes(id) ? status === 'option' : day.optionIds.includes(id));
  return { ...withCast(day, memberIds, isOnOption), revision: day.revision + 1 };
}

/** Confirms, options or releases people on the shoot `id`, and with `wholeJob` on their other coming days of its job. */
export const setCastStatus = {
  schema: z.object({
    id: recordId,
    memberIds: castIds,
    status: z.enum(['option', 'confirmed', 'released']),
    wholeJob: z.boolean().default(false),
    requestId,
  }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { id, memberIds, status, wholeJob } = request.input;
      const { shoot, days } = await requireJobOf(id, transaction);
      if (isCalledOff(shoot)) throw new Refusal(t('shoots.refusal.cancelled'));
      await requireMembers(memberIds, transaction);

      /** Nobody joins a day that they were never on, nor one that they left while staying on this one. */
      async function concernedOn(day) {
        if (day === shoot) return memberIds;
        if (!wholeJob || !isExpected(day, request.now)) return [];
        return (await readBookings(day.id, transaction))
          .filter(({ memberId, isCast }) => isCast || !shoot.memberIds.includes(memberId))
          .map(({ memberId }) => memberId)
          .filter((memberId) => memberIds.includes(memberId));
      }
      const after = await Promise.all(days.map(async (day) => withStatus(day, await concernedOn(day), status)));
      await storeJob(transaction, { before: days, after }, request);
    }),
};
