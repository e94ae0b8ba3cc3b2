import { loadFile } from '../../functions/media/files.js';
import { DAY_MS } from '../../functions/shared/days.js';
import { polaroidsOf } from '../../functions/shared/polaroids.js';
import { readRecord } from '../support/database.js';
import { listStoredKeys } from '../support/media.js';
import { actAs, addPerson, addStaff } from '../support/people.js';
import { describePicture, sidewaysJpeg, transparentPng } from '../support/pictures.js';
import { addPictures, sampleImage } from '../support/sampleFiles.js';
import { chooseFile, failNextUpload, holdNextUpload, listSavedFiles } from './support/files.js';
import { expect, test } from './support/test.js';

const PNG = { name: 'me.png', mimeType: 'image/png', buffer: sampleImage() };
const asJpeg = (buffer) => ({ name: 'IMG_0042.JPG', mimeType: 'image/jpeg', buffer });

const storedOf = async ({ id }) => polaroidsOf(await readRecord(`members/${id}`));
const slotsOf = async (member) => (await storedOf(member)).map(({ slot }) => slot);
const isAt = (phone, slot) => phone.role('heading', slot).waitFor();

async function openPolaroids(openPhone, member) {
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  await phone.tap('Take polaroids');
  return phone;
}

test('five polaroids take five taps, the next while the last is on its way, and then show offline', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const phone = await openPolaroids(openPhone, member);
  const release = await holdNextUpload(phone);
  for (const slot of ['Face', 'Half length', 'Full length', 'Hair up', 'Side']) {
    await isAt(phone, slot);
    await chooseFile(phone, 'Take photo', PNG);
    if (slot !== 'Face') await phone.sees(`Polaroid saved: ${slot}`);
  }
  expect(await slotsOf(member)).toEqual(['half', 'full', 'hairUp', 'side']);
  await phone.sees('Sending 1 photo. Keep Kulis open until it is saved.');

  await phone.tap('Back');
  await phone.sees(/on its way/i);
  await phone.answer('Leave');
  await release();
  await phone.sees('Polaroid saved: Face');
  await phone.sees('Taken today');
  const pictures = phone.button(/^View polaroid/).locator('img[src^="data:"]');
  await expect(pictures).toHaveCount(5);

  await phone.goOffline();
  await phone.visit('/profile');
  await expect(pictures).toHaveCount(5);
});

test('a broken picture loses nothing, and one of 48 megapixels is stored upright, uncropped and untagged', async ({
  openPhone,
}) => {
  test.slow();
  const member = await addPerson();
  const { face } = await addPictures(member.id, ['face']);
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  await phone.tap('View polaroid: Face');

  await chooseFile(phone, 'Choose photo', asJpeg((await sidewaysJpeg()).subarray(0, 150)));
  await phone.sees('This could not be read as a photo. Choose a JPEG or PNG.');
  expect([(await storedOf(member))[0].key, await listStoredKeys()]).toEqual([face, [face]]);

  await chooseFile(phone, 'Choose photo', asJpeg(await sidewaysJpeg(8000, 6000)));
  await phone.text('Polaroid saved: Face').waitFor({ timeout: 0 });
  const [{ key }] = await storedOf(member);
  expect(await describePicture((await loadFile(key)).bytes)).toEqual({
    width: 1536,
    height: 2048,
    hasTags: false,
    colours: ['green', 'red', 'blue', 'green'],
  });
  await expect.poll(listStoredKeys).toEqual([key]);
});

test('a transparent picture shows on white at full screen, and leaves the phone when removed', async ({
  openPhone,
}) => {
  const phone = await openPolaroids(openPhone, await addPerson());
  await chooseFile(phone, 'Choose photo', { ...PNG, buffer: await transparentPng() });
  await phone.tapTab('Face');
  await phone.tap('View full screen');
  await phone.sees('Pinch or double-tap to zoom');
  const shown = async () => (await describePicture(await phone.role('img', 'Face').screenshot())).colours.slice(1, 3);
  await expect.poll(shown).toEqual(['white', 'white']);

  await phone.tap('Back');
  await phone.tap('Remove polaroid');
  await phone.answer('Remove');
  await phone.sees('Not taken yet');
  await expect.poll(listStoredKeys).toEqual([]);
  await expect.poll(() => listSavedFiles(phone)).toEqual([]);
});

