import { t } from './language.js';
import { lowerAscii, tidyLine } from './text.js';

const CLOCK = /^(\d{1,2})(?: ?[:.,h ]? ?(\d\d))?(?::00)? ?(?:([ap])\.? ?m\.?)?$/;
const twoDigits = (number) => String(number).padStart(2, '0');

export function readClock(text) {
  const match = CLOCK.exec(lowerAscii(tidyLine(text)));
  if (!match) return { error: t('input.clock.unreadable') };
  const [hour, minute, half] = [Number(match[1]), Number(match[2] ?? 0), match[3]];
  if (minute > 59) return { error: t('input.clock.minutes') };
  if (half && (hour < 1 || hour > 12)) return { error: t('input.clock.halfDayHours') };
  if (hour > 23) return { error: t('input.clock.hours') };
  const hourOfDay = half ? (hour % 12) + (half === 'p' ? 12 : 0) : hour;
  return { value: `${twoDigits(hourOfDay)}:${twoDigits(minute)}` };
}
