import { db, FieldValue } from '../core/admin.js';
import { drain } from '../core/drain.js';
import { ownedRecords } from '../core/memberData.js';
import { recordsOf } from '../core/records.js';
import { withCast, withFlags } from './cast.js';
import { ownProjectRef } from './storeProject.js';

const including = (collection, memberId) => db.collection(collection).where('memberIds', 'array-contains', memberId);

/** A member's bookings hold all that is theirs of a shoot, so there is nothing to export here. */
const casts = {
  name: 'shoots',
  erase: (memberId) =>
    drain(including('shoots', memberId), (transaction, stored) => {
      const shoot = stored.data();
      const others = shoot.memberIds.filter((id) => id !== memberId);
      const recast = withCast(shoot, others, (id) => shoot.optionIds.includes(id));
      transaction.set(stored.ref, { ...withFlags(recast), revision: shoot.revision + 1 });
    }),
};

const projects = {
  name: 'projects',
  read: async (memberId) => recordsOf(await db.collection(`members/${memberId}/ownProjects`).get()),
  erase(memberId) {
    const without = FieldValue.arrayRemove(memberId);
    return drain(including('projects', memberId), (transaction, { ref }) => {
      transaction.update(ref, { memberIds: without, listedIds: without, revision: FieldValue.increment(1) });
      transaction.delete(ownProjectRef(memberId, ref.id));
    });
  },
};

export const memberData = [casts, projects, ownedRecords('bookings'), ownedRecords('daysOff')];
