import assert from 'node:assert/strict';
import { beforeEach, test } from 'node:test';
import { deliverEntry, queueMail, retryMail } from '../../functions/mail/outbox.js';
import { DAY_MS, MINUTE_MS } from '../../functions/shared/days.js';
import { db, readAll } from '../support/database.js';
import { mailTo, setMailOutage } from '../support/mailbox.js';
import { addNotifications } from '../support/notifications.js';
import { addMembers } from '../support/people.js';
import { eventually, resetAgency } from '../support/stack.js';

const later = (milliseconds) => new Date(Date.now() + milliseconds);
const mailCounts = (members) => Promise.all(members.map(async ({ email }) => (await mailTo(email)).length));
const outboxEmpties = () => eventually(async () => assert.deepEqual(await readAll('outbox'), []));

/** An entry whose first attempt is spent and whose second is a minute off, so the real trigger leaves it to the test. */
async function addWaitingEntry(members) {
  const ref = db.doc('outbox/waiting');
  await ref.set({ memberIds: members.map(({ id }) => id), subject: 'News', attempts: 1, dueAt: later(MINUTE_MS) });
  return ref;
}

beforeEach(resetAgency);

test('a notice goes to the contact address with its title, and without its body', async () => {
  const [member] = await addMembers([{ email: 'contact@example.com', signInEmail: 'sign-in@example.com' }]);
  await addNotifications(member, [{ title: 'Your call time has changed', body: '06:30 at Studio 4', mail: true }]);
  await outboxEmpties();
  assert.deepEqual(await mailTo('contact@example.com'), [
    {
      to: 'contact@example.com',
      subject: 'Your call time has changed',
      text: 'Your call time has changed\n\nOpen Kulis for the details.\n\nPera Model Ajans\n',
    },
  ]);
});

test('a repeated trigger mails nobody twice', async () => {
  const members = await addMembers([{}, {}]);
  const batch = db.batch();
  queueMail(batch, { id: 'news', memberIds: members.map(({ id }) => id), subject: 'News', now: new Date() });
  await batch.commit();
  await deliverEntry(db.doc('outbox/news_0'), new Date());
  await outboxEmpties();
  await deliverEntry(db.doc('outbox/news_0'), new Date());
  assert.deepEqual(await mailCounts(members), [1, 1]);
});

test('a trigger that repeats while a delivery holds the entry sends nothing', async () => {
  const members = await addMembers([{}]);
  await deliverEntry(await addWaitingEntry(members), new Date());
  assert.deepEqual(await mailCounts(members), [0]);
});

test('mail waits while the server is down, and goes out once when it is back', async () => {
  const members = await addMembers([{}, {}]);
  await addWaitingEntry(members);
  await setMailOutage(true);
  await retryMail(later(2 * MINUTE_MS));
  await setMailOutage(false);
  await retryMail(later(7 * MINUTE_MS));
  assert.deepEqual(await mailCounts(members), [0, 0]);

  await retryMail(later(13 * MINUTE_MS));
  await retryMail(later(DAY_MS));
  assert.deepEqual(await mailCounts(members), [1, 1]);
  assert.deepEqual(await readAll('outbox'), []);
});

test('the outbox gives up after eight attempts', async () => {
  const entry = await addWaitingEntry(await addMembers([{}]));
  await setMailOutage(true);
  const attempts = [];
  for (let days = 1; days <= 8; days += 1) {
    await retryMail(later(days * DAY_MS));
    attempts.push((await entry.get()).get('attempts'));
  }
  assert.deepEqual(attempts, [2, 3, 4, 5, 6, 7, 8, undefined]);
});

test('someone deactivated or erased meanwhile gets nothing, and holds nobody up', async () => {
  const members = await addMembers([{ status: 'inactive' }, { erasing: true }, {}]);
  await addWaitingEntry([{ id: 'gone' }, ...members]);
  await retryMail(later(2 * MINUTE_MS));
  assert.deepEqual(await mailCounts(members), [0, 0, 1]);
  assert.deepEqual(await readAll('outbox'), []);
});

test('news that replaces an entry during its delivery is still sent', async (t) => {
  const [member] = await addMembers([{}]);
  const entry = await addWaitingEntry([member]);
  const runTransaction = db.runTransaction.bind(db);
  t.mock.method(db, 'runTransaction').mock.mockImplementationOnce(async (claim) => {
    const claimed = await runTransaction(claim);
    await entry.update({ subject: 'Later news', attempts: 0, dueAt: new Date() });
    return claimed;
  });
  await deliverEntry(entry, later(2 * MINUTE_MS));
  await retryMail(later(3 * MINUTE_MS));
  const subjects = async () => (await mailTo(member.email)).map(({ subject }) => subject).sort();
  await eventually(async () => assert.deepEqual(await subjects(), ['Later news', 'News']));
});
