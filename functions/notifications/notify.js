import { db, FieldPath } from '../core/admin.js';
import { dropMail, queueMail } from '../mail/outbox.js';
import { AGENCY_LANGUAGE, inLanguage } from '../shared/language.js';
import { bodyOf, NOTICE_TYPES, titleFactsOf, titleOf } from '../shared/notices/index.js';

const mailKey = (topic, targetId) => [topic, targetId].filter(Boolean).join('_');

/**
 * Adds a notification for each of `memberIds` to the transaction or batch that makes the change.
 * `id` names the occasion, so a repeat overwrites. `type` is a row of NOTICE_TYPES, and `values` its plain facts.
 * `mailAbout` lets one mail replace another about a different target, such as another day of the same job.
 */
export function notify(
  writer,
  { id, memberIds, type, values = {}, targetId = null, mailAbout = targetId, aboutMemberId = null, now },
) {
  const { kind, screen, mailTopic, letter = 'notice' } = NOTICE_TYPES[type];
  const notice = { type, values, target: { screen, id: targetId }, aboutMemberId };
  // For a phone whose release does not know this type.
  const storedWords = inLanguage(AGENCY_LANGUAGE, () => ({ title: titleOf(notice), body: bodyOf(notice) }));
  for (const memberId of memberIds) {
    const notification = { ...notice, ...storedWords, memberId, kind, read: false, createdAt: now };
    writer.set(db.doc(`notifications/${id}_${memberId}`), notification);
  }
  if (!mailTopic) return;
  const facts = { ...notice, mailAbout, values: titleFactsOf(values) };
  queueMail(writer, { key: mailKey(mailTopic, mailAbout), memberIds, letter, facts, now });
}

/** For mail that has stopped being true, when no new mail takes its place. */
export const withdrawMail = (writer, { mailTopic, targetId, memberIds }) =>
  dropMail(writer, { key: mailKey(mailTopic, targetId), memberIds });

/** The snapshots of everyone's notifications of an `occasion`, found by how their ids begin. */
export async function readNotices(transaction, occasion) {
  const byId = db.collection('notifications').orderBy(FieldPath.documentId());
  return (await transaction.get(byId.startAt(`${occasion}_`).endAt(`${occasion}_~`))).docs;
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
