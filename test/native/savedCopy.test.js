import AsyncStorage from '@react-native-async-storage/async-storage';
import { documentSource, listSource, where } from '../../src/firebase/sources';
import { dropAllReads, forgetUnwatchedReads, storeOf, watchRead } from '../../src/storage/liveReads';
import { readPreference, writePreference } from '../../src/storage/preferences';
import {
  copyMentions,
  listSavedKeys,
  loadCopy,
  MAX_COPY_BYTES,
  resetCopy,
  writeSaved,
} from '../../src/storage/savedCopy';
import { answer, fail, listenersOn } from './support/firestoreStandIn';

jest.mock('firebase/firestore', () => require('./support/firestoreStandIn').sdk);
jest.mock('../../src/firebase/client', () => ({ firebase: {} }));

beforeEach(() => resetCopy('ipek'));
afterEach(dropAllReads);

const [DAWN, DUSK] = [
  { id: 'dawn', status: 'confirmed', callTime: '06:45' },
  { id: 'dusk', status: 'confirmed', callTime: '19:00' },
];
const UPCOMING = listSource('shoots', 'upcoming', [], { pinned: true });
const PROJECT = listSource('shoots', 'project', []);
const CONFIRMED = listSource('shoots', 'confirmed', [where('status', '==', 'confirmed')]);
const PAGE = documentSource('shoots', 'dawn');

const open = (source, keep = true) => watchRead(source, { keep }, () => {});
const shown = (source) => storeOf(source).getState().data;

function show(source, data, keep) {
  const close = open(source, keep);
  answer(source.isList ? source.collection : source.key, data);
  return close;
}

async function restart() {
  dropAllReads();
  await loadCopy();
}

test('of a copy in format 1 the preferences carry over, and the reads are dropped', async () => {
  const calendarEntries = { 'shoots/dawn': { entry: { key: 'shoots/dawn', title: 'Lookbook' } } };
  await AsyncStorage.multiSet([
    ['kulis:1:can:members/can', '1799000000000 1 {"fullName":"Can Demir"}'],
    ['kulis:1:can:shoots?upcoming&of=can', '1799000000000 1 [{"id":"dawn"}]'],
    ['kulis:1:can:preferences/units', '1799000000000 1 "imperial"'],
    ['kulis:1:can:preferences/ticks', '1799000000000 1 {"dawn":["Nude heels"]}'],
    ['kulis:1:can:preferences/calendarEntries', `1799000000000 1 ${JSON.stringify(calendarEntries)}`],
  ]);
  for (let start = 1; start <= 2; start += 1) {
    expect(await loadCopy()).toBe('can');
    expect(['units', 'ticks', 'calendarEntries'].map(readPreference)).toEqual([
      'imperial',
      { dawn: ['Nude heels'] },
      calendarEntries,
    ]);
    expect(listSavedKeys('')).toHaveLength(3);
  }
  expect(await AsyncStorage.getAllKeys()).toEqual(Array(3).fill(expect.stringMatching(/^kulis:2:can:preferences/)));
});

test('past 3 MB the oldest entry goes, but never a pinned one, nor a record of a pinned list', async () => {
  show(UPCOMING, [DAWN]);
  show(PROJECT, [DAWN, DUSK]);
  const aThird = 'x'.repeat(MAX_COPY_BYTES / 6 - 100);
  writeSaved('profile', aThird, { pinned: true });
  for (const key of ['oldest', 'newer', 'newest']) writeSaved(key, aThird);
  await restart();
  expect(listSavedKeys('').sort()).toEqual(['newer', 'newest', 'profile', PAGE.key, UPCOMING.key]);
});

test('a write still on its way does not outlive a wipe', async () => {
  writeSaved('profile', { fullName: 'İpek Işık' });
  await resetCopy(null);
  writeSaved('late', 'arrival');
  expect(await loadCopy()).toBeNull();
  expect(await AsyncStorage.getAllKeys()).toEqual([]);
});

test("a wipe still on its way spares the next person's first write", async () => {
  writeSaved('profile', 'İpek');
  resetCopy('can');
  writeSaved('profile', 'Can');
  expect(await loadCopy()).toBe('can');
  expect(await AsyncStorage.getAllKeys()).toEqual(['kulis:2:can:profile']);
});

