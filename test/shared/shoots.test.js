import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { mergeDrafts } from '../../functions/shared/mergeDrafts.js';
import { findClashes } from '../../functions/shared/shoots/clashes.js';
import { EMPTY_SHOOT_DRAFT, ROW_SUBJECTS } from '../../functions/shared/shoots/draft.js';
import { splitNote } from '../../functions/shared/shoots/notes.js';
import { timelineOf } from '../../functions/shared/shoots/schedule.js';
import { shootSchema } from '../../functions/shared/shoots/schemas.js';
import { callTermsOf, findTermChanges } from '../../functions/shared/shoots/terms.js';

const lines = (labels) => Object.entries(labels).map(([time, label]) => ({ time, label }));
const SHOOT = {
  ...EMPTY_SHOOT_DRAFT,
  projectId: 'knitwear',
  date: '2027-03-15',
  callTime: '09:00',
  timeZone: 'Europe/Istanbul',
  location: 'Studio 4',
  memberIds: ['ipek', 'can'],
  schedule: lines({ '08:15': 'Pickup', '13:00': 'Lunch', '14:00': 'Roof' }),
};

describe('the schedule', () => {
  const CASES = [
    ['an ordinary day', '06:30', '05:45 08:00 17:00', '05:45 06:30 08:00 17:00'],
    ['a pickup added last', '06:30', '08:00 22:00 05:45', '05:45 06:30 08:00 22:00'],
    ['an early pickup and a wrap after midnight', '06:30', '05:45 01:00', '05:45 06:30 01:00+'],
    ['a night shoot', '18:00', '23:00 06:00', '18:00 23:00 06:00+'],
    ['only a late wrap', '09:00', '01:00', '09:00 01:00+'],
    ['a morning flight to an evening call', '18:00', '07:00 12:00 02:00', '07:00 12:00 18:00 02:00+'],
    ['a pickup on the eve', '01:00', '23:30 06:00', '23:30- 01:00 06:00'],
  ];
  for (const [name, callTime, typed, expected] of CASES) {
    test(name, () => {
      const schedule = typed.split(' ').map((time) => ({ time, label: time }));
      const placed = timelineOf({ ...SHOOT, callTime, schedule }, 'ipek');
      assert.equal(placed.map(({ time, dayShift }) => time + ['-', '', '+'][dayShift + 1]).join(' '), expected);
    });
  }

  test('an own call crosses midnight only on a night shoot', () => {
    const dayOf = (callTime, time) =>
      callTermsOf({ ...SHOOT, callTime, ownCalls: [{ memberId: 'can', time }] }, 'can').date;
    assert.equal(dayOf('22:00', '00:30'), '2027-03-16');
    assert.equal(dayOf('00:30', '23:30'), '2027-03-14');
    assert.equal(dayOf('20:00', '07:00'), '2027-03-15');
    assert.equal(dayOf('06:30', '21:00'), '2027-03-15');
    assert.equal(dayOf('09:00', '04:00'), '2027-03-15');
  });
});

describe('what changed', () => {
  const changesAfter = (edit) =>
    findTermChanges(callTermsOf(SHOOT, 'ipek'), callTermsOf({ ...SHOOT, ...edit }, 'ipek'));

  test('a moved schedule line counts, with only that line shown', () => {
    assert.deepEqual(changesAfter({ schedule: lines({ '07:30': 'Pickup', '13:00': 'Lunch', '14:00': 'Roof' }) }), [
      { field: 'schedule', from: lines({ '08:15': 'Pickup' }), to: lines({ '07:30': 'Pickup' }) },
    ]);
  });

  test('two lines that swap times count, and rewording or reordering does not', () => {
    assert.equal(changesAfter({ schedule: lines({ '08:15': 'Pickup', '13:00': 'Roof', '14:00': 'Lunch' }) }).length, 1);
    assert.deepEqual(
      changesAfter({ schedule: lines({ '14:00': 'Rooftop', '08:15': 'Pickup', '13:00': 'Lunch' }) }),
      [],
    );
  });

  test('a cancellation hides whatever else changed', () => {
    assert.deepEqual(changesAfter({ status: 'cancelled', callTime: '06:30', schedule: [] }), [
      { field: 'status', from: 'confirmed', to: 'cancelled' },
    ]);
  });
});

describe('double bookings', () => {
  const night = { date: '2027-03-14', callTime: '18:00', schedule: lines({ '04:00': 'Wrap' }) };
  const CASES = [
    ['the same day, before a time is typed', { callTime: '' }, { memberIds: ['can', 'nil'] }, ['can']],
    ['a night that runs into the morning', { callTime: '9' }, night, ['ipek', 'can']],
    ['the morning after the night being typed', { ...night, schedule: lines({ 4: '', '': '' }) }, {}, ['ipek', 'can']],
    ['a night with no wrap time', {}, { ...night, callTime: '22:00', schedule: [] }, ['ipek', 'can']],
    ['a late call of their own', { schedule: [], ownCalls: [{ memberId: 'can', time: '14' }] }, night, ['ipek']],
    ['two ordinary days in a row', {}, { date: '2027-03-14' }, []],
    ['two nights in a row', { ...night, date: '2027-03-15' }, night, []],
    ['a cancelled shoot', {}, { status: 'cancelled' }, []],
  ];
  for (const [name, draft, other, expected] of CASES) {
    test(name, () => {
      const found = findClashes({ ...SHOOT, ...draft }, [{ ...SHOOT, ...other }]).map(({ memberId }) => memberId);
      assert.deepEqual(found, expected);
    });
  }
});

