// Mails a temporary password for a staff account, while the agency has none that works. See docs/deploying.md.
import { randomUUID } from 'node:crypto';
import { newAccountSchema } from '../functions/shared/accounts.js';
import { runForOperator } from './operator.js';

const TEXT = { type: 'string' };
const COMMAND = {
  usage: 'node scripts/createFirstStaff.js --project PROJECT --name "Full Name" --email ADDRESS [--language tr|en]',
  options: { name: TEXT, email: TEXT, language: TEXT },
  required: ['name', 'email'],
};

async function inviteFirstStaff(account, now) {
  const { reactivateAccount } = await import('../functions/accounts/accountStatus.js');
  const { changeSignInEmail } = await import('../functions/accounts/addresses.js');
  const { workingStaff } = await import('../functions/accounts/guards.js');
  const { inviteNow } = await import('../functions/accounts/invitations.js');
  const { openAccount } = await import('../functions/accounts/openAccount.js');
  const { db } = await import('../functions/core/admin.js');
  const { recordsOf, requireMember } = await import('../functions/core/records.js');

  if (!(await workingStaff().limit(1).get()).empty) {
    throw new Error('This agency has staff already. Add more from the app.');
  }
  const staff = recordsOf(await db.collection('members').where('role', '==', 'staff').get());
  const named = staff.find(({ signInEmail }) => signInEmail === account.email);
  if (named) {
    await reactivateAccount.run({ input: { memberId: named.id } });
    return inviteNow(await requireMember(named.id), now);
  }
  // The agency's only invitation went to a mistyped address.
  if (staff.length === 1 && staff[0].status === 'active') {
    return changeSignInEmail.run({ input: { memberId: staff[0].id, email: account.email }, now });
  }
  return openAccount({ ...account, id: randomUUID() }, now);
}

await runForOperator(COMMAND, async ({ name, email, language }) => {
  const { data: account, error } = newAccountSchema.safeParse({ fullName: name, email, role: 'staff', language });
  if (error) throw new Error(error.issues[0].message);
  const { mailed } = await inviteFirstStaff(account, new Date());
  if (mailed) return `A temporary password is on its way to ${account.email}.`;
  throw new Error('The account exists, but its email could not be sent. Check the SMTP settings and run this again.');
});
