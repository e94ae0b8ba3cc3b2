import { db, FieldValue } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { buildProfileUpdate, editMemberSchema } from '../shared/profile.js';

export const editMember = {
  schema: editMemberSchema,
  async run({ input: { memberId, changes, confirmsSizes } }) {
    await requireMember(memberId);
    const update = buildProfileUpdate(changes, {
      by: 'staff',
      serverTime: FieldValue.serverTimestamp(),
      confirmsSizes,
    });
    await db.doc(`members/${memberId}`).update(update);
  },
};
