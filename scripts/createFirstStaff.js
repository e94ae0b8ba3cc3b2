// Makes an agency's first staff account and mails its temporary password. See docs/deploying.md.
import { randomUUID } from 'node:crypto';
import { parseArgs } from 'node:util';
import { newAccountSchema } from '../functions/shared/accounts.js';

const USAGE =
  'Usage: node --env-file=functions/.env.PROJECT scripts/createFirstStaff.js --project PROJECT --name "Full Name" --email ADDRESS';

function readArguments() {
  const text = { type: 'string' };
  const { project, name, email } = parseArgs({ options: { project: text, name: text, email: text } }).values;
  if (!project || !name || !email) throw new Error(USAGE);
  const { data: account, error } = newAccountSchema.safeParse({ fullName: name, email, role: 'staff' });
  if (error) throw new Error(error.issues[0].message);
  return { project, account };
}

async function inviteFirstStaff(account, now) {
  // Loaded only now, because the Admin SDK reads its project as it loads.
  const { changeSignInEmail } = await import('../functions/accounts/changeSignInEmail.js');
  const { issueTemporaryPassword } = await import('../functions/accounts/credentials.js');
  const { openAccount } = await import('../functions/accounts/openAccount.js');
  const { db } = await import('../functions/core/admin.js');
  const { recordsOf } = await import('../functions/core/records.js');

  const [first, second] = recordsOf(await db.collection('members').where('role', '==', 'staff').limit(2).get());
  if (!first) return openAccount({ ...account, id: randomUUID() }, now);
  if (second || !first.mustChangePassword) throw new Error('This agency has staff already. Add more from the app.');
  // A second run mends a mail that failed or went to a mistyped address.
  if (first.signInEmail === account.email) return issueTemporaryPassword(first, now);
  return changeSignInEmail.run({ input: { memberId: first.id, email: account.email }, now });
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
