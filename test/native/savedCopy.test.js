import AsyncStorage from '@react-native-async-storage/async-storage';
import { dropAllReads, stateOfRead, watchRead } from '../../src/storage/liveReads';
import { listSavedKeys, loadCopy, MAX_COPY_BYTES, readSaved, resetCopy, writeSaved } from '../../src/storage/savedCopy';

beforeEach(() => resetCopy('ipek'));
afterEach(dropAllReads);

test('a copy in format 1 opens whole', async () => {
  await AsyncStorage.setItem('kulis:1:can:members/can', '1799000000000 1 {"fullName":"Can Demir"}');
  expect(await loadCopy()).toBe('can');
  expect(readSaved('members/can')).toEqual({ data: { fullName: 'Can Demir' }, savedAt: 1799000000000 });
});

test('past 3 MB the oldest entry goes, but never a pinned one', async () => {
  const aThird = 'x'.repeat(MAX_COPY_BYTES / 6 - 100);
  writeSaved('profile', aThird, { pinned: true });
  for (const key of ['oldest', 'newer', 'newest']) writeSaved(key, aThird);
  await loadCopy();
  expect(listSavedKeys('').sort()).toEqual(['newer', 'newest', 'profile']);
});

test('a write still on its way does not outlive a wipe', async () => {
  writeSaved('profile', { fullName: 'İpek Işık' });
  await resetCopy(null);
  writeSaved('late', 'arrival');
  expect(await loadCopy()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test('a record that was never opened is found in a saved list', () => {
  writeSaved('shoots?upcoming', [{ id: 'a', callTime: '06:30' }]);
  const source = { key: 'shoots/a', listedAs: { prefix: 'shoots?', pickFrom: ([first]) => first } };
  expect(stateOfRead(source)).toMatchObject({ data: { callTime: '06:30' }, isLive: false });
});

test('two screens on one source share a listener, and a failure keeps the data', () => {
  const source = { key: 'perks?all', listen: jest.fn(() => () => {}) };
  const screens = [jest.fn(), jest.fn()];
  screens.forEach((rerender) => watchRead(source, { keep: true }, rerender));
  const [[onData, onError], ...more] = source.listen.mock.calls;
  onData([{ id: 'gym' }]);
  onError(new Error('refused'));

  expect(more).toEqual([]);
  screens.forEach((rerender) => expect(rerender).toHaveBeenCalledTimes(2));
  expect(stateOfRead(source)).toMatchObject({ data: [{ id: 'gym' }], error: new Error('refused') });
});
