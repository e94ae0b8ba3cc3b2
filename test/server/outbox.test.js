import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, test } from 'node:test';
import { retryMail } from '../../functions/areas.js';
import { notify, withdrawMail } from '../../functions/notifications/notify.js';
import { HOUR_MS } from '../../functions/shared/days.js';
import { db, readAll } from '../support/database.js';
import { mailTo, setMailOutage } from '../support/mailbox.js';
import { addMembers } from '../support/people.js';
import { eventually, functionsUrl, resetAgency, urlOf } from '../support/stack.js';

const subjectsTo = async (address) => (await mailTo(address)).map(({ subject }) => subject);
const outboxEmpties = () => eventually(async () => assert.deepEqual(await readAll('outbox'), []));
const allHaveFailed = () => eventually(async () => assert.ok((await readAll('outbox')).every(({ cause }) => cause)));

function tell(members, { count = 7, targetId = 'first' } = {}) {
  const batch = db.batch();
  const memberIds = members.map(({ id }) => id);
  notify(batch, { id: randomUUID(), memberIds, type: 'deletionDue', values: { count }, targetId, now: new Date() });
  return batch.commit();
}

beforeEach(resetAgency);

test("a notice goes to the contact address in its reader's language, with a link to its screen", async () => {
  const members = await addMembers([{ email: 'en@example.com', signInEmail: 'other@example.com' }, { language: 'tr' }]);
  await tell(members);
  await outboxEmpties();
  const [subject, link] = [
    'A deletion request is due within 7 days',
    `${functionsUrl}/open?to=DeletionRequest&id=first`,
  ];
  assert.deepEqual(await mailTo('en@example.com'), [
    { to: 'en@example.com', subject, text: `${subject}\n\nOpen Kulis for the details:\n${link}\n\nPera Model Ajans\n` },
  ]);
  assert.deepEqual(await subjectsTo(members[1].email), ['Bir silme talebinin süresi 7 gün içinde doluyor']);
});

test('the link leads to the app and nowhere else, whatever is put in it', async () => {
  const open = async (query, language) =>
    (
      await fetch(`${functionsUrl}/open?${new URLSearchParams(query)}`, { headers: { 'accept-language': language } })
    ).text();
  const page = await open({ to: 'Shoot', id: 'abc' }, 'tr-TR');
  assert.ok(page.includes(`href="${urlOf('app')}/open?to=Shoot&amp;id=abc"`));
  assert.match(page, /Kulis’i aç/);
  const abused = await open({ to: '//example.org', id: '"><b>' }, 'en-GB');
  assert.ok(abused.includes(`href="${urlOf('app')}/open?"`));
  assert.doesNotMatch(abused, /example\.org|<b>/);
});

test('later news replaces what an outage held back, and other news still goes', async () => {
  const members = await addMembers([{}]);
  await setMailOutage(true);
  await tell(members);
  await tell(members, { count: 1, targetId: 'second' });
  await tell(members, { count: 3, targetId: 'third' });
  await allHaveFailed();
  await setMailOutage(false);

  await tell(members, { count: 0 });
  const batch = db.batch();
  withdrawMail(batch, { mailTopic: 'deletion', targetId: 'third', memberIds: [members[0].id] });
  await batch.commit();
  await retryMail(new Date(Date.now() + HOUR_MS));
  await outboxEmpties();
  assert.deepEqual(await subjectsTo(members[0].email), [
    'A deletion request is overdue',
    'A deletion request is due within 1 day',
  ]);
});

test('someone deactivated, erased or not yet invited gets nothing, and holds nobody up', async () => {
  const members = await addMembers([
    { status: 'inactive' },
    { erasing: true },
    { invitation: 'none', mustChangePassword: true },
    {},
  ]);
  await tell([{ id: 'gone' }, ...members]);
  await outboxEmpties();
  assert.deepEqual(await Promise.all(members.map(async ({ email }) => (await mailTo(email)).length)), [0, 0, 0, 1]);
});

test("a minor's mail names them and is copied to the guardian, once, and an adult's is not", async () => {
  const child = { birthDate: `${new Date().getFullYear() - 10}-01-01` };
  const guardianAt = (name) => ({ name: 'Aylin Kaya', phone: null, email: `${name}@example.com` });
  await tell(
    await addMembers([
      { ...child, email: 'child@example.com', guardian: guardianAt('mother') },
      { ...child, email: 'shared@example.com', guardian: guardianAt('shared') },
      { birthDate: '1990-01-01', guardian: guardianAt('former') },
    ]),
  );
  await outboxEmpties();
  const counts = ['child', 'mother', 'shared', 'former'].map(
    async (name) => (await mailTo(`${name}@example.com`)).length,
  );
  assert.deepEqual(await Promise.all(counts), [1, 1, 1, 0]);
  assert.deepEqual(await subjectsTo('mother@example.com'), ['İpek Işık · A deletion request is due within 7 days']);
});