test('a picture taken with no signal, or cut off on its way, is kept until it is sent or discarded', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const phone = await openPolaroids(openPhone, member);
  await phone.goOffline();
  await phone.sees('Offline');
  await chooseFile(phone, 'Take photo', PNG);
  await isAt(phone, 'Half length');
  await phone.tap('Back');
  await phone.answer('Keep editing');

  await phone.goOnline();
  await phone.seesNo('Offline');
  await failNextUpload(phone);
  await chooseFile(phone, 'Take photo', PNG);
  await phone.sees('2 photos have not reached the agency. They are lost if you leave this page or close Kulis.');
  await phone.tap('Send again');
  await expect.poll(() => slotsOf(member)).toEqual(['face', 'half']);
  await phone.seesNo(/not reached the agency|Keep Kulis open/);
});

test('sending again takes the last failure off the screen', async ({ openPhone }) => {
  const phone = await openPolaroids(openPhone, await addPerson());
  await failNextUpload(phone);
  await chooseFile(phone, 'Take photo', PNG);
  await phone.sees(/could not be reached/);
  const release = await holdNextUpload(phone);
  await phone.tap('Send again');
  await phone.sees(/^Sending 1 photo/);
  expect(await phone.text(/could not be reached/).count()).toBe(0);
  await release();
  await phone.sees('Polaroid saved: Face');
});

test('leaving tells of both a failed picture and a slow one, and the slow one never undoes its retake', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const phone = await openPolaroids(openPhone, member);
  await failNextUpload(phone);
  await chooseFile(phone, 'Take photo', PNG);
  await phone.sees(/^1 photo has not reached the agency/);
  const release = await holdNextUpload(phone);
  await chooseFile(phone, 'Take photo', PNG);
  await isAt(phone, 'Full length');
  await phone.tap('Back');
  await phone.sees('Leaving loses what has not been sent. What is on its way may still be saved.');
  await phone.answer('Leave');

  await phone.tap('Take polaroids');
  await phone.tapTab('Half length, empty');
  await chooseFile(phone, 'Take photo', PNG);
  await phone.sees('Polaroid saved: Half length');
  const retaken = await storedOf(member);
  await Promise.all([phone.page.waitForResponse((answer) => answer.request().method() === 'DELETE'), release()]);
  expect([await storedOf(member), await listStoredKeys()]).toEqual([retaken, [retaken[0].key]]);
});

test("the agency's request leads through each picture that it waits for, though none is out of date", async ({
  openPhone,
}) => {
  const member = await addPerson();
  await addPictures(member.id, ['face', 'half', 'full'], { takenAt: new Date(Date.now() - 5 * DAY_MS) });
  await actAs(await addStaff(), 'askForFresh', { topic: 'polaroids', memberIds: [member.id] });
  const phone = await openPhone(member);
  await phone.tap('Take polaroids');
  for (const slot of ['Face', 'Half length', 'Full length']) {
    await isAt(phone, slot);
    await chooseFile(phone, 'Retake', PNG);
    await phone.sees(`Polaroid saved: ${slot}`);
  }
  await phone.tap('Back');
  await phone.tapTab('Home');
  await phone.seesNo('The agency needs new polaroids');
});

test('staff retake old polaroids and set the photo at the agency, while the member fills another slot', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const old = await addPictures(member.id, ['face', 'full'], { takenAt: new Date(Date.now() - 200 * DAY_MS) });
  const [phone, desk] = await Promise.all([openPolaroids(openPhone, member), addStaff().then(openPhone)]);
  await desk.visit(`/members/${member.id}`);
  await desk.sees('Taken 6 months ago');
  await desk.tap('Change photo');
  await chooseFile(desk, 'Take photo', PNG);
  await desk.sees('Photo saved');

  const release = await holdNextUpload(phone);
  await phone.tapTab('Half length, empty');
  await chooseFile(phone, 'Take photo', PNG);
  await desk.tap('View polaroid: Face');
  await desk.sees('Out of date');
  await chooseFile(desk, 'Retake', PNG);
  await desk.sees('Polaroid saved: Face');
  await release();
  await phone.sees('Polaroid saved: Half length');

  expect(await slotsOf(member)).toEqual(['face', 'half', 'full']);
  await desk.tap('Back');
  await desk.sees('Oldest taken 6 months ago');
  await expect.poll(listStoredKeys).not.toContain(old.face);
  await expect.poll(async () => (await listSavedFiles(phone)).join()).not.toContain(old.face);
  expect(await listSavedFiles(desk)).toEqual([]);
});
