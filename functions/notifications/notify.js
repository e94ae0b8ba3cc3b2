import { db } from '../core/admin.js';
import { queueMail } from '../mail/outbox.js';

/**
 * Adds a notification for each of `memberIds` to the transaction or batch that makes the change.
 * `id` names the occasion, so a repeat overwrites. `target` is `{ screen, id }`: a route and its `id` parameter.
 * With `mail`, the title also goes out by e-mail, so it must hold no amount, measurement, place or typed text.
 */
export function notify(
  writer,
  { id, memberIds, kind, title, body = '', target, aboutMemberId = null, mail = false, now },
) {
  for (const memberId of memberIds) {
    const notification = { memberId, kind, title, body, target, aboutMemberId, read: false, createdAt: now };
    writer.set(db.doc(`notifications/${id}_${memberId}`), notification);
  }
  if (mail) queueMail(writer, { id, memberIds, subject: title, now });
}

/** The recipients of a staff notification, which names its member only through `aboutMemberId`. */
export async function listStaffIds() {
  const staff = await db
    .collection('members')
    .where('role', '==', 'staff')
    .where('status', '==', 'active')
    .select()
    .get();
  return staff.docs.map(({ id }) => id);
}
