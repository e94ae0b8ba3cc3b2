// The mail run in this process, against a mail server that each test shapes.
import assert from 'node:assert/strict';
import { once } from 'node:events';
import { beforeEach, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { retryMail, runSweep } from '../../functions/areas.js';
import mailArea from '../../functions/mail/index.js';
import { queueMail } from '../../functions/mail/outbox.js';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../../functions/shared/days.js';
import { LOOPBACK } from '../emulators/environment.js';
import { db, readAll, readRecord } from '../support/database.js';
import { actAs, addMembers } from '../support/people.js';
import { eventually, resetAgency } from '../support/stack.js';

/** Counted from tomorrow, so that the emulator's own run finds nothing due. */
const atHour = (hour) => new Date(Date.now() + DAY_MS + hour * HOUR_MS);
const refusal = (responseCode, message) => Object.assign(new Error(message), { responseCode });
const addAddresses = (names) => addMembers(names.map((name) => ({ email: `${name}@example.com` })));

async function queue(members, { count = 7, ...mail } = {}) {
  const batch = db.batch();
  const facts = { type: 'deletionDue', values: { count }, target: { screen: 'Home' } };
  const memberIds = members.map(({ id }) => id);
  queueMail(batch, { key: 'news', memberIds, letter: 'notice', facts, now: atHour(0), ...mail });
  await batch.commit();
}

async function openMailServer(context, { beforeAccepting, ...options } = {}) {
  const mails = [];
  const smtp = new SMTPServer({
    authOptional: true,
    allowInsecureAuth: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    closeTimeout: 100,
    async onData(stream, { id: connection, hostNameAppearsAs: greeting, envelope }, done) {
      const { subject, messageId } = await simpleParser(stream);
      mails.push({ to: envelope.rcptTo[0].address, subject, messageId, connection, greeting, at: Date.now() });
      done(await beforeAccepting?.(mails));
    },
    ...options,
  });
  context.after(() => smtp.close());
  await once(smtp.listen(0, LOOPBACK), 'listening');
  process.env.KULIS_SMTP_PORT = smtp.server.address().port;
  return mails;
}

beforeEach(() => {
  Object.assign(process.env, { KULIS_SMTP_USER: '', KULIS_MAILS_PER_MINUTE: '3000' });
  return resetAgency();
});

test('only a recipient status marks an address as dead, and staff are told whose', async (context) => {
  const REFUSALS = {
    'unknown@example.com': refusal(550, '5.1.1 No such user'),
    'full@example.com': refusal(452, '4.2.2 Mailbox full'),
    'relay@example.com': refusal(550, 'Relay not permitted'),
  };
  const mails = await openMailServer(context, { onRcptTo: ({ address }, session, done) => done(REFUSALS[address]) });
  const [staff] = await addMembers([{ role: 'staff' }]);
  const members = await addAddresses(['unknown', 'full', 'relay', 'good']);
  await queue(members);
  await retryMail(atHour(1));

  assert.deepEqual(
    mails.map(({ to }) => to),
    ['good@example.com'],
  );
  assert.deepEqual(
    (await readAll('outbox')).map(({ memberId }) => memberId).sort(),
    [members[1].id, members[2].id].sort(),
  );
  const { address, cause } = (await readRecord(`members/${members[0].id}`)).mailProblem;
  assert.deepEqual([address, cause], ['unknown@example.com', 'address']);
  const told = (await readAll('notifications')).map((notice) => [notice.memberId, notice.type, notice.aboutMemberId]);
  assert.deepEqual(told, [[staff.id, 'mailBounced', members[0].id]]);

  delete REFUSALS['unknown@example.com'];
  await queue([members[0]]);
  await retryMail(atHour(1));
  assert.equal((await readRecord(`members/${members[0].id}`)).mailProblem, undefined);
});

test('a refused sender loses none of 25 mails, and staff hear of it once', async (context) => {
  let answer = refusal(553, '5.7.1 Sender address rejected');
  const mails = await openMailServer(context, { onRcptTo: (recipient, session, done) => done(answer) });
  await addMembers([{ role: 'staff' }]);
  await queue(await addMembers(Array(25).fill({})));
  for (const hour of [1, 2, 3, 4]) await runSweep(atHour(hour));
  assert.deepEqual(
    (await readAll('notifications')).map(({ type }) => type).filter((type) => type.startsWith('mail')),
    ['mailStuck'],
  );

  answer = null;
  await retryMail(atHour(6));
  assert.equal(new Set(mails.filter(({ subject }) => subject.includes('7 days')).map(({ to }) => to)).size, 25);
});

test('staff hear of an outage after three runs, however long the queue is', async (context) => {
  await openMailServer(context, { onConnect: (session, done) => done(refusal(421, 'Try later')) });
  await addMembers([{ role: 'staff' }]);
  await queue(await addMembers(Array(30).fill({})), { isBulk: true });
  const isWarned = [];
  for (const hour of [1, 2, 3]) {
    await retryMail(atHour(hour));
    await Promise.all(mailArea.sweepSteps.map((step) => step(atHour(hour))));
    isWarned.push((await readAll('notifications')).some(({ type }) => type === 'mailStuck'));
  }
  assert.deepEqual(isWarned, [false, false, true]);
});

test('mail is given up after two days, which marks its member', async (context) => {
  await openMailServer(context, { onConnect: (session, done) => done(refusal(421, 'Try later')) });
  const [member] = await addAddresses(['waiting']);
  await queue([member]);
  await retryMail(atHour(47));
  assert.equal((await readAll('outbox')).length, 1);
  await retryMail(atHour(49));
  assert.deepEqual(await readAll('outbox'), []);
  assert.equal((await readRecord(`members/${member.id}`)).mailProblem.cause, 'unreachable');
});

test('a server that takes nine seconds gives everyone one copy', async (context) => {
  const mails = await openMailServer(context, { beforeAccepting: ({ length }) => sleep(length === 1 ? 9000 : 0) });
  const members = await addAddresses(['a', 'b', 'c']);
  await queue(members);
  await retryMail(atHour(1));
  await retryMail(atHour(3));
  assert.deepEqual(
    mails.map(({ to }) => to).sort(),
    members.map(({ email }) => email),
  );
});

test('a retry keeps its Message-ID', async (context) => {
  const mails = await openMailServer(context, {
    beforeAccepting: ({ length }) => length === 1 && refusal(451, 'Later'),
  });
  await queue(await addAddresses(['a']));
  await retryMail(atHour(1));
  await retryMail(atHour(2));
  assert.equal(mails.length, 2);
  assert.equal(mails[0].messageId, mails[1].messageId);
});

test('news that replaces a mail while it is being sent arrives after it', async (context) => {
  const members = await addAddresses(['a']);
  const mails = await openMailServer(context, {
    beforeAccepting: ({ length }) => length === 1 && queue(members, { count: 0 }),
  });
  await queue(members);
  await retryMail(atHour(1));
  assert.deepEqual(
    mails.map(({ subject }) => subject),
    ['A deletion request is due within 7 days', 'A deletion request is overdue'],
  );
});

test("two runs at once send each mail once, on one login, in the sender's name, bulk last", async (context) => {
  Object.assign(process.env, { KULIS_SMTP_USER: 'agency', KULIS_SMTP_PASSWORD: 'with#hash' });
  const onAuth = context.mock.fn(({ password }, session, done) => done(null, { user: password === 'with#hash' }));
  const mails = await openMailServer(context, { onAuth });
  await queue(await addMembers(Array(20).fill({})), { isBulk: true });
  await queue(await addAddresses(['urgent']));
  await Promise.all([retryMail(atHour(1)), retryMail(atHour(1))]);

  assert.equal(mails.length, 21);
  assert.equal(mails[0].to, 'urgent@example.com');
  assert.equal(onAuth.mock.callCount(), 1);
  assert.deepEqual([...new Set(mails.map(({ greeting }) => greeting))], ['example.com']);
});

test('the pace holds from one run to the next, and news that comes during the wait goes instead', async (context) => {
  process.env.KULIS_MAILS_PER_MINUTE = '2';
  const mails = await openMailServer(context);
  const members = await addAddresses(['a']);
  await queue(members);
  const freeAt = Date.now() + 8000;
  await db.doc('sweeps/mail').set({ sentAt: [freeAt - MINUTE_MS, Date.now()] });
  const run = retryMail(atHour(1));
  await eventually(async () => assert.ok((await readRecord('sweeps/mail')).heldUntil));
  await sleep(1000);
  await queue(members, { count: 0 });
  await run;
  assert.deepEqual(
    mails.map(({ subject, at }) => [subject, at >= freeAt]),
    [['A deletion request is overdue', true]],
  );
});

test('a test mail tells staff what the server said', async (context) => {
  let answer = refusal(553, '5.7.1 Sender address rejected');
  const mails = await openMailServer(context, { onMailFrom: (sender, session, done) => done(answer) });
  const [staff, member] = await addMembers([{ role: 'staff' }, {}]);
  const failed = { to: staff.email, cause: 'refused', answer: '553 5.7.1 Sender address rejected' };
  assert.deepEqual(await actAs(staff, 'sendTestMail'), failed);
  answer = null;
  assert.deepEqual(await actAs(staff, 'sendTestMail'), { to: staff.email });
  assert.equal(mails[0].subject, 'A test from Kulis');
  await assert.rejects(actAs(member, 'sendTestMail'), /Only agency staff/);
});