describe('two edits at once', () => {
  const merge = (mine, theirs, base = SHOOT) =>
    mergeDrafts(base, { ...base, ...mine }, { ...base, ...theirs }, ROW_SUBJECTS);
  const calls = (times) => ({ ownCalls: Object.entries(times).map(([memberId, time]) => ({ memberId, time })) });

  test('different fields both survive, also one that was emptied', () => {
    const base = { ...SHOOT, directions: 'Side door' };
    assert.deepEqual(merge({ prepNotes: '- Dry hair' }, { callTime: '06:30', directions: '' }, base), {
      draft: { ...SHOOT, prepNotes: '- Dry hair', callTime: '06:30' },
      taken: ['callTime', 'directions'],
      disputed: [],
    });
  });

  test('the same field keeps my typing and is reported', () => {
    const { draft, disputed } = merge({ location: 'Studio 5' }, { location: 'Studio 6' });
    assert.deepEqual([draft.location, disputed], ['Studio 5', ['location']]);
  });

  test("each side's additions to and removals from the cast hold", () => {
    const { draft } = merge({ memberIds: ['ipek', 'can', 'nil'] }, { memberIds: ['ipek', 'mert', 'nil'] });
    assert.deepEqual(draft.memberIds, ['ipek', 'nil', 'mert']);
  });

  test('own calls join person by person', () => {
    const joined = merge(calls({ ipek: '07:00' }), calls({ can: '11:00' }));
    assert.deepEqual(joined.draft.ownCalls, calls({ ipek: '07:00', can: '11:00' }).ownCalls);
    assert.deepEqual(merge(calls({ can: '10:00' }), calls({ can: '11:00' })).disputed, ['ownCalls']);
  });
});

describe('notes', () => {
  test('dashes and bullets make items, and a minus sign does not', () => {
    const split = splitNote('Bring:\n- Heels\n\n  • İnce çorap\n–Şapka\n* Belt\n-5 °C outside\n---');
    assert.deepEqual(
      split.map(({ text, isItem }) => (isItem ? `[${text}]` : text)),
      ['Bring:', '[Heels]', '[İnce çorap]', '[Şapka]', '[Belt]', '-5 °C outside', '---'],
    );
  });

  test("links are found without the sentence's punctuation", () => {
    const urlsIn = (note) => splitNote(note).flatMap(({ links }) => links.map(({ url }) => url));
    assert.deepEqual(urlsIn('See https://example.com/a?b=1, and (www.example.org/Look_(2)).'), [
      'https://example.com/a?b=1',
      'https://www.example.org/Look_(2)',
    ]);
    assert.deepEqual(urlsIn('- Hair as in example.com.tr/Saç'), ['https://example.com.tr/Saç']);
    assert.deepEqual(urlsIn('Lale Sok.No.3/2, javascript:alert(1), size 36/38, ipek@example.com'), []);
  });

  test('an item keeps its key when lines are added, and twins have their own', () => {
    const [{ key }] = splitNote('- Heels');
    const keys = splitNote('- Belt\n- Heels\n- Heels').map((line) => line.key);
    assert.equal(keys[1], key);
    assert.equal(new Set(keys).size, 3);
  });
});

describe('the shoot form', () => {
  const refusalOf = (edit) => {
    const [{ path, message }] = shootSchema.safeParse({ ...SHOOT, ...edit }).error.issues;
    return `${path.join('.')}: ${message}`;
  };
  const times = (count, rowOf) => Array.from({ length: count }, (_, place) => rowOf(place));

  test('an empty row is dropped, and the next keeps its place in errors', () => {
    const blank = { time: ' ', label: '' };
    const parsed = shootSchema.parse({ ...SHOOT, schedule: [blank, { time: '545', label: 'Pickup' }] });
    assert.deepEqual(parsed.schedule, lines({ '05:45': 'Pickup' }));
    assert.match(refusalOf({ schedule: [blank, { time: '25', label: 'Wrap' }] }), /^schedule.1.time: Hours/);
  });

  test('each limit is named', () => {
    assert.match(refusalOf({ memberIds: times(201, (place) => `m${place}`) }), /at most 200 people/);
    assert.match(refusalOf({ schedule: times(13, () => ({ time: '9', label: 'Look' })) }), /at most 12 schedule lines/);
    assert.match(refusalOf({ photoLinks: times(7, () => ({ url: 'example.com' })) }), /at most 6 photo links/);
    assert.match(refusalOf({ prepNotes: 'x'.repeat(5001) }), /at most 5,000 characters/);
    assert.match(refusalOf({ ownCalls: times(2, () => ({ memberId: 'can', time: '9' })) }), /^ownCalls.1.memberId/);
  });
});
