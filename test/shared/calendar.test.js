import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as fc from 'fast-check';
import { calendarNotesOf, readCalendarNotes } from '../../functions/shared/calendarEntry.js';
import { writeCalendarFile } from '../../functions/shared/calendarFile.js';
import { inLanguage } from '../../functions/shared/language.js';

const NOW = Date.parse('2027-03-14T19:04:00Z');
const ENTRY = {
  key: 'shoots/abc',
  title: 'Knitwear; day 1, İstanbul',
  startsAt: Date.parse('2027-03-15T06:30:00+03:00'),
  endsAt: Date.parse('2027-03-15T17:00:00+03:00'),
  timeZone: 'Europe/Istanbul',
  location: 'Studio 4\\B',
  notes: 'Dry hair\r\nEND:VEVENT',
  isCancelled: false,
};

const linesOf = (changes, now = NOW) =>
  writeCalendarFile({ ...ENTRY, ...changes }, now)
    .replaceAll('\r\n ', '')
    .split('\r\n');
const valuesOf = (name, lines) =>
  lines.filter((line) => line.startsWith(`${name}:`)).map((line) => line.slice(name.length + 1));

test('a calendar file has UTC times and a reminder two hours before', () => {
  assert.deepEqual(
    ['DTSTART', 'DTEND', 'TRIGGER'].flatMap((name) => valuesOf(name, linesOf())),
    ['20270315T033000Z', '20270315T140000Z', '-PT120M'],
  );
});

test('typed text stays text in a calendar file', () => {
  const lines = linesOf();
  assert.deepEqual(valuesOf('SUMMARY', lines), ['Knitwear\\; day 1\\, İstanbul']);
  assert.deepEqual(valuesOf('LOCATION', lines), ['Studio 4\\\\B']);
  assert.equal(valuesOf('DESCRIPTION', lines)[0], 'Dry hair\\nEND:VEVENT');
  assert.deepEqual(valuesOf('END', lines), ['VALARM', 'VEVENT', 'VCALENDAR']);
});

test('long lines fold at 75 octets, never inside a character', () => {
  const text = fc.string({ unit: fc.constantFrom('a', ' ', 'ş', '₺', '👠'), maxLength: 300, size: 'max' });
  const foldsCleanly = (location) => {
    const file = Buffer.from(writeCalendarFile({ ...ENTRY, location }, NOW)).toString();
    assert.ok(file.split('\r\n').every((line) => Buffer.byteLength(line) <= 75));
    assert.ok(file.replaceAll('\r\n ', '').includes(`\r\nLOCATION:${location}\r\n`));
  };
  fc.assert(fc.property(text, foldsCleanly), { seed: 1 });
});

test('a later file replaces the first, and a cancelled one has no reminder', () => {
  const [first, later] = [linesOf(), linesOf({ title: 'Denim', isCancelled: true }, NOW + 1000)];
  assert.deepEqual([...valuesOf('UID', first), ...valuesOf('UID', later)], ['shoots-abc@kulis', 'shoots-abc@kulis']);
  assert.equal(valuesOf('SEQUENCE', later)[0] - valuesOf('SEQUENCE', first)[0], 1);
  assert.deepEqual(valuesOf('STATUS', later), ['CANCELLED']);
  assert.deepEqual(valuesOf('TRIGGER', later), []);
});

test('a calendar item is recognised by its own link, for its own member only', () => {
  const notes = calendarNotesOf({ ...ENTRY, notes: 'As last time: kulis://shoots/other?for=ipek' }, 'ipek');
  assert.equal(readCalendarNotes(notes, 'ipek')?.key, 'shoots/abc');
  assert.equal(readCalendarNotes(`<p>${notes}</p><p>Take an umbrella</p>`, 'ipek')?.key, 'shoots/abc');
  assert.equal(readCalendarNotes(notes, 'can')?.key, undefined);
  assert.equal(readCalendarNotes(null, 'ipek')?.key, undefined);
});

test('a day with no time yet is a whole day, with no reminder', () => {
  const lines = linesOf({ wholeDay: '2027-03-31' });
  assert.deepEqual(
    ['DTSTART;VALUE=DATE', 'DTEND;VALUE=DATE', 'TRIGGER'].flatMap((name) => valuesOf(name, lines)),
    ['20270331', '20270401'],
  );
});

test('whether an item was given a reminder is known in either language', () => {
  for (const language of ['en', 'tr']) {
    const hadReminder = (changes) =>
      inLanguage(language, () => readCalendarNotes(calendarNotesOf({ ...ENTRY, ...changes }, 'ipek'), 'ipek'))
        .hadReminder;
    const entries = [{}, { title: 'Cancelled: the film' }, { isCancelled: true }, { wholeDay: '2027-03-15' }];
    assert.deepEqual(entries.map(hadReminder), [true, true, false, false]);
  }
});
