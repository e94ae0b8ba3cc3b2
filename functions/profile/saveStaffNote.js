import { db } from '../core/admin.js';
import { recordOf, requireMember } from '../core/records.js';
import { nextRevision, SAVE_FIELDS } from '../core/revision.js';
import { runOnce } from '../core/runOnce.js';
import { recordId } from '../shared/fields.js';
import { staffNoteSchema } from '../shared/profile.js';

export const saveStaffNote = {
  schema: staffNoteSchema.extend({ ...SAVE_FIELDS, memberId: recordId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { memberId, text } = request.input;
      const ref = db.doc(`staffNotes/${memberId}`);
      await requireMember(memberId, transaction);
      const revision = nextRevision(recordOf(await transaction.get(ref)), request.input.revision);
      transaction.set(ref, { memberId, text, revision, updatedAt: request.now });
      // The note's id is the member's, which a receipt must not keep.
      return { id: 'note', revision };
    }),
};
