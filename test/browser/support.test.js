import { allowancePath, HOURLY_ALLOWANCES } from '../../functions/shared/allowances.js';
import { HOUR_MS } from '../../functions/shared/days.js';
import { db, readAll } from '../support/database.js';
import { MEDIA_URL } from '../support/media.js';
import { addMembers, addPerson, addStaff } from '../support/people.js';
import { sampleImage } from '../support/sampleFiles.js';
import { addLongThread, addMessage, addThread, handleThread } from '../support/threads.js';
import { withoutTriggers } from '../support/triggers.js';
import { chooseFile } from './support/files.js';
import { expect, test } from './support/test.js';

async function attachImage(phone) {
  await chooseFile(phone, 'Attach an image', { name: 'receipt.png', mimeType: 'image/png', buffer: sampleImage() });
  await phone.sees('Image attached');
}

async function send(phone, text) {
  await phone.fill({ Message: text });
  await phone.tap('Send');
}

/** Stops the three-second timer of a success, so that only the app can take it away. */
const holdToasts = ({ page }) =>
  page.evaluate(() => {
    const { setTimeout: start } = window;
    window.setTimeout = (work, delay, ...rest) => (delay === 3000 ? 0 : start(work, delay, ...rest));
  });

/** The whole of a message shows, above the toast. */
async function isClearOf(phone, toast, message) {
  await expect(async () => {
    const [below, above] = await Promise.all([
      phone.page.getByRole('alert').filter({ hasText: toast }).boundingBox(),
      phone.text(message).boundingBox(),
    ]);
    expect(above.y + above.height).toBeLessThan(below.y);
  }).toPass();
  await expect(phone.text(message)).toBeInViewport({ ratio: 1 });
}

const hasSent = (phone) => expect(phone.field('Message')).toHaveValue('');
const textsOf = async ({ id }) => (await readAll(`threads/${id}/messages`)).map(({ text }) => text).sort();

test('a member asks with an image, staff answer and close, and a new message reopens it', async ({ openPhone }) => {
  const [phone, desk] = await Promise.all([openPhone(await addPerson()), openPhone(await addStaff())]);
  await phone.tapTab('Profile');
  await phone.tap('Support');
  await phone.sees('No requests yet');
  await phone.tap('New request');
  await phone.fill({ Subject: 'March dues', Message: 'Has <b>this</b> arrived?' });
  await attachImage(phone);
  await phone.tap('Send request');
  await phone.sees('Choose one from the list.');
  await phone.choose('Category', 'Payment');
  await phone.tap('Send request');
  await phone.sees('Open');

  await desk.tapTab('Inbox');
  await desk.tap(/March dues İpek Işık · Payment/);
  await desk.sees('Has <b>this</b> arrived?');
  await desk.tap('Open the image');
  await desk.button('Share').waitFor();
  await desk.tap('Back');
  await send(desk, 'It has.');
  await phone.sees('It has.');
  await phone.sees('Answered');
  await expect.poll(async () => (await readAll('notifications')).filter(({ read }) => !read)).toEqual([]);
  await desk.tap('Close request');
  await desk.answer('Close request');
  await phone.sees('Closed');

  await send(phone, 'And April?');
  await desk.sees('And April?');
  await desk.sees('Open');
});

test('a toast covers no message, and good news stays on the page where it was read', async ({ openPhone }) => {
  const phone = await openPhone(await addPerson());
  await phone.visit('/new-request');
  await phone.fill({ Subject: 'March dues', Message: 'Has it arrived?' });
  await phone.choose('Category', 'Payment');
  await holdToasts(phone);
  await phone.tap('Send request');
  await isClearOf(phone, 'Request sent', 'Has it arrived?');

  await phone.tap('Back');
  await phone.sees(/^Hello/);
  await phone.sees('Request sent');
  await phone.tapTab('Profile');
  await phone.sees('Take polaroids');
  await phone.seesNo('Request sent');
});

test('acceptance 11: offline, a message is blocked with a toast, and cached threads stay visible', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const thread = await addThread(member, { subject: 'March dues', text: 'Hello' });
  const phone = await openPhone(member);
  await phone.visit('/support');
  await phone.tap(/March dues/);
  await phone.sees('Hello');

  await phone.goOffline();
  await phone.visit('/support');
  await phone.tap(/March dues/);
  await phone.sees('Hello');
  await send(phone, 'Anyone there?');
  await phone.sees(/You're offline/);
  await phone.goOnline();
  await phone.seesNo('Offline');
  await expect(phone.field('Message')).toHaveValue('Anyone there?');
  expect(await textsOf(thread)).toEqual(['Hello']);
});

test('a message sent twice by a retry appears once, and a retry that was edited keeps its text', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const thread = await addThread(member, { text: 'Hello' });
  const phone = await openPhone(member);
  await phone.page.clock.install();
  await phone.visit(`/support/${thread.id}`);
  await phone.sees('Hello');

  async function retryOnWeakSignal(text, retried) {
    let restoreSignal;
    const signal = new Promise((resolve) => (restoreSignal = resolve));
    await phone.page.route(/Firestore\/Write/, (route) => signal.then(() => route.continue()));
    await send(phone, text);
    await phone.page.clock.fastForward('10');
    await phone.sees(/Not confirmed yet/);
    await send(phone, retried);
    restoreSignal();
    await expect(phone.button('Send')).toBeEnabled();
  }

  await retryOnWeakSignal('Only once', 'Only once');
  await hasSent(phone);
  await expect(phone.text('Only once')).toHaveCount(1);
  expect(await phone.text(/not allowed|after all/).count()).toBe(0);

  await retryOnWeakSignal('Tuesday', 'Wednesday');
  await phone.sees(/first attempt was sent after all/);
  await expect(phone.field('Message')).toHaveValue('Wednesday');
  expect(await textsOf(thread)).toEqual(['Hello', 'Only once', 'Tuesday']);
});

