import * as z from 'zod';
import { db } from '../core/admin.js';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { isExpected, removalNotice, tellCast } from './notices.js';
import { prepareRecast } from './projectMembers.js';
import { keepWritable, readAcks, requireShoot } from './records.js';
import { releaseAcks } from './updateAcks.js';

export const deleteShoot = {
  schema: z.object({ id: recordId, requestId }),
  run(request) {
    const { input, now } = request;
    return runOnce(request, async (transaction) => {
      const shoot = await requireShoot(input.id, transaction);
      const memberIds = isExpected(shoot, now) ? await keepWritable(shoot.memberIds, transaction) : [];
      const acks = await readAcks(shoot.id, transaction);
      const recastProject = await prepareRecast(transaction, { ...shoot, memberIds: [] });

      transaction.delete(db.doc(`shoots/${shoot.id}`));
      releaseAcks(transaction, { shoot, acks, now });
      recastProject();
      tellCast(transaction, { occasion: 'deleted', shoot, memberIds, now }, removalNotice);
    });
  },
};
