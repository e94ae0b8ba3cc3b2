import { auth } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { emailSchema } from '../shared/accounts.js';
import { recordId } from '../shared/fields.js';
import { endSessions, issueTemporaryPassword } from './credentials.js';
import { refuseTakenEmail } from './guards.js';

export const changeSignInEmail = {
  schema: emailSchema.extend({ memberId: recordId }),
  // Whoever holds the address can reset the password, so this hands over the account.
  needsRecentSignIn: () => true,
  async run({ input: { memberId, email }, now }) {
    const member = await requireMember(memberId);
    if (member.signInEmail === email) return null;
    await auth.updateUser(memberId, { email }).catch(refuseTakenEmail);
    // Before the first sign-in the old address is a mistake: it must get no notices and keep no working password.
    const isUnclaimed = member.mustChangePassword;
    const contact = isUnclaimed && member.email === member.signInEmail ? { email } : {};
    await endSessions(memberId, { member: { signInEmail: email, ...contact } });
    return isUnclaimed ? issueTemporaryPassword({ id: memberId, signInEmail: email }, now) : null;
  },
};
