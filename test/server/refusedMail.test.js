import assert from 'node:assert/strict';
import { once } from 'node:events';
import { test } from 'node:test';
import { SMTPServer } from 'smtp-server';
import { retryMail } from '../../functions/mail/outbox.js';
import { DAY_MS } from '../../functions/shared/days.js';
import { LOOPBACK } from '../emulators/environment.js';
import { db } from '../support/database.js';
import { addMembers } from '../support/people.js';
import { resetAgency } from '../support/stack.js';

const [UNKNOWN, BUSY, GOOD] = ['unknown@example.com', 'busy@example.com', 'good@example.com'];
const REFUSALS = { [UNKNOWN]: 550, [BUSY]: 450 };

const inDays = (days) => new Date(Date.now() + days * DAY_MS);

test('a refused recipient holds nobody up, and is tried again unless the refusal is final', async (t) => {
  const tried = [];
  const smtp = new SMTPServer({
    disabledCommands: ['AUTH', 'STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, session, done) {
      tried.push(address);
      done(REFUSALS[address] && Object.assign(new Error('Refused'), { responseCode: REFUSALS[address] }));
    },
  });
  t.after(() => smtp.close());
  await once(smtp.listen(0, LOOPBACK), 'listening');
  process.env.KULIS_SMTP_PORT = smtp.server.address().port;

  await resetAgency();
  const members = await addMembers([UNKNOWN, BUSY, GOOD].map((email) => ({ email })));
  const memberIds = members.map(({ id }) => id);
  await db.doc('outbox/waiting').set({ memberIds, subject: 'News', attempts: 1, dueAt: inDays(1) });
  await retryMail(inDays(2));
  await retryMail(inDays(3));
  assert.deepEqual(tried, [UNKNOWN, BUSY, GOOD, BUSY]);
});
