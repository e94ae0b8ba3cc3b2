import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isMinor } from '../../functions/shared/days.js';
import { guardianSchema } from '../../functions/shared/guardian.js';
import { nameField } from '../../functions/shared/names.js';
import { avatarKeyOf, polaroidsOf, portraitKeyOf, readPastTime } from '../../functions/shared/polaroids.js';

test('a name needs a letter that can be seen, and comes out as one line', () => {
  for (const hidden of ['\u200b', '\u3164\u3164', '\u2800', '\u0301', '...', '\u3164.', '\ud83d', 'a'.repeat(101)])
    assert.equal(nameField.safeParse(hidden).success, false, JSON.stringify(hidden));
  for (const typed of ['İpek\nIşık', ' İpek\u3164Işık\u202e', 'İpek\u0000Işık'])
    assert.equal(nameField.parse(typed), 'İpek Işık');
});

test('someone is a minor until the morning of their 18th birthday', () => {
  const on = (today) => isMinor({ birthDate: '2009-03-02' }, today);
  assert.deepEqual([on('2027-03-01'), on('2027-03-02'), isMinor({}, '2027-03-01')], [true, false, false]);
});

test('any one detail makes a guardian, and none makes none', () => {
  assert.equal(guardianSchema.parse({ name: ' ', phone: '', email: '' }), null);
  assert.deepEqual(guardianSchema.parse({ phone: '5012345600' }), { name: '', phone: '+905012345600', email: null });
});

test('polaroids come in slot order, without emptied or unknown slots', () => {
  const picture = (key, takenAt = 5) => ({ key, takenAt });
  const polaroids = { side: picture('s'), face: null, back: picture('b'), half: picture('h') };
  assert.deepEqual(
    polaroidsOf({ polaroids }).map(({ key }) => key),
    ['h', 's'],
  );
  assert.deepEqual([{}, { polaroids }, { polaroids, photoKey: 'p' }].map(portraitKeyOf), [null, 'h', 'p']);

  const all = { ...polaroids, face: picture('f'), full: picture('l'), hairUp: picture('u', 4) };
  assert.deepEqual(
    [portraitKeyOf, avatarKeyOf].map((keyOf) => keyOf({ polaroids: all, photoKey: 'p' })),
    ['f', 'p'],
  );
});

test('only a picture that says it is over a day old keeps its own date', () => {
  const now = new Date(2027, 0, 8, 12).getTime();
  assert.equal(readPastTime('2025:06:01 09:30:00', now), new Date(2025, 5, 1, 9, 30).getTime());
  for (const other of [
    '2027:01:08 09:00:00',
    '2031:01:01 00:00:00',
    '0000:00:00 00:00:00',
    '2025:13:45 00:00:00',
    '',
    undefined,
  ])
    assert.equal(readPastTime(other, now), null);
});
