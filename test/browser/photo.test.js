import { loadFile } from '../../functions/media/files.js';
import { readRecord } from '../support/database.js';
import { listStoredKeys, MEDIA_URL } from '../support/media.js';
import { addMembers, addPerson, addStaff } from '../support/people.js';
import { describePicture, sidewaysJpeg } from '../support/pictures.js';
import { addPictures, newFileKey, sampleImage } from '../support/sampleFiles.js';
import { chooseFile, failNextUpload, listSavedFiles } from './support/files.js';
import { expect, test } from './support/test.js';

const PNG = { name: 'me.png', mimeType: 'image/png', buffer: sampleImage() };

const photosOn = (phone) => phone.page.locator('img[src^="data:"]');
const photoKeyOf = async ({ id }) => (await readRecord(`members/${id}`)).photoKey;

async function changePhoto(phone, file) {
  await phone.tap('Change photo');
  await chooseFile(phone, 'Choose photo', file);
}

test('a sideways photo with GPS tags becomes an upright square without them, which staff see', async ({
  openPhone,
}) => {
  const member = await addPerson();
  const [phone, desk] = await Promise.all([openPhone(member), addStaff().then(openPhone)]);
  await phone.tapTab('Profile');
  const buffer = await sidewaysJpeg();
  expect(await describePicture(buffer)).toMatchObject({ hasTags: true });
  await changePhoto(phone, { name: 'IMG_0042.JPG', mimeType: 'image/jpeg', buffer });
  await phone.sees('Photo saved');

  const { type, bytes } = await loadFile(await photoKeyOf(member));
  expect(type).toBe('image/jpeg');
  expect(await describePicture(bytes)).toEqual({
    width: 640,
    height: 640,
    hasTags: false,
    colours: ['red', 'red', 'blue', 'blue'],
  });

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
  const { photo: oldKey } = await addPictures(member.id, ['photo']);
  const phone = await openPhone(member);
  await phone.tapTab('Profile');
  await expect(photosOn(phone)).toHaveCount(1);

  await changePhoto(phone, { ...PNG, buffer: Buffer.from('not a picture') });
  await phone.sees('This could not be read as a photo. Choose a JPEG or PNG.');

  await failNextUpload(phone);
  await changePhoto(phone, PNG);
  await phone.sees(/The file store could not be reached/);
  expect(await photoKeyOf(member)).toBe(oldKey);

  await phone.tap('Retry');
  await phone.sees('Photo saved');
  const newKey = await photoKeyOf(member);
  await expect.poll(listStoredKeys).toEqual([newKey]);
  await expect.poll(() => listSavedFiles(phone)).toEqual([`${newKey}_thumbnail`]);

  await phone.tap('Change photo');
  await phone.tap('Remove photo');
  await phone.sees('Photo removed');
  await expect(photosOn(phone)).toHaveCount(0);
  await expect.poll(listStoredKeys).toEqual([]);
  await expect.poll(() => listSavedFiles(phone)).toEqual([]);
});

test('the roster fetches only thumbnails, of those near the screen, nine a request', async ({ openPhone }) => {
  const ids = Array.from({ length: 100 }, (_, place) => `member${String(place).padStart(2, '0')}`);
  await addMembers(ids.map((id) => ({ id, fullName: `Ada ${id}`, photoKey: newFileKey(id, 'photo') })));
  const desk = await openPhone();
  const asked = [];
  await desk.page.route(`${MEDIA_URL}**`, (route) => {
    const form = new URLSearchParams(route.request().postData());
    const keys = form.get('keys').split(',');
    asked.push({ size: form.get('size'), owners: keys.map((key) => key.split('/')[1]) });
    const json = keys.map(() => `data:image/png;base64,${PNG.buffer.toString('base64')}`);
    return route.fulfill({ json, headers: { 'access-control-allow-origin': '*' } });
  });
  await desk.signIn(await addStaff());
  await expect.poll(() => photosOn(desk).count()).toBeGreaterThan(9);

  const owners = asked.flatMap((request) => request.owners);
  expect(asked[0]).toEqual({ size: 'thumbnail', owners: ids.slice(0, 9) });
  expect(new Set(owners).size).toBe(owners.length);
  expect(owners.length).toBeLessThan(40);
});

test('saved files that nobody owns, as on a restored phone, are wiped at start', async ({ openPhone }) => {
  const phone = await openPhone();
  await phone.button('Sign in').waitFor();
  const key = newFileKey('ipek', 'contract');
  // The first start's own wipe may still be under way.
  await expect(async () => {
    await phone.page.evaluate(
      async (path) => (await caches.open('kulis-saved-files')).put(path, new Response('%PDF')),
      `/${key}`,
    );
    expect(await listSavedFiles(phone)).toEqual([key]);
  }).toPass();
  await phone.visit('/');
  await expect.poll(() => listSavedFiles(phone)).toEqual([]);
});
