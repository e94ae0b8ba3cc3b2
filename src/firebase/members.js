import { doc, documentId, serverTimestamp, updateDoc } from 'firebase/firestore';
import { buildProfileUpdate } from '../../functions/shared/profile.js';
import { callAsStaff } from './actions';
import { firebase } from './client';
import { documentSource, listSource, where } from './sources';

export const memberSource = (memberId) => documentSource('members', memberId, { pinned: true });

/** Firestore's limit for an `in` filter. */
export const MOST_BY_ID = 30;

/** The whole documents of any number of members. */
export const membersByIdSource = (ids) => ({
  ...listSource('members', `ids=${ids}`, []),
  listen(onData, onError) {
    if (ids.length === 0) onData([]);
    const groups = Array.from({ length: Math.ceil(ids.length / MOST_BY_ID) });
    const stops = groups.map((_, place) => {
      const some = ids.slice(place * MOST_BY_ID, (place + 1) * MOST_BY_ID);
      return listSource('members', `ids=${some}`, [where(documentId(), 'in', some)]).listen(
        (members) => {
          groups[place] = members;
          if (groups.every(Boolean)) onData(groups.flat());
        },
        (error) => {
          stop();
          onError(error);
        },
      );
    });
    const stop = () => stops.forEach((stopGroup) => stopGroup());
    return stop;
  },
});

export function saveOwnProfile(memberId, changes, { confirmsSizes = false } = {}) {
  const update = buildProfileUpdate(changes, { by: 'member', serverTime: serverTimestamp(), confirmsSizes });
  return updateDoc(doc(firebase.db, 'members', memberId), update);
}

export function saveMemberAsStaff(memberId, changes, { confirmsSizes = false } = {}) {
  return callAsStaff('editMember', { memberId, changes, confirmsSizes });
}

export const attachSetcard = (input) => callAsStaff('attachSetcard', input);

export const staffNoteSource = (memberId) => documentSource('staffNotes', memberId);

export const saveStaffNote = (input) => callAsStaff('saveStaffNote', input);
