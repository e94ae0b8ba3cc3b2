import { doc, documentId, serverTimestamp, updateDoc, where } from 'firebase/firestore';
import { buildProfileUpdate } from '../../functions/shared/profile.js';
import { callAsStaff } from './actions';
import { firebase } from './client';
import { documentSource, listSource } from './sources';

export const memberSource = (memberId) => documentSource('members', memberId, { pinned: true });

/** Firestore's limit for an `in` filter. */
export const MOST_BY_ID = 30;

export const membersByIdSource = (ids) => ({
  ...listSource('members', `ids=${ids}`, [where(documentId(), 'in', ids)]),
  listedAs: {
    prefix: 'members?',
    pickFrom(members) {
      const wanted = new Set(ids);
      const found = members.filter(({ id }) => wanted.has(id));
      return found.length === ids.length ? found : undefined;
    },
  },
});

export function saveOwnProfile(memberId, changes, { confirmsSizes = false } = {}) {
  const update = buildProfileUpdate(changes, { by: 'member', serverTime: serverTimestamp(), confirmsSizes });
  return updateDoc(doc(firebase.db, 'members', memberId), update);
}

export function saveMemberAsStaff(memberId, changes, { confirmsSizes = false } = {}) {
  return callAsStaff('editMember', { memberId, changes, confirmsSizes });
}
