import { daysBetween, readDay, shiftDay, weekdayOf } from '../../../days.js';
import { gather, skip } from '../text/tokens.js';
import { isMeasure } from './scales.js';

/** A day with no year that would be further off than this has just passed. */
const FURTHEST_DAYS = 300;

function dayOf({ date, month, year }, today) {
  const inYear = (full) => readDay([full, month, date].map((part) => String(part).padStart(2, '0')).join('-')).value;
  if (year) return inYear(year < 100 ? 2000 + year : year);
  const thisYear = Number(today.slice(0, 4));
  return [thisYear, thisYear + 1].map(inYear).find((day) => day >= today && daysBetween(today, day) <= FURTHEST_DAYS);
}

/** 13.01.2027, 2027-01-13 or 13/01. In English, 03/04 could be either way round. */
function readWritten({ writtenDate }, { today, isTurkish }) {
  const parts = writtenDate.split(/\D/).map(Number);
  const [first, second, year] = parts[0] > 31 ? parts.reverse() : parts;
  const isEitherWay = !isTurkish && writtenDate.includes('/') && first <= 12 && second <= 12 && first !== second;
  const [date, month] = second > 12 ? [second, first] : [first, second];
  return isEitherWay ? undefined : dayOf({ date, month, year }, today);
}

const isDate = (token) => Number.isInteger(token?.number) && token.number >= 1 && token.number <= 31;
const isSpanLink = (token) => token?.link === 'dash' || token?.link === 'range';

/** The 10 of "size 8-10 - 21 January" and the 22 of "Yaş: 22 - 24 Ocak" end an item, and start no span of days. */
function endsItem(tokens, place) {
  const [label, previous, number, link] = [-2, -1, 0, 1].map((step) => tokens[place + step]);
  const isTaken = previous?.colon ? isMeasure(label?.label) : previous?.link && previous.isJoined && number.isJoined;
  return isTaken && !link?.isWord && !link?.isJoined;
}

/** "19", "19th-21st" or "19, 20 ve 21": the first and last date, and the place after them. */
function readDates(tokens, start) {
  if (!isDate(tokens[start])) return null;
  const afterDate = (place) => (tokens[place + 1]?.ordinal ? place + 2 : place + 1);
  let [last, hasGaps] = [start, false];
  while (!endsItem(tokens, last)) {
    const [link, next, beyond, end, tail] = tokens.slice(afterDate(last), afterDate(last) + 5);
    const step = isDate(next) ? next.number - tokens[last].number : 0;
    const startsRange = isSpanLink(beyond) && end?.number < 100 && (beyond.isJoined || !(tail?.link && tail.isJoined));
    const startsOther = beyond?.unit || beyond?.labelAfter || (startsRange && (!link.isJoined || link.isComma));
    if (step <= 0 || !(link.link || (link.isComma && step === 1)) || (startsOther && !(link.isJoined && link.link)))
      break;
    hasGaps ||= step > 1 && !isSpanLink(link);
    last = afterDate(last) + 1;
  }
  return { dates: hasGaps ? [] : [tokens[start].number, tokens[last].number], after: afterDate(last) };
}

/** "19-21 Ocak", "the 19th of January 2027" or "Jan 19 and 20". */
function readWithMonth(tokens, start, { today, isTurkish }) {
  const isMonthFirst = Boolean(tokens[start].month);
  const { dates, after } = (!(isMonthFirst && isTurkish) && readDates(tokens, isMonthFirst ? start + 1 : start)) || {};
  const monthPlace = isMonthFirst ? start : skip(tokens, after, 1, ({ text }) => text === 'of');
  const month = dates && tokens[monthPlace]?.month;
  // In "in March 20-25 years old", the numbers are not the month's.
  if (!month || (isMonthFirst && (tokens[after]?.unit === 'years' || tokens[after]?.labelAfter === 'age'))) return null;
  const end = Math.max(after, monthPlace + 1);
  const yearPlace = tokens[end]?.isComma ? end + 1 : end;
  const year =
    /^(19|20)\d\d$/.test(tokens[yearPlace]?.text) && !tokens[yearPlace + 1]?.labelAfter && tokens[yearPlace].number;
  const [from, to] = dates.map((date) => dayOf({ date, month, year }, today));
  return { length: (year ? yearPlace + 1 : end) - start, day: { from, to } };
}

/** "Yarın", "Tuesday", "haftaya salı" or "Thursday 21st". */
function readNearDay(tokens, start, { today }) {
  const { daysAhead, nextWeek } = tokens[start];
  const place = nextWeek ? skip(tokens, start + 1, 1, ({ text }) => text === 'on') : start;
  const weekday = tokens[place]?.weekday;
  if (!daysAhead && !weekday) return null;
  const isNextWeek = nextWeek || tokens.some((token) => token.nextWeek);
  const ahead = weekday - weekdayOf(today);
  const day = shiftDay(today, Number(daysAhead ?? (isNextWeek || ahead <= 0 ? ahead + 7 : ahead)));
  const datePlace = skip(tokens, place + 1, 1, ({ text }) => text === 'the');
  if (!weekday || !tokens[datePlace + 1]?.ordinal || readWithMonth(tokens, datePlace, { today }))
    return { length: place - start + 1, day: { from: day, to: day, isRelative: true } };
  const coming = [0, 7, 14, 21, 28].map((days) => shiftDay(today, ahead + days));
  const dated = coming.find((other) => Number(other.slice(8)) === tokens[datePlace].number);
  return { length: datePlace - start + 2, day: { from: dated, to: dated } };
}

/** "30 Ocak - 2 Şubat", and "Tuesday, April 13 and Wednesday, April 14". */
function readSpan(tokens, start) {
  const first = tokens[start].day;
  const link = tokens[start + 1];
  if (!first?.to || !link?.link) return null;
  const place = skip(tokens, start + 2, 1, (token) => token.isComma || (token.day?.isRelative && !first.isRelative));
  const second = tokens[place]?.day;
  const apart = second?.from && second.isRelative === first.isRelative ? daysBetween(first.to, second.from) : 0;
  const isSpan = isSpanLink(link) || tokens.some(({ between }) => between) ? apart > 0 : apart === 1;
  return isSpan && { length: place - start + 1, day: { ...first, to: second.to } };
}

/** Makes one token, with its `day` as `{ from, to }`, of each date. Those are undefined if it cannot be told. */
export function gatherDays(clause, style) {
  const days = gather(clause, (tokens, start) => {
    if (!tokens[start].writtenDate) return readWithMonth(tokens, start, style) ?? readNearDay(tokens, start, style);
    const day = readWritten(tokens[start], style);
    return { length: 1, day: { from: day, to: day } };
  });
  return gather(days, readSpan);
}
