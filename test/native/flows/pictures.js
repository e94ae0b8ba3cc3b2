import { randomUUID } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { screen, waitFor } from '@testing-library/react-native';
import { Paths } from 'expo-file-system';
import { ImageManipulator } from 'expo-image-manipulator';
import { launchCameraAsync, launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { NativeModules, Platform } from 'react-native';
import { fetchPrints } from '../../../src/device/fileSource';
import { defineMediaStore } from '../../../src/device/mediaStore';
import { openApp, sees, tap, visit } from '../support/app';
import { backend } from '../support/backend';
import { emptyDisk, fileOf, filesIn } from '../support/disk';

const JPEG = Uint8Array.from(readFileSync('dev/seed/setcard.jpg'));

beforeEach(emptyDisk);

/** What the manipulator would make of a 48-megapixel HEIC. */
function standInForManipulator() {
  const image = { width: 6048, height: 8064, saveAsync: jest.fn(async () => fileOf(JPEG)), release() {} };
  const context = { crop: jest.fn(), resize: jest.fn(), renderAsync: jest.fn(async () => image), release() {} };
  jest.spyOn(ImageManipulator, 'manipulate').mockReturnValue(context);
  return { image, context };
}

function willPick(launch, exif) {
  const original = fileOf('ftypheic, with GPS tags');
  launch.mockResolvedValueOnce({ canceled: false, assets: [{ uri: original.uri, mimeType: 'image/heic', exif }] });
  return original;
}

test('a HEIC photo is cropped, shrunk and sent as a JPEG, and only its thumbnail stays, out of backups', async () => {
  const { image, context } = standInForManipulator();
  willPick(launchImageLibraryAsync);
  await openApp(await backend.addPerson());
  await visit('profile');
  await tap('Change photo');
  await tap('Choose photo');
  await sees('Photo saved');
  expect(context.crop).toHaveBeenCalledWith({ originX: 0, originY: 1008, width: 6048, height: 6048 });
  expect(context.resize).toHaveBeenCalledWith({ width: 640, height: 640 });
  expect(image.saveAsync).toHaveBeenCalledWith({ format: 'jpeg', compress: 0.8 });

  await waitFor(() => expect(filesIn(Paths.document)).toEqual([expect.stringMatching(/_thumbnail\.txt$/)]));
  expect(filesIn(Paths.cache)).toEqual([]);
  const excluded = NativeModules.ReactNativeBlobUtil.excludeFromBackupKey.mock.calls.flat();
  expect(excluded).toEqual(Platform.OS === 'ios' ? [expect.stringMatching(/^file:\/\/\/.*\/saved\/?$/)] : []);
});

test('a polaroid needs the camera allowed and a readable picture, is never cropped, and goes when removed', async () => {
  const { context } = standInForManipulator();
  await openApp(await backend.addPerson());
  await visit('polaroids?slot=side');
  requestCameraPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap('Take photo');
  await sees(/may not use the camera/);
  await screen.findByRole('button', { name: 'Open Settings' });

  const broken = willPick(launchCameraAsync);
  context.renderAsync.mockRejectedValueOnce(new Error('Loading bitmap failed'));
  await tap('Take photo');
  await sees(/could not be read as a photo/);
  expect(broken.exists).toBe(false);

  willPick(launchCameraAsync);
  await tap('Take photo');
  await sees('Polaroid saved: Side');
  expect([context.crop.mock.calls, context.resize.mock.calls]).toEqual([[], [[{ height: 2048 }]]]);
  await tap('View full screen');
  await sees('Pinch or double-tap to zoom');
  expect(filesIn(Paths.document)).toContainEqual(expect.stringMatching(/polaroid\/.*\.jpg$/));

  await tap('Back');
  await Promise.all([tap('Remove polaroid'), tap('Remove')]);
  await sees('Polaroid removed');
  await waitFor(() => expect(filesIn(Paths.document)).toEqual([]));
});

test('staff add an old picture from the library, which keeps its date and stays off their phone', async () => {
  standInForManipulator();
  const member = await backend.addPerson();
  await openApp(await backend.addStaff());
  await visit(`polaroids?memberId=${member.id}&slot=side`);
  willPick(launchImageLibraryAsync, { DateTimeOriginal: '2024:06:01 09:30:00' });
  await tap('Choose photo');
  await sees('Taken 1 June 2024');
  await sees('Out of date');
  expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([]);
});

describe('pictures for a PDF', () => {
  const keys = Array.from({ length: 20 }, () => `members/ipek/polaroid/${randomUUID()}`);
  const answer = async (asked) => asked.map((key) => `data:${key}`);

  test('they come nine a request, with progress, a second try, and the keys of those that failed', async () => {
    const getPreviews = jest.fn(answer).mockRejectedValueOnce(new Error('Cut off'));
    getPreviews.mockImplementationOnce(async (asked) => [null, ...(await answer(asked.slice(1)))]);
    const onProgress = jest.fn();
    const { pictures, failedKeys } = await fetchPrints([...keys, keys[3]], { mediaStore: { getPreviews }, onProgress });
    expect([Object.keys(pictures), pictures[keys[19]], failedKeys]).toEqual([
      keys.slice(1),
      `data:${keys[19]}`,
      [keys[0]],
    ]);
    expect(onProgress.mock.calls.map(String)).toEqual(['0,20', '9,20', '18,20', '20,20']);
  });

  test('a line that stays down fails the rest at once', async () => {
    const getPreviews = jest.fn().mockRejectedValue(new Error('Down')).mockImplementationOnce(answer);
    expect((await fetchPrints(keys, { mediaStore: { getPreviews } })).failedKeys).toEqual(keys.slice(9));
    expect(getPreviews).toHaveBeenCalledTimes(3);
  });

  test('cancelling does not wait for the request under way', async () => {
    const stop = new AbortController();
    const getPreviews = jest.fn(() => new Promise(() => stop.abort()));
    const fetching = fetchPrints(keys, { mediaStore: { getPreviews }, signal: stop.signal });
    await expect(fetching).rejects.toMatchObject({ name: 'AbortError' });
    expect(getPreviews).toHaveBeenCalledTimes(1);
  });

  test('a store that makes no previews has them made on the phone', async () => {
    const { context } = standInForManipulator();
    const getUrl = async (key) => (key === keys[0] ? fileOf(JPEG).uri : Promise.reject(new Error('No such file')));
    const { pictures, failedKeys } = await fetchPrints(keys.slice(0, 2), { mediaStore: defineMediaStore({ getUrl }) });
    expect([pictures[keys[0]].slice(0, 27), failedKeys]).toEqual(['data:image/jpeg;base64,/9j/', [keys[1]]]);
    expect([context.resize.mock.calls, filesIn(Paths.cache)]).toEqual([[[{ height: 800 }]], []]);
  });
});
