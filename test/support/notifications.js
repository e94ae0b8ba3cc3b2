import { randomUUID } from 'node:crypto';
import { db } from '../../functions/core/admin.js';

/** Stores a notification with words of its own, as a later release's types show, for each of `fieldsOfEach`, oldest first. */
export async function addNotifications({ id: memberId }, fieldsOfEach) {
  const batch = db.batch();
  const first = Date.now() - fieldsOfEach.length;
  fieldsOfEach.forEach(({ id = randomUUID(), ...fields }, place) =>
    batch.set(db.doc(`notifications/${id}_${memberId}`), {
      ...{ memberId, type: 'fromALaterRelease', kind: 'other', title: `Notice ${place + 1}`, body: '' },
      ...{ target: { screen: 'Home', id: null }, aboutMemberId: null, read: false, createdAt: new Date(first + place) },
      ...fields,
    }),
  );
  await batch.commit();
}
