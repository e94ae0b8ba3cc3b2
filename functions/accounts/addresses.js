import { db } from '../core/admin.js';
import { isWritable, requireMember } from '../core/records.js';
import { updateMember } from '../core/updateMember.js';
import { signed } from '../mail/composeNotice.js';
import { queueMail } from '../mail/outbox.js';
import { emailSchema } from '../shared/accounts.js';
import { recordId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { hasJoined, isUninvited } from '../shared/member.js';
import { endSessions, moveSignIn } from './credentials.js';
import { requireFreeAddress } from './guards.js';
import { inviteNow } from './invitations.js';

/** It does not name the new address: the old mailbox may no longer be the member's. */
export const addressChanged = {
  compose: (member, { address, use }) => ({
    to: [address],
    subject: t(`accounts.mail.changedSubject.${use}`),
    text: signed(t(`accounts.mail.changed.${use}`), t('accounts.mail.ifUnexpected')),
  }),
};

function tellOldAddress(writer, { memberId, address, use, now }) {
  const key = `${use}Changed-${now.getTime()}`;
  queueMail(writer, { key, memberIds: [memberId], letter: 'addressChanged', facts: { address, use }, now });
}

/** Members write their own contact address, so only the trigger sees it change. */
export async function followContactAddress({ at, memberId, before, after }) {
  if (before.email === after.email || !hasJoined(before)) return;
  await db.runTransaction(async (transaction) => {
    if (!isWritable((await transaction.get(db.doc(`members/${memberId}`))).data())) return;
    tellOldAddress(transaction, { memberId, address: before.email, use: 'contact', now: at.toDate() });
  });
}

export const changeSignInEmail = {
  schema: emailSchema.extend({ memberId: recordId }),
  // Whoever holds the address can reset the password, so this hands over the account.
  needsRecentSignIn: () => true,
  async run({ input: { memberId, email }, now }) {
    const member = await requireMember(memberId);
    if (member.signInEmail === email) return null;
    // Before the first sign-in the old address is a mistake: it must get no notices and keep no working password.
    const isMistake = !hasJoined(member) && member.email === member.signInEmail;
    const addresses = { signInEmail: email, ...(isMistake && { email }) };
    await db.runTransaction(async (transaction) => {
      await requireFreeAddress(email, transaction);
      const user = await moveSignIn(memberId, email);
      updateMember(transaction, memberId, addresses);
      if (hasJoined(member) || user?.metadata.lastSignInTime) {
        tellOldAddress(transaction, { memberId, address: member.signInEmail, use: 'signIn', now });
      }
    });
    if (!hasJoined(member) && !isUninvited(member)) return inviteNow({ ...member, ...addresses }, now);
    await endSessions(memberId);
    return null;
  },
};
