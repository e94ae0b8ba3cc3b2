import * as z from 'zod';
import { db } from '../core/admin.js';
import { requireMembers, requireRecord } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { recordId, requestId } from '../shared/fields.js';
import { shootSchema } from '../shared/shoots/schemas.js';
import { instantsOf } from './instants.js';
import { isExpected, photosNotice, removalNotice, saveNotice, tellCast } from './notices.js';
import { prepareRecast } from './projectMembers.js';
import { keepWritable, nextRevision, readAcks, requireShoot } from './records.js';
import { updateAcks } from './updateAcks.js';

function buildShoot(fields, project, revision) {
  const ownCalls = fields.ownCalls.filter(({ memberId }) => fields.memberIds.includes(memberId));
  return {
    ...fields,
    ...instantsOf({ ...fields, ownCalls }),
    projectTitle: project.title,
    photoUrl: fields.photoLinks[0]?.url ?? null,
    revision,
  };
}

/** The casts that projects must take in: this shoot's if it is new to them, and none for a project that it has left. */
function recastsOf(before, shoot) {
  if (!before) return [shoot];
  if (before.projectId !== shoot.projectId) return [shoot, { ...before, memberIds: [] }];
  return before.memberIds.join() === shoot.memberIds.join() ? [] : [shoot];
}

function announce(transaction, { before, shoot, removedIds, now }) {
  const tell = (topic, memberIds, noticeOf) =>
    tellCast(transaction, { occasion: `${topic}${shoot.revision}`, shoot, memberIds, now }, noticeOf);
  const isNewLink = ({ url }) => !before.photoLinks.some((link) => link.url === url);

  tell('saved', shoot.memberIds, (terms, memberId) => saveNotice(terms, memberId, { before, shoot, now }));
  if (before ? shoot.photoLinks.some(isNewLink) : shoot.photoUrl) tell('photos', shoot.memberIds, photosNotice);
  if (before && isExpected(before, now)) {
    const removal = { occasion: `removed${shoot.revision}`, shoot: before, memberIds: removedIds, now };
    tellCast(transaction, removal, removalNotice);
  }
}

/** Creates a shoot, or with `id` replaces the `revision` of it that the editor started from. */
export const saveShoot = {
  schema: shootSchema.extend({ id: recordId.nullish(), revision: z.int().nullish(), requestId }),
  run(request) {
    const { input, now } = request;
    const { id, revision, requestId: newId, ...fields } = input;
    return runOnce(request, async (transaction) => {
      const before = id ? await requireShoot(id, transaction) : null;
      const project = await requireRecord(`projects/${fields.projectId}`, 'project', transaction);
      const stored = buildShoot(fields, project, nextRevision(before, revision, 'shoot'));
      const shoot = { ...stored, id: id ?? newId };
      const leaving = before?.memberIds.filter((memberId) => !shoot.memberIds.includes(memberId)) ?? [];
      await requireMembers(shoot.memberIds, transaction);
      const removedIds = await keepWritable(leaving, transaction);
      const acks = before ? await readAcks(id, transaction) : [];
      const recasts = await Promise.all(recastsOf(before, shoot).map((cast) => prepareRecast(transaction, cast)));

      transaction.set(db.doc(`shoots/${shoot.id}`), stored);
      recasts.forEach((write) => write());
      updateAcks(transaction, { before, shoot, acks, now });
      announce(transaction, { before, shoot, removedIds, now });
      return { id: shoot.id, revision: shoot.revision };
    });
  },
};
