import { loadFile } from '../../functions/media/files.js';
import { db, readRecord } from '../support/database.js';
import { listStoredKeys, MEDIA_URL } from '../support/media.js';
import { addMembers, addPerson, addStaff } from '../support/people.js';
import { addFile, newFileKey, sampleImage } from '../support/sampleFiles.js';
import { chooseFile, listSavedFiles } from './support/files.js';
import { expect, test } from './support/test.js';

const PNG = { name: 'me.png', mimeType: 'image/png', buffer: sampleImage() };

const LATITUDE = '00000029 00000001 00000002 00000001 0000000d 00000001';
const EXIF = [
  '45786966 0000 4d4d002a 00000008',
  // Orientation 6 (turn right to view), and where the GPS tags start.
  '0002 0112 0003 00000001 00060000 8825 0004 00000001 00000026 00000000',
  `0002 0001 0002 00000002 4e000000 0002 0005 00000003 00000044 00000000 ${LATITUDE}`,
].join('');
const fromHex = (text) => Buffer.from(text.replaceAll(' ', ''), 'hex');

/** As a phone held upright stores it: lying on its side. Upright it is red over blue, with green ends that a square crop cuts off. */
async function drawSidewaysJpeg(page) {
  const dataUrl = await page.evaluate(() => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 1600, height: 1000 });
    const pen = canvas.getContext('2d');
    const fill = (colour, left, width) => Object.assign(pen, { fillStyle: colour }).fillRect(left, 0, width, 1000);
    fill('lime', 0, 1600);
    fill('red', 280, 520);
    fill('blue', 800, 520);
    return canvas.toDataURL('image/jpeg');
  });
  const [jpeg, tags] = [Buffer.from(dataUrl.split(',')[1], 'base64'), fromHex(EXIF)];
  return Buffer.concat([jpeg.subarray(0, 2), Buffer.from([0xff, 0xe1, 0, tags.length + 2]), tags, jpeg.subarray(2)]);
}

function describePicture(page, bytes) {
  return page.evaluate(
    async (numbers) => {
      const picture = await createImageBitmap(new Blob([new Uint8Array(numbers)]));
      const { width, height } = picture;
      const pen = new OffscreenCanvas(width, height).getContext('2d');
      pen.drawImage(picture, 0, 0);
      const colourAt = (x, y) =>
        ['red', 'green', 'blue'][pen.getImageData(x, y, 1, 1).data.findIndex((level) => level > 200)];
      const rowAt = (y) => [colourAt(5, y), colourAt(width - 5, y)];
      return { width, height, top: rowAt(5), bottom: rowAt(height - 5) };
    },
    [...bytes],
  );
}

const photosOn = (phone) => phone.page.locator('img[src^="blob:"]');
const photoKeyOf = async ({ id }) => (await readRecord(`members/${id}`)).photoKey;

test('a sideways photo with GPS tags becomes an upright square without them, which staff see', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const [phone, desk] = await Promise.all([openPhone(member), addStaff().then(openPhone)]);
  await phone.tapTab('Profile');
  const buffer = await drawSidewaysJpeg(phone.page);
  await chooseFile(phone, 'Change photo', { name: 'IMG_0042.JPG', mimeType: 'image/jpeg', buffer });
  await phone.sees('Photo saved');

  const { type, bytes } = await loadFile(await photoKeyOf(member));
  expect(type).toBe('image/jpeg');
  expect(await describePicture(phone.page, bytes)).toEqual({
    width: 640,
    height: 640,
    top: ['red', 'red'],
    bottom: ['blue', 'blue'],
  });
  for (const tag of ['Exif', fromHex(LATITUDE)])
    expect([buffer.includes(tag), bytes.includes(tag)]).toEqual([true, false]);

  await expect(photosOn(desk)).toHaveCount(1);
  expect(await listSavedFiles(desk)).toEqual([]);

  await expect(photosOn(phone)).toHaveCount(1);
  await phone.goOffline();
  await phone.visit('/profile');
  await expect(photosOn(phone)).toHaveCount(1);
});

test('a failed photo change keeps the old photo and offers a retry; a replaced or removed one is gone', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const oldKey = await addFile(member.id, 'photo');
  await db.doc(`members/${member.id}`).update({ photoKey: oldKey });
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  await expect(photosOn(phone)).toHaveCount(1);

  await chooseFile(phone, 'Change photo', { ...PNG, buffer: Buffer.from('not a picture') });
  await phone.sees('This could not be read as a photo. Choose a JPEG or PNG.');

  await phone.page.route(`${MEDIA_URL}**`, (route) => route.abort(), { times: 1 });
  await chooseFile(phone, 'Change photo', PNG);
  await phone.sees(/The file store could not be reached/);
  expect(await photoKeyOf(member)).toBe(oldKey);

  await phone.tap('Retry');
  await phone.sees('Photo saved');
  const newKey = await photoKeyOf(member);
  await expect.poll(listStoredKeys).toEqual([newKey]);
  await expect.poll(() => listSavedFiles(phone)).toEqual([newKey]);

  await phone.tap('Remove photo');
  await phone.answer('Remove');
  await phone.sees('Photo removed');
  await expect(photosOn(phone)).toHaveCount(0);
  await expect.poll(listStoredKeys).toEqual([]);
});

test('the member list fetches only the photos near the screen, two at a time', async ({ openPhone }) => {
  const ids = Array.from({ length: 100 }, (_, place) => `member${place}`);
  await addMembers(ids.map((id) => ({ id, fullName: `Ada ${id}`, photoKey: newFileKey(id, 'photo') })));
  const desk = await openPhone();
  const asked = [];
  let release;
  const released = new Promise((resolve) => (release = resolve));
  await desk.page.route(`${MEDIA_URL}**`, async (route) => {
    asked.push(route.request().url());
    await released;
    await route.fulfill({ body: PNG.buffer, headers: { 'access-control-allow-origin': '*' } });
  });
  await desk.signIn(await addStaff());
  await desk.sees('Ada member11');
  await expect.poll(() => asked.length).toBe(2);

  release();
  await expect.poll(async () => (await desk.button(/Ada/).count()) - (await photosOn(desk).count())).toBe(0);
  expect(new Set(asked).size).toBe(asked.length);
  expect(asked.length).toBeLessThan(30);
});
