import * as z from 'zod';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { isExpected } from '../shared/shoots/terms.js';
import { requireJobOf } from './records.js';
import { storeJob } from './storeJob.js';

/** With `wholeJob`, every coming day of its job is cancelled too, in one notice. */
export const cancelShoot = {
  schema: z.object({ id: recordId, wholeJob: z.boolean().default(false), requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { input, now } = request;
      const { shoot, days } = await requireJobOf(input.id, transaction);
      const isMeant = (day) => day === shoot || (input.wholeJob && isExpected(day, now));
      const after = days.map((day) =>
        isMeant(day) ? { ...day, status: 'cancelled', revision: day.revision + 1 } : day,
      );
      await storeJob(transaction, { before: days, after }, request);
    }),
};

export const deleteShoot = {
  schema: z.object({ id: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { shoot, days } = await requireJobOf(request.input.id, transaction);
      await storeJob(transaction, { before: days, after: days.filter((day) => day !== shoot) }, request);
    }),
};
