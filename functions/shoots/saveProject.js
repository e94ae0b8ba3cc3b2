import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireMembers, requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { projectSchema } from '../shared/shoots/schemas.js';
import { membersOfProject, readCasts } from './projectMembers.js';
import { nextRevision } from './records.js';

/** Creates a project, or with `id` replaces the `revision` of it that the editor started from. */
export const saveProject = {
  schema: projectSchema.safeExtend({ id: recordId.nullish(), revision: z.int().nullish(), requestId }),
  run(request) {
    const { id, revision: startedFrom, requestId: newId, memberIds: listedIds, ...fields } = request.input;
    return runOnce(request, async (transaction) => {
      const before = id && (await requireRecord(`projects/${id}`, 'project', transaction));
      const revision = nextRevision(before, startedFrom, 'project');
      const shoots = id ? await readCasts(id, transaction) : [];
      await requireMembers(listedIds, transaction);

      const ref = db.doc(`projects/${id ?? newId}`);
      transaction.set(ref, { ...fields, revision, listedIds, memberIds: membersOfProject(listedIds, shoots) });
      if (before?.title !== fields.title) {
        shoots.forEach((shoot) => transaction.update(db.doc(`shoots/${shoot.id}`), { projectTitle: fields.title }));
      }
      return { id: ref.id, revision };
    });
  },
};
