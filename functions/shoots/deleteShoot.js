import * as z from 'zod';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { requireJobOf } from './records.js';
import { storeJob } from './storeJob.js';

export const deleteShoot = {
  schema: z.object({ id: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { shoot, days } = await requireJobOf(request.input.id, transaction);
      await storeJob(transaction, { before: days, after: days.filter((day) => day !== shoot) }, request);
    }),
};
