import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { beforeEach, describe, test } from 'node:test';
import { wordNotice } from '../../functions/shared/notices/index.js';
import { receiveMessage } from '../../functions/support/receiveMessage.js';
import { db, readAll, readRecord } from '../support/database.js';
import { mailTo } from '../support/mailbox.js';
import { actAs, addMembers } from '../support/people.js';
import { addFile } from '../support/sampleFiles.js';
import { eventually, resetAgency } from '../support/stack.js';
import { addMessage, addThread, handleThread } from '../support/threads.js';

let member, staff, thread;

const statusOf = async () => (await readRecord(`threads/${thread.id}`)).status;
const messages = () => readAll(`threads/${thread.id}/messages`);
const noticesTo = async ({ id }) => (await readAll('notifications')).filter(({ memberId }) => memberId === id);
const titlesTo = async (person) => (await noticesTo(person)).map((notice) => wordNotice(notice).title);
const staffAreTold = (title) => eventually(async () => assert.deepEqual(await titlesTo(staff), [title]));
const reply = (input) => handleThread(staff, 'replyToThread', thread, { text: 'It has.', ...input });
const close = (input) => handleThread(staff, 'closeThread', thread, input);
const unreadOf = async (person) => (await noticesTo(person)).filter(({ read }) => !read).length;

/** A member's message as of now on the database's clock, whose trigger the test delivers when it likes. */
async function undelivered() {
  const { readTime: sentAt } = await db.doc(`threads/${thread.id}`).get();
  return { id: randomUUID(), threadId: thread.id, memberId: member.id, senderRole: 'member', sentAt };
}

describe('support', () => {
  beforeEach(async () => {
    await resetAgency();
    [member, staff] = await addMembers([{}, { role: 'staff' }]);
    thread = await addThread(member);
    await staffAreTold('New support request');
  });

  test('a new request tells staff who it is about, by id only', async () => {
    const [notice] = await noticesTo(staff);
    assert.deepEqual(
      [notice.type, notice.aboutMemberId, notice.target],
      ['threadOpened', member.id, { screen: 'SupportThread', id: thread.id }],
    );
    assert.ok(!JSON.stringify(notice).includes(member.fullName));
  });

  test('a reply marks it answered and tells the member, by a mail that holds none of the text', async () => {
    await reply();
    assert.equal(await statusOf(), 'answered');
    assert.equal((await noticesTo(member)).length, 1);
    assert.ok(!JSON.stringify(await messages()).includes(staff.id));
    await eventually(async () => assert.equal((await mailTo(member.email)).length, 1));
    assert.doesNotMatch(JSON.stringify(await mailTo(member.email)), /It has|March invoice/);
  });

  test('a thread has one notification, which each reply makes unread again', async () => {
    await reply();
    await actAs(member, 'markAllNotificationsRead');
    await reply();
    assert.deepEqual(
      (await noticesTo(member)).map(({ read }) => read),
      [false],
    );
  });

  test('closing does not hide a reply that the member has yet to read', async () => {
    await reply();
    await close();
    assert.deepEqual(await titlesTo(member), ['The agency replied to your request and closed it']);
    await reply();
    await actAs(member, 'markAllNotificationsRead');
    await close();
    assert.deepEqual(await titlesTo(member), ['The agency closed your request']);
  });

  test('a reply sent twice appears once', async () => {
    const requestId = randomUUID();
    await reply({ requestId });
    await reply({ requestId });
    await assert.rejects(reply({ requestId, text: 'It has not.' }), /first attempt was saved/);
    assert.equal((await messages()).length, 2);
  });

  for (const [status, act] of Object.entries({ answered: reply, closed: close })) {
    test(`a member's message reopens a thread that is ${status}`, async () => {
      await act();
      assert.equal(await statusOf(), status);
      await addMessage(thread, { text: 'One more thing' });
      await staffAreTold('New support message');
      assert.equal(await statusOf(), 'open');
    });

    test(`a late trigger leaves alone a thread that was read and since ${status}`, async () => {
      const late = await undelivered();
      await act();
      await receiveMessage(late);
      assert.deepEqual([await statusOf(), await unreadOf(staff)], [status, 0]);
    });

    test(`a thread that is ${status} is unread for its member, and for no colleague`, async () => {
      const [colleague] = await addMembers([{ role: 'staff' }]);
      await receiveMessage(await undelivered());
      assert.equal(await unreadOf(colleague), 1);
      await act();
      assert.deepEqual([await unreadOf(member), await unreadOf(colleague)], [1, 0]);
    });
  }

  test('a reply or a close that crosses a new message does not bury it', async () => {
    await addMessage(thread, { text: 'One more thing' });
    await assert.rejects(close({ lastSeenId: thread.id }), /has just written again/);
    await reply({ lastSeenId: thread.id });
    await staffAreTold('New support message');
    assert.deepEqual([await statusOf(), await unreadOf(staff), (await messages()).length], ['open', 1, 3]);
  });

  test('a thread has waited since its first unanswered message', async () => {
    await reply();
    const [first, second] = [await undelivered(), await undelivered()];
    for (const message of [first, second]) await receiveMessage(message);
    assert.deepEqual((await readRecord(`threads/${thread.id}`)).waitingSince, first.sentAt);
  });

  test('a repeated or overtaken trigger changes nothing', async () => {
    const [earlier, later] = [await undelivered(), await undelivered()];
    await receiveMessage(later);
    for (const { id } of await noticesTo(staff)) await db.doc(`notifications/${id}`).update({ read: true });
    const readState = () => Promise.all([readAll('threads'), readAll('notifications')]);
    const state = await readState();
    for (const message of [later, earlier, ...(await messages())]) await receiveMessage(message);
    assert.deepEqual(await readState(), state);
  });

  test('only staff reply and close', async () => {
    for (const action of ['replyToThread', 'closeThread'])
      await assert.rejects(actAs(member, action, { threadId: thread.id, text: 'Done' }), /Only agency staff/);
  });

  test("a reply needs a thread and 1 to 2,000 characters, and its image must be in that member's support files", async () => {
    await assert.rejects(reply({ threadId: 'missing' }), /no longer exists/);
    await assert.rejects(reply({ text: ' \n' }), /cannot be empty/);
    await assert.rejects(reply({ text: 'ş'.repeat(2001) }), /at most 2,000 characters. This has 2,001/);
    for (const [owner, folder] of [
      [staff, 'support'],
      [member, 'photo'],
    ])
      await assert.rejects(reply({ imageKey: await addFile(owner.id, folder) }), { code: 'failed-precondition' });

    const imageKey = await addFile(member.id, 'support');
    await reply({ text: 'ş'.repeat(2000), imageKey });
    const replies = (await messages()).filter(({ senderRole }) => senderRole === 'staff');
    assert.deepEqual(
      replies.map((sent) => sent.imageKey),
      [imageKey],
    );
  });
});
