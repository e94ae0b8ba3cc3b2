import { auth, db, FieldValue } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { isWritable } from '../core/records.js';
import { acceptPassword, endSessions, hasOwnPassword, randomText } from './credentials.js';

async function expirePassword({ id }) {
  const member = (await db.doc(`members/${id}`).get()).data();
  if (!isWritable(member)) return;
  const user = await auth.getUser(id);
  if (await hasOwnPassword(user, member)) {
    await acceptPassword(user);
    return;
  }
  await auth.updateUser(id, { password: randomText(40) });
  await endSessions(id, { member: { mustChangePassword: true }, credentials: { expiresAt: FieldValue.delete() } });
}

export async function expirePasswords(now) {
  const expired = await db.collection('credentials').where('expiresAt', '<=', now).limit(100).get();
  await attemptEach(expired.docs, expirePassword);
}
