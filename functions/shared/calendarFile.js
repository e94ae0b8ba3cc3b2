import { CALENDAR_REMINDER_MINUTES, calendarTitleOf, hasReminder } from './calendarEntry.js';
import { shiftDay } from './days.js';

const LINE_OCTETS = 75;
const SEQUENCE_EPOCH = Date.UTC(2025, 0, 1);

const utcStamp = (instant) => new Date(instant).toISOString().replace(/[-:]|\.\d+/g, '');

function timesOf({ startsAt, endsAt, wholeDay }) {
  if (!wholeDay) return [`DTSTART:${utcStamp(startsAt)}`, `DTEND:${utcStamp(endsAt)}`];
  const [first, next] = [wholeDay, shiftDay(wholeDay, 1)].map((day) => day.replaceAll('-', ''));
  return [`DTSTART;VALUE=DATE:${first}`, `DTEND;VALUE=DATE:${next}`];
}

const escapeText = (text) =>
  (text ?? '')
    .replace(/[\\;,]/g, '\\$&')
    .replace(/\r\n?|\n/g, '\\n')
    .replace(/\p{Cc}/gu, ' ');

const octetsOf = (character) => 1 + [0x80, 0x800, 0x10000].filter((from) => character.codePointAt(0) >= from).length;

/** The limit counts UTF-8 octets, and a break must not fall inside a character. */
function foldLine(line) {
  let folded = '';
  let room = LINE_OCTETS;
  for (const character of line) {
    if (octetsOf(character) > room) {
      folded += '\r\n ';
      room = LINE_OCTETS - 1;
    }
    folded += character;
    room -= octetsOf(character);
  }
  return folded;
}

/** An iCalendar (RFC 5545) file. A later one has the same UID and a higher SEQUENCE, so importing it replaces the first. */
export function writeCalendarFile(entry, now) {
  const title = escapeText(calendarTitleOf(entry));
  const reminder = [
    'BEGIN:VALARM',
    'ACTION:DISPLAY',
    `DESCRIPTION:${title}`,
    `TRIGGER:-PT${CALENDAR_REMINDER_MINUTES}M`,
    'END:VALARM',
  ];
  const lines = [
    'BEGIN:VCALENDAR',
    'VERSION:2.0',
    'PRODID:-//Kulis//Kulis//EN',
    'BEGIN:VEVENT',
    `UID:${entry.key.replace('/', '-')}@kulis`,
    `SEQUENCE:${Math.floor((now - SEQUENCE_EPOCH) / 1000)}`,
    `DTSTAMP:${utcStamp(now)}`,
    ...timesOf(entry),
    `SUMMARY:${title}`,
    `LOCATION:${escapeText(entry.location)}`,
    `DESCRIPTION:${escapeText(entry.notes)}`,
    ...(entry.isCancelled ? ['STATUS:CANCELLED'] : []),
    ...(hasReminder(entry) ? reminder : []),
    'END:VEVENT',
    'END:VCALENDAR',
  ];
  return lines.map((line) => `${foldLine(line)}\r\n`).join('');
}
