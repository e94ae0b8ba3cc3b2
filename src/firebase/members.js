import { doc, limit, orderBy, serverTimestamp, updateDoc } from 'firebase/firestore';
import { buildProfileUpdate } from '../../functions/shared/profile.js';
import { callAsStaff } from './actions';
import { firebase } from './client';
import { documentSource, listSource } from './sources';

export const memberSource = (memberId) => documentSource('members', memberId, { pinned: true });

export const rosterSource = () => listSource('members', 'all', [orderBy('sortKey')]);

export const rosterStartSource = (count) => listSource('members', `first=${count}`, [orderBy('sortKey'), limit(count)]);

export function saveOwnProfile(memberId, changes, { confirmsSizes = false } = {}) {
  const update = buildProfileUpdate(changes, { by: 'member', serverTime: serverTimestamp(), confirmsSizes });
  return updateDoc(doc(firebase.db, 'members', memberId), update);
}

export function saveMemberAsStaff(memberId, changes, { confirmsSizes = false } = {}) {
  return callAsStaff('editMember', { memberId, changes, confirmsSizes });
}
