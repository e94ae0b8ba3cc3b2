import { readFileSync } from 'node:fs';
import { MEGABYTE } from '../../functions/shared/files.js';
import { listStoredKeys, MEDIA_URL } from '../support/media.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { addFile, padTo, sampleImage, samplePdf } from '../support/sampleFiles.js';
import { chooseFile, listSavedFiles, recordMediaRequests } from './support/files.js';
import { expect, test } from './support/test.js';

const PDF = { name: 'ipek.pdf', mimeType: 'application/pdf', buffer: samplePdf('Setcard') };
const PNG = { name: 'ipek.png', mimeType: 'image/png', buffer: sampleImage() };

const pictureOn = (phone) => phone.role('img', 'Setcard');

async function addMemberWithSetcard() {
  const [member, staff] = await Promise.all([addPerson({ waistCm: 60 }), addStaff()]);
  const setcardKey = await addFile(member.id, 'setcard');
  await actAs(staff, 'attachSetcard', { memberId: member.id, setcardKey });
  return { member, staff, setcardKey };
}

test('acceptance 3: with no setcard the empty state shows, until staff upload one', async ({ openPhone }) => {
  const [phone, desk] = await Promise.all([addPerson().then(openPhone), addStaff().then(openPhone)]);
  await phone.tapTab('Profile');
  await phone.tap('Setcard');
  await phone.sees('Your setcard will appear once the agency uploads it.');

  await desk.tap(/İpek Işık/);
  await desk.tap(/^Setcard.*Not uploaded yet/);
  await chooseFile(desk, 'Upload setcard', PDF);
  await desk.sees('Setcard saved');
  await expect(phone.page.getByTitle('Setcard')).toBeVisible();

  const [download] = await Promise.all([phone.page.waitForEvent('download'), phone.tap('Share')]);
  expect(download.suggestedFilename()).toBe('İpek Işık setcard.pdf');
  expect(readFileSync(await download.path()).equals(PDF.buffer)).toBe(true);
});

test('staff see that sizes have changed, and only a whole, valid file replaces the setcard', async ({ openPhone }) => {
  const { member, staff, setcardKey } = await addMemberWithSetcard();
  await actAs(staff, 'editMember', { memberId: member.id, changes: { waistCm: 63 } });
  const desk = await openPhone(staff);
  await desk.tap(/İpek Işık/);
  await desk.tap(/^Setcard.*before sizes changed.*Out of date/);
  await expect(pictureOn(desk)).toBeVisible();
  expect(await listSavedFiles(desk)).toEqual([]);

  const requests = recordMediaRequests(desk);
  await chooseFile(desk, 'Replace setcard', { ...PDF, buffer: Buffer.from('PK a Word file, renamed') });
  await desk.sees('This file is not a JPEG, PNG or PDF. Choose another.');
  await chooseFile(desk, 'Replace setcard', { ...PDF, buffer: padTo(10.5 * MEGABYTE, PDF.buffer) });
  await desk.sees('This file is 10.5 MB. Choose one of at most 10 MB.');
  expect(requests).toEqual([]);

  await desk.page.route(`${MEDIA_URL}**`, (route) => route.abort('connectionreset'), { times: 1 });
  await chooseFile(desk, 'Replace setcard', PNG);
  await desk.answer('Replace');
  await desk.sees(/The file store could not be reached/);
  expect(await listStoredKeys()).toEqual([setcardKey]);

  await desk.tap('Retry');
  await desk.sees('Setcard saved');
  await desk.seesNo(/before sizes changed/);
  expect(await listStoredKeys()).toEqual([expect.not.stringContaining(setcardKey)]);

  await desk.tap('Remove setcard');
  await desk.answer('Remove');
  await desk.sees('Setcard removed');
  expect(await listStoredKeys()).toEqual([]);
  await desk.tap('Back');
  await desk.sees('Not uploaded yet');
});

test('the setcard zooms by pinch and double tap, and cannot be dragged out of view', async ({ openPhone }) => {
  const phone = await openPhone((await addMemberWithSetcard()).member, { hasTouch: true });
  await phone.visit('/setcard');
  const edges = async () => {
    const { x, width } = await pictureOn(phone).boundingBox();
    return [x, x + width].map((edge) => Math.round(edge) + 0);
  };
  await expect.poll(edges).toEqual([0, 390]);

  await phone.page.mouse.dblclick(100, 400, { delay: 30 });
  await expect.poll(edges).toEqual([-150, 825]);
  await phone.page.mouse.dblclick(100, 400, { delay: 30 });
  await expect.poll(edges).toEqual([0, 390]);

  const screen = await phone.page.context().newCDPSession(phone.page);
  async function swipe(fingersAt) {
    for (let step = 0; step <= 10; step += 1) {
      const touchPoints = fingersAt(step).map((x) => ({ x, y: 400 }));
      await screen.send('Input.dispatchTouchEvent', { type: step === 0 ? 'touchStart' : 'touchMove', touchPoints });
    }
    await screen.send('Input.dispatchTouchEvent', { type: 'touchEnd', touchPoints: [] });
  }
  await swipe((step) => [135 - step * 8, 255 + step * 8]);
  await expect.poll(async () => (await edges())[0]).toBeLessThan(-50);
  await swipe((step) => [20 + step * 36]);
  await expect.poll(async () => (await edges())[0]).toBe(0);
  expect((await edges())[1]).toBeGreaterThan(490);
});

test('a setcard opened once needs no request again, and works offline after a restart', async ({ openPhone }) => {
  const phone = await openPhone((await addMemberWithSetcard()).member);
  await phone.goOffline();
  await phone.visit('/setcard');
  await phone.sees('Not saved on this phone');
  await phone.goOnline();
  await expect(pictureOn(phone)).toBeVisible();

  const requests = recordMediaRequests(phone);
  await phone.goOffline();
  await phone.visit('/setcard');
  await expect(pictureOn(phone)).toBeVisible();
  expect(requests).toEqual([]);
});

test('signing out wipes saved files, and a download under way does not land afterwards', async ({ openPhone }) => {
  const { member, staff, setcardKey } = await addMemberWithSetcard();
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  await phone.tap('Setcard');
  await expect.poll(() => listSavedFiles(phone)).toEqual([setcardKey]);

  const held = [];
  await phone.page.route(`${MEDIA_URL}**`, (route) => held.push(route));
  await actAs(staff, 'attachSetcard', { memberId: member.id, setcardKey: await addFile(member.id, 'setcard') });
  await expect.poll(() => held.length).toBe(1);
  await phone.tap('Back');
  await phone.tap('Settings');
  await phone.tap('Sign out');
  await phone.answer('Sign out');
  await phone.button('Sign in').waitFor();

  await held[0].fulfill({ body: PNG.buffer, headers: { 'access-control-allow-origin': '*' } });
  await phone.signIn(await addPerson({ fullName: 'Can Demir' }));
  expect(await listSavedFiles(phone)).toEqual([]);
});

test('the viewer asks for nothing when a link names no valid file', async ({ openPhone }) => {
  const phone = await openPhone(await addPerson());
  const requests = recordMediaRequests(phone);
  await phone.visit('/support-images/not-a-key');
  await phone.sees('This is no longer available');
  expect(requests).toEqual([]);
});
