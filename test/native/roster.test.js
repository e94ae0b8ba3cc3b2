import { HOUR_MS } from '../../functions/shared/days.js';
import { applyChanges, packEntries, packPhotos, STAMP_LEAD_MS } from '../../functions/shared/roster/entries.js';
import { ROSTER, showRoster } from '../../src/firebase/roster';
import { answer, fail, listenersOn } from './support/firestoreStandIn';

jest.mock('firebase/firestore', () => require('./support/firestoreStandIn').sdk);
jest.mock('../../src/firebase/client', () => ({ firebase: {} }));

const [HEAD, PARTS, PHOTOS, CHANGES] = ['rosterIndex/head', 'rosterParts', 'rosterPhotos', 'members'];
const named = (id, fullName = id, fields) => ({ id, fullName, sortKey: fullName, updatedAt: HOUR_MS, ...fields });
const pictured = (id, name = id.toLowerCase()) => named(id, id, { photoKey: `members/${id}/photo/${name}` });
const [ADA, CAN, NIL] = [pictured('Ada'), pictured('Can'), named('Nil')];

const packed = (members, since = HOUR_MS) => ({
  since,
  bytes: { toUint8Array: () => packEntries(applyChanges([], members)) },
  photos: { toUint8Array: () => packPhotos(applyChanges([], members)) },
});
const sendHead = (edition) => answer(HEAD, { edition, ...packed([ADA]) });
const sendParts = (...members) =>
  answer(
    PARTS,
    members.map((member) => packed([member])),
  );
const changesSince = () => listenersOn(CHANGES).map(({ constraints: [{ value }] }) => value.getTime());

const [onData, onError] = [jest.fn(), jest.fn()];
const shown = ([entries] = onData.mock.lastCall) =>
  `${entries.map(({ fullName }) => fullName)}${entries.isWhole ? '' : '…'}`;
const photos = () => onData.mock.lastCall[0].map(({ photoKey }) => photoKey);
let stop;
let hide;

beforeEach(() => {
  stop = ROSTER.listen(onData, onError);
  hide = showRoster();
});
afterEach(() => {
  stop();
  hide();
});

function loadWhole() {
  sendHead('first');
  sendParts(ADA, CAN, NIL);
  answer(CHANGES, []);
  answer(PHOTOS, [packed([ADA]), packed([CAN, NIL])]);
}

test.each(['index', 'changes'])('it is whole only with both the index and the changes, %s first', (first) => {
  const arrivals = [() => sendParts(ADA, CAN), () => answer(CHANGES, [named('Ada', 'Zehra'), NIL])];
  if (first === 'changes') arrivals.reverse();
  sendHead('first');
  arrivals[0]();
  expect(shown()).toBe('Ada…');
  arrivals[1]();
  expect(shown()).toBe('Can,Nil,Zehra');
});

test('a first row keeps its identity in the whole list, unless the index has it otherwise', () => {
  answer(HEAD, { edition: 'first', ...packed([ADA, CAN]) });
  const [[drawn]] = onData.mock.lastCall;
  sendParts(ADA, named('Can', 'Cem'));
  answer(CHANGES, []);
  expect(onData.mock.lastCall[0][0]).toBe(drawn);
  expect(shown()).toBe('Ada,Cem');
});

test('it can be searched before its photos come, and they do not undo a change made meanwhile', () => {
  const [bora, ece] = [pictured('Bora'), pictured('Ece')];
  sendHead('first');
  sendParts(ADA, bora, CAN, ece);
  answer(CHANGES, []);
  expect([shown(), photos()]).toEqual(['Ada,Bora,Can,Ece', [ADA.photoKey, undefined, undefined, undefined]]);
  const [[drawn]] = onData.mock.lastCall;

  answer(CHANGES, [named('Bora', 'Zehra'), pictured('Can', 'new')]);
  answer(PHOTOS, [packed([ADA, bora]), packed([CAN, ece])]);
  expect(photos()).toEqual([ADA.photoKey, 'members/Can/photo/new', ece.photoKey, undefined]);
  expect(onData.mock.lastCall[0][0]).toBe(drawn);
  expect(listenersOn(PHOTOS)).toEqual([]);
});

