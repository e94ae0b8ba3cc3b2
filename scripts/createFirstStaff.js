// Mails a temporary password for a staff account, while the agency has none that works. See docs/deploying.md.
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { newAccountSchema } from '../functions/shared/accounts.js';

const USAGE =
  'Usage: node --env-file=functions/.env.PROJECT scripts/createFirstStaff.js --project PROJECT --name "Full Name" --email ADDRESS [--language tr|en]';

function readArguments() {
  const text = { type: 'string' };
  const options = { project: text, name: text, email: text, language: text };
  const { project, name, email, language } = parseArgs({ options }).values;
  if (!project || !name || !email) throw new Error(USAGE);
  const { data: account, error } = newAccountSchema.safeParse({ fullName: name, email, role: 'staff', language });
  if (error) throw new Error(error.issues[0].message);
  return { project, account };
}

async function inviteFirstStaff(account, now) {
  // Loaded only now, because the Admin SDK reads its project as it loads.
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

try {
  const { project, account } = readArguments();
  process.env.GOOGLE_CLOUD_PROJECT = project;
  const { mailed } = await inviteFirstStaff(account, new Date());
  if (!mailed)
    throw new Error('The account exists, but its email could not be sent. Check the SMTP settings and run this again.');
  console.log(`A temporary password is on its way to ${account.email}.`);
} catch (error) {
  console.error(error.message);
  process.exitCode = 1;
}
