import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { mergeDrafts } from '../../functions/shared/mergeDrafts.js';
import {
  EMPTY_SHOOT_DRAFT,
  findStrandedLines,
  ROW_SUBJECTS,
  readDraftTimes,
  trackOtherTimes,
} from '../../functions/shared/shoots/draft.js';
import { splitNote } from '../../functions/shared/shoots/notes.js';
import { callOf, hasCallJumped, hasStarted, timelineOf } from '../../functions/shared/shoots/schedule.js';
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
    ['a dawn pickup for a late morning call', '10:00', '05:30', '05:30 10:00'],
    ['the same, added to a full day', '10:00', '09:15 13:00 22:00 05:30', '05:30 09:15 10:00 13:00 22:00'],
    ['a noon pickup for an evening call', '18:00', '12:00', '12:00 18:00'],
    ['a night that runs to breakfast', '18:00', '23:00 02:00 08:00', '18:00 23:00 02:00+ 08:00+'],
    ['a supper added after the wrap', '18:00', '02:00 23:00', '18:00 23:00 02:00+'],
    ['only a wrap before dawn', '14:00', '04:30', '14:00 04:30+'],
    ['a flight in the small hours, on a day with an end', '07:00', '02:30', '02:30 07:00 17:00', '17:00'],
    ['a breakfast before an end in the morning', '14:00', '06:00', '14:00 06:00+ 07:00+', '07:00'],
    ['a shuttle home just after a late end', '09:00', '00:15', '09:00 23:45 00:15+', '23:45'],
    ['lines with no call yet', null, '20:00 01:00', '20:00 01:00+'],
    ['a pickup on the eve', '01:00', '23:30 06:00', '23:30- 01:00 06:00'],
  ];
  for (const [name, callTime, typed, expected, endTime] of CASES) {
    test(name, () => {
      const schedule = typed.split(' ').map((time) => ({ time, label: time }));
      const placed = timelineOf({ ...SHOOT, callTime, endTime, schedule }, 'ipek');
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

describe('moving the call', () => {
  const moved = { ...SHOOT, callTime: '06:30', endTime: '17' };

  test('each time goes with the former call until it is retyped, whatever becomes of the other rows', () => {
    const ownCalls = [
      { memberId: 'ipek', time: '08:30' },
      { memberId: 'can', time: '13' },
    ];
    const opened = trackOtherTimes(readDraftTimes({ ...SHOOT, endTime: '17', ownCalls }));
    const edited = readDraftTimes({
      ...{ callTime: '11', endTime: '1700', ownCalls: ownCalls.with(0, { memberId: 'ipek', time: '13:00' }) },
      schedule: lines({ '08:15': 'Shuttle', '14:00': 'Roof', '16:00': 'Garden' }),
    });
    assert.deepEqual(
      Object.fromEntries(trackOtherTimes(edited, opened).map(({ path, plannedFor }) => [path, plannedFor])),
      {
        ...{ 'schedule.0.time': '09:00', 'schedule.1.time': '09:00', 'schedule.2.time': '11:00' },
        ...{ 'ownCalls.0.time': '11:00', 'ownCalls.1.time': '09:00', endTime: '09:00' },
      },
    );
  });

  test('an own call before the end of a night is on the next day, and a call that changes day unasked is noticed', () => {
    const night = (callTime, time, endTime) => ({ ...SHOOT, callTime, endTime, ownCalls: [{ memberId: 'can', time }] });
    const before = night('20:00', '03:00', '06:00');
    assert.deepEqual(callOf(night('22:00', '05:00', '08:00'), 'can'), { time: '05:00', dayShift: 1 });
    assert.deepEqual(callOf(night('18:00', '06:00', '08:00'), 'can'), { time: '06:00', dayShift: 1 });
    assert.deepEqual(callOf(night('09:00', '07:00', '08:00'), 'can'), { time: '07:00', dayShift: 0 });
    assert.deepEqual(callOf(night('20:00', '07:00', '02:00'), 'can'), { time: '07:00', dayShift: 0 });
    assert.equal(hasCallJumped(before, night('22:00', '05:00', '08:00'), 'can'), false);
    assert.equal(hasCallJumped(before, night('22:00', '05:00', null), 'can'), true);
    assert.equal(hasCallJumped(before, { ...before, callTime: '00:30' }), true);
    assert.equal(hasCallJumped(before, { ...before, callTime: '00:30', date: '2027-03-16' }), false);
  });

  test('a shuttle left after the call is found, and not once it has moved too', () => {
    assert.deepEqual(findStrandedLines(SHOOT, { ...moved, endTime: null }), lines({ '08:15': 'Pickup' }));
    assert.deepEqual(findStrandedLines(SHOOT, { ...moved, endTime: null, schedule: lines({ '05:45': 'Pickup' }) }), []);
  });

  test('an own call that the general one has passed is found, unless it was retyped or its member has left', () => {
    const withOwnCall = (time) => ({
      ...SHOOT,
      schedule: [],
      endTime: null,
      memberIds: ['can'],
      ownCalls: [{ memberId: 'can', time }],
    });
    const strandedBy = (change) => findStrandedLines(withOwnCall('08:30'), { ...withOwnCall('08:30'), ...change });
    assert.deepEqual(strandedBy({ callTime: '06:30' }), lines({ '08:30': 'Own call' }));
    assert.deepEqual(strandedBy({ callTime: '10:00' }), []);
    assert.deepEqual(strandedBy({ ...withOwnCall('08:00'), callTime: '06:30' }), []);
    assert.deepEqual(strandedBy({ memberIds: [], callTime: '06:30' }), []);
  });

  test('an end time that the call has passed is found, since it would make a 23-hour day', () => {
    const day = { ...SHOOT, schedule: [], endTime: '17:00' };
    assert.deepEqual(findStrandedLines(day, { ...day, callTime: '18:00' }), lines({ '17:00': 'End time' }));
    assert.deepEqual(findStrandedLines(day, { ...day, callTime: '18:00', endTime: '02:00' }), []);
    assert.deepEqual(findStrandedLines(day, { ...day, callTime: '11:00' }), []);
  });

  test("whether it has started goes by the set's clock", () => {
    const at = (instant) => hasStarted(SHOOT, 180, Date.parse(instant));
    assert.deepEqual([at('2027-03-15T05:59Z'), at('2027-03-15T06:01Z')], [false, true]);
  });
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

  test('an option needs only a day and a name', () => {
    const option = { ...EMPTY_SHOOT_DRAFT, status: 'option', date: SHOOT.date, timeZone: SHOOT.timeZone };
    const { callTime, location, projectId } = shootSchema.parse({ ...option, newTitle: 'Denim' });
    assert.deepEqual([callTime, location, projectId], [null, '', null]);
    assert.match(refusalOf(option), /^newTitle: Name the job/);
    assert.match(refusalOf({ callTime: '', endTime: '17' }), /^endTime: An end time needs a call time/);
  });

  test('each limit is named', () => {
    assert.match(refusalOf({ memberIds: times(201, (place) => `m${place}`) }), /at most 200 people/);
    assert.match(refusalOf({ schedule: times(13, () => ({ time: '9', label: 'Look' })) }), /at most 12 schedule lines/);
    assert.match(refusalOf({ photoLinks: times(7, () => ({ url: 'example.com' })) }), /at most 6 photo links/);
    assert.match(refusalOf({ prepNotes: 'x'.repeat(5001) }), /at most 5,000 characters/);
    assert.match(refusalOf({ ownCalls: times(2, () => ({ memberId: 'can', time: '9' })) }), /^ownCalls.1.memberId/);
  });
});
