import { db } from '../core/admin.js';
import { requireMembers, requireRecord } from '../core/records.js';
import { nextRevision, SAVE_FIELDS } from '../core/revision.js';
import { runOnce } from '../core/runOnce.js';
import { projectSchema } from '../shared/shoots/schemas.js';
import { membersOfProject, readCasts } from './projectMembers.js';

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

      const ref = db.doc(`projects/${id ?? newId}`);
      transaction.set(ref, { ...fields, revision, listedIds, memberIds: membersOfProject(listedIds, shoots) });
      if (isRenamed) {
        shoots.forEach((shoot) => transaction.update(db.doc(`shoots/${shoot.id}`), { projectTitle: fields.title }));
        bookingRefs.forEach((booking) => transaction.update(booking, { 'shoot.projectTitle': fields.title }));
      }
      return { id: ref.id, revision };
    });
  },
};