test('two screens on one source share a listener, and a failure keeps the data', () => {
  open(PROJECT);
  show(PROJECT, [DAWN]);
  expect(listenersOn('shoots')).toHaveLength(1);
  fail('shoots', 'internal');
  expect(storeOf(PROJECT).getState()).toMatchObject({ data: [DAWN], error: { code: 'internal' } });
});

describe('a record has one saved state', () => {
  test('whichever list brought it, and also if it was never opened', async () => {
    show(PROJECT, [DAWN, DUSK]);
    await restart();
    const cancelled = { ...DAWN, status: 'cancelled' };
    show(UPCOMING, [cancelled]);
    await restart();
    expect([shown(PAGE), shown(PROJECT)]).toEqual([cancelled, [cancelled, DUSK]]);
  });

  test('also when a later page of a list brought it, which itself is not saved', async () => {
    show(PAGE, DAWN);
    await restart();
    show(PROJECT, [{ ...DAWN, callTime: '05:00' }, DUSK], false);
    await restart();
    expect(shown(PAGE).callTime).toBe('05:00');
    expect(listSavedKeys('')).toEqual([PAGE.key]);
  });

  test('on a page that is still waiting for the server', async () => {
    show(PAGE, DAWN);
    await restart();
    open(PAGE);
    show(UPCOMING, [{ ...DAWN, callTime: '05:00' }]);
    expect(storeOf(PAGE).getState()).toMatchObject({ data: { callTime: '05:00' }, isLive: false });
  });

  test('and leaves a saved list that it has stopped fitting', async () => {
    show(CONFIRMED, [DAWN, DUSK]);
    await restart();
    show(PAGE, { ...DAWN, status: 'cancelled' });
    await restart();
    expect(shown(CONFIRMED)).toEqual([DUSK]);
  });
});

describe('a record that leaves a list', () => {
  beforeEach(async () => {
    show(UPCOMING, [DAWN, DUSK]);
    show(PROJECT, [DAWN, DUSK]);
    await restart();
    show(UPCOMING, [DUSK]);
  });

  test('is gone everywhere once the server refuses it, and back everywhere once it returns', async () => {
    fail(PAGE.key, 'permission-denied');
    await restart();
    expect([shown(PAGE), shown(PROJECT)]).toEqual([null, [DUSK]]);

    show(UPCOMING, [DAWN, DUSK]);
    await restart();
    expect([shown(PAGE), shown(PROJECT)]).toEqual([DAWN, [DAWN, DUSK]]);
  });

  test('stays in the other lists if it is only over', async () => {
    answer(PAGE.key, DAWN);
    await restart();
    expect([shown(PAGE), shown(PROJECT)]).toEqual([DAWN, [DAWN, DUSK]]);
  });

  test('is not shown if the line is cut before the server says, and keeps its files', async () => {
    await restart();
    expect([shown(PAGE), shown(PROJECT)]).toEqual([undefined, [DUSK]]);
    expect(copyMentions(DAWN.callTime)).toBe(true);
  });
});

test('a record that only scrolls off the end of a list costs no read', () => {
  show(PROJECT, [DAWN]);
  answer('shoots', [DUSK]);
  expect(listenersOn(PAGE.key)).toEqual([]);
  expect(copyMentions(DAWN.callTime)).toBe(false);
});

test('other news revives an open page that was refused', () => {
  show(PAGE, DAWN);
  fail(PAGE.key, 'permission-denied');
  expect([shown(PAGE), listenersOn(PAGE.key)]).toEqual([null, []]);
  show(listSource('notifications', 'unread', []), [{ id: 'booked' }]);
  answer(PAGE.key, DAWN);
  expect(shown(PAGE)).toEqual(DAWN);
});

test('after a crash only preferences and what other screens show stay saved', async () => {
  writePreference('units', 'imperial');
  show(UPCOMING, [DAWN]);
  show(PROJECT, [DAWN, DUSK])();
  forgetUnwatchedReads([]);
  expect(shown(PROJECT)).toBeUndefined();
  await restart();
  expect(listSavedKeys('').sort()).toEqual(['preferences/units', PAGE.key, UPCOMING.key]);
});
