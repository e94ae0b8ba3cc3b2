import { db, FieldValue } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { requireFile } from '../media/files.js';
import { checkSizesUpdate } from '../shared/measurements/update.js';
import { polaroidsOf } from '../shared/polaroids.js';
import { buildProfileUpdate, editMemberSchema, keepUnknownEntries } from '../shared/profile.js';

export const editMember = {
  schema: editMemberSchema,
  run: ({ input: { memberId, changes, confirmsSizes } }) =>
    db.runTransaction(async (transaction) => {
      const member = await requireMember(memberId, transaction);
      checkSizesUpdate(member, changes, { confirmsSizes });
      if (changes.photoKey != null) await requireFile(changes.photoKey, { memberId, folder: 'photo' }, transaction);
      for (const { key } of polaroidsOf(changes)) await requireFile(key, { memberId, folder: 'polaroid' }, transaction);
      const update = buildProfileUpdate(keepUnknownEntries(changes, member), {
        by: 'staff',
        serverTime: FieldValue.serverTimestamp(),
        confirmsSizes,
      });
      transaction.update(db.doc(`members/${memberId}`), update);
    }),
};
