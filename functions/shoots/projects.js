import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordOf, requireMembers, requireRecord } from '../core/records.js';
import { nextRevision, SAVE_FIELDS } from '../core/revision.js';
import { runOnce } from '../core/runOnce.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { projectSchema } from '../shared/shoots/schemas.js';
import { shootsOfProject } from './records.js';
import { membersOfProject, readCasts, storeProject } from './storeProject.js';

async function listBookingRefs(projectId, transaction) {
  const { docs } = await transaction.get(db.collection('bookings').where('projectId', '==', projectId).select());
  return docs.map(({ ref }) => ref);
}

/** Creates a project, or with `id` replaces the `revision` of it that the editor started from. */
export const saveProject = {
  schema: projectSchema.safeExtend(SAVE_FIELDS),
  run(request) {
    const { id, revision: startedFrom, requestId: newId, memberIds: listedIds, ...fields } = request.input;
    return runOnce(request, async (transaction) => {
      const before = id && (await requireRecord(`projects/${id}`, 'project', transaction));
      const revision = nextRevision(before, startedFrom);
      const shoots = id ? await readCasts(id, transaction) : [];
      const isRenamed = Boolean(before) && before.title !== fields.title;
      const bookingRefs = isRenamed ? await listBookingRefs(id, transaction) : [];
      await requireMembers(listedIds, transaction);

      const saved = { id: id ?? newId, revision };
      const memberIds = membersOfProject(listedIds, shoots);
      storeProject(transaction, before, { ...fields, ...saved, listedIds, memberIds });
      if (isRenamed) {
        shoots.forEach((shoot) => transaction.update(db.doc(`shoots/${shoot.id}`), { projectTitle: fields.title }));
        bookingRefs.forEach((booking) => transaction.update(booking, { 'shoot.projectTitle': fields.title }));
      }
      return saved;
    });
  },
};

export const deleteProject = {
  schema: z.object({ id: recordId }),
  run: ({ input: { id } }) =>
    db.runTransaction(async (transaction) => {
      const project = recordOf(await transaction.get(db.doc(`projects/${id}`)));
      const { empty } = await transaction.get(shootsOfProject(id).limit(1));
      if (!empty) throw new Refusal(t('shoots.refusal.projectHasShoots'));
      if (project) storeProject(transaction, project, null);
    }),
};