test('photos that were packed later than the entries are not given to the wrong people', () => {
  const later = [packed([ADA, pictured('Bora'), CAN], 2 * HOUR_MS)];
  sendHead('first');
  sendParts(ADA, CAN);
  answer(CHANGES, []);
  answer(PHOTOS, later);
  expect(photos()).toEqual([ADA.photoKey, undefined]);

  answer(PARTS, later);
  answer(PHOTOS, later);
  answer(CHANGES, []);
  expect(photos()).toEqual([ADA.photoKey, 'members/Bora/photo/bora', CAN.photoKey]);
});

test('photos that come while it is out of sight show without a further answer', () => {
  sendHead('first');
  sendParts(ADA, CAN);
  answer(CHANGES, []);
  hide();
  answer(PHOTOS, [packed([ADA, CAN])]);
  hide = showRoster();
  expect(photos()).toEqual([ADA.photoKey, CAN.photoKey]);
});

test('photos stay while a new edition is read, and then follow it', () => {
  loadWhole();
  sendHead('second');
  sendParts(named('Ada'), CAN);
  answer(CHANGES, []);
  expect(photos()).toEqual([ADA.photoKey, CAN.photoKey]);
  answer(PHOTOS, [packed([named('Ada'), CAN])]);
  expect(photos()).toEqual([null, CAN.photoKey]);
});

test('with no index, everyone is read as changed', () => {
  answer(HEAD, null);
  sendParts();
  expect(changesSince()).toEqual([0]);
  answer(CHANGES, [CAN, ADA]);
  expect(shown()).toBe('Ada,Can');
});

test('a refreshed index is not read again, and does not shorten the list', () => {
  loadWhole();
  sendHead('first');
  expect([shown(), listenersOn(PARTS)]).toEqual(['Ada,Can,Nil', []]);
});

test('out of sight it follows nothing, and then goes on from the last change that it saw', () => {
  loadWhole();
  answer(CHANGES, [named('Can', 'Cem', { updatedAt: 3 * HOUR_MS })]);
  hide();
  expect(changesSince()).toEqual([]);
  hide = showRoster();
  expect(changesSince()).toEqual([3 * HOUR_MS - STAMP_LEAD_MS]);
  answer(CHANGES, []);
  expect(shown()).toBe('Ada,Cem,Nil');
});

test('leaving the screen does not waste an index that is on its way', () => {
  sendHead('first');
  hide();
  sendParts(ADA, CAN);
  hide = showRoster();
  expect([shown(), listenersOn(PARTS)]).toEqual(['Ada…', []]);
  answer(CHANGES, []);
  expect(shown()).toBe('Ada,Can');
});

test('someone being erased leaves at once, and someone erased out of sight leaves with the next edition', () => {
  loadWhole();
  answer(CHANGES, [{ ...NIL, erasing: true }]);
  expect(shown()).toBe('Ada,Can');
  hide();
  sendHead('second');
  hide = showRoster();
  answer(CHANGES, []);
  sendParts(ADA);
  expect(shown()).toBe('Ada');
});

test('a new edition replaces a reading that is under way', () => {
  sendHead('first');
  const [outdated] = listenersOn(PARTS);
  sendHead('second');
  expect(listenersOn(PARTS)).toHaveLength(1);
  expect(listenersOn(PARTS)).not.toContain(outdated);
});

test('a failure ends every listener and leaves the list marked as a part', () => {
  sendHead('first');
  answer(CHANGES, [NIL]);
  fail(PARTS, 'internal');
  expect([shown(), [HEAD, PARTS, CHANGES].flatMap(listenersOn)]).toEqual(['Ada…', []]);
  expect(onError).toHaveBeenCalledTimes(1);
});
