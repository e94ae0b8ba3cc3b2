import { randomUUID } from 'node:crypto';
import { db } from '../../functions/core/admin.js';
import { notify } from '../../functions/notifications/notify.js';

/** Notifies `person` once for each entry of `fieldsOfEach`, oldest first. */
export async function addNotifications(person, fieldsOfEach) {
  const batch = db.batch();
  const first = Date.now() - fieldsOfEach.length;
  fieldsOfEach.forEach((fields, place) => {
    const usual = {
      id: randomUUID(),
      kind: 'other',
      title: `Notice ${place + 1}`,
      target: { screen: 'Home', id: null },
    };
    notify(batch, { ...usual, memberIds: [person.id], now: new Date(first + place), ...fields });
  });
  await batch.commit();
}