test('a message that is too long or fails keeps its text and image', async ({ openPhone }) => {
  const member = await addPerson();
  const thread = await addThread(member, { subject: 'ş'.repeat(200), text: 'Hello' });
  const phone = await openPhone(member);
  await phone.visit(`/support/${thread.id}`);
  await expect(phone.text('Open')).toBeInViewport({ ratio: 1 });
  await send(phone, 'ş'.repeat(2001));
  await phone.sees('Use at most 2,000 characters. This has 2,001.');
  await expect(phone.field('Message')).toHaveValue('ş'.repeat(2001));

  await phone.page.route(
    ({ href }) => href.startsWith(MEDIA_URL),
    (route) => route.abort(),
  );
  await attachImage(phone);
  await send(phone, 'My receipt');
  await phone.sees(/could not be reached/);
  await phone.tap('Back');
  await phone.answer('Keep editing');

  await phone.page.unrouteAll();
  await phone.tap('Send');
  await hasSent(phone);
  await phone.button('Open the image').waitFor();
  expect(await textsOf(thread)).toEqual(['Hello', 'My receipt']);
});

test('a long thread opens at its newest message, follows new ones and pages back', async ({ openPhone }) => {
  const [member, staff] = await Promise.all([addPerson(), addStaff()]);
  const thread = await withoutTriggers(() => addLongThread(member, 40));
  const phone = await openPhone(member);
  const isInView = (text) => expect(phone.text(text)).toBeInViewport({ ratio: 1 });
  await phone.visit(`/support/${thread.id}`);
  await isInView('Message 40');
  await handleThread(staff, 'replyToThread', thread, { text: 'Message 41' });
  await isInView('Message 41');
  // What a keyboard leaves of the screen.
  await phone.page.setViewportSize({ width: 390, height: 500 });
  await isInView('Message 41');

  await phone.text('Message 41').hover();
  await expect(async () => {
    await phone.page.mouse.wheel(0, -1000);
    await expect(phone.text('Message 1')).toBeInViewport({ timeout: 200 });
  }).toPass({ intervals: [50] });
  await send(phone, 'Message 42');
  await hasSent(phone);
  await isInView('Message 42');
});

test('the inbox leads with the longest wait, warns of a deactivated member, and Close spares a new message', async ({
  openPhone,
}) => {
  const [staff, [member]] = await Promise.all([addStaff(), addMembers([{ status: 'inactive' }])]);
  const oldest = await addThread(member, { subject: 'Asked first', sentAt: new Date(Date.now() - 2 * HOUR_MS) });
  await addThread(member, { subject: 'Asked second', sentAt: new Date(Date.now() - HOUR_MS) });
  await addMessage(oldest, { text: 'Anyone?' });
  const desk = await openPhone(staff);
  await desk.tapTab('Inbox');
  await desk.sees('Asked second');
  const [first, second] = await Promise.all(
    ['first', 'second'].map((word) => desk.text(`Asked ${word}`).boundingBox()),
  );
  expect(first.y).toBeLessThan(second.y);

  await desk.tap(/Asked first/);
  await desk.sees(/This account is deactivated/);
  await desk.sees('Anyone?');
  await desk.tap('Close request');
  await addMessage(oldest, { text: 'One more thing' });
  await desk.answer('Close request');
  await desk.sees(/^Not closed/);
  await desk.sees('Open');
});

test('opening a thread clears its unread mark, its links open, and a spent allowance keeps the text', async ({
  openPhone,
}) => {
  const [member, staff] = await Promise.all([addPerson(), addStaff()]);
  const thread = await addThread(member);
  const unread = async () =>
    (await readAll('notifications')).filter(({ memberId, read }) => memberId === member.id && !read);
  await handleThread(staff, 'replyToThread', thread, { text: 'The form is at www.example.com/form, thanks.' });
  expect(await unread()).toHaveLength(1);
  const phone = await openPhone(member);
  await phone.visit(`/support/${thread.id}`);
  await expect.poll(unread).toEqual([]);

  await phone.page.context().route('https://www.example.com/**', (route) => route.fulfill({ body: 'Form' }));
  const [popup] = await Promise.all([
    phone.page.context().waitForEvent('page'),
    phone.role('link', 'example.com/form').click(),
  ]);
  await expect(popup).toHaveURL('https://www.example.com/form');
  await popup.close();

  await db.doc(allowancePath(member.id, 'messages')).set({ memberId: member.id, count: HOURLY_ALLOWANCES.messages });
  await send(phone, 'Thank you');
  await phone.sees('You can send 120 messages in an hour. Try again later.');
  await expect(phone.field('Message')).toHaveValue('Thank you');
});
