import { t } from '../language.js';
import { callOf, spanOf } from './schedule.js';
import { isCalledOff, nameShootDay } from './terms.js';
import { describeTimeline, nameOwnCall, showOnSetContact } from './timeline.js';

/** A member's copy of a shoot as their calendar entry, from the pickup to the end. Null once they have left the cast. */
export function shootCalendarEntry(shoot, memberId) {
  const isCancelled = shoot.status === 'cancelled';
  if (isCalledOff(shoot) && !isCancelled) return null;
  const name = shoot.status === 'option' ? t('shoots.status.option') : nameShootDay({ kind: shoot.kind });
  const times = describeTimeline(shoot, memberId, nameOwnCall(shoot)).map(({ text }) => text);
  return {
    key: `shoots/${shoot.id}`,
    title: `${name}: ${shoot.projectTitle}`,
    ...spanOf(shoot, memberId),
    ...(!callOf(shoot, memberId).time && { wholeDay: shoot.date }),
    timeZone: shoot.timeZone,
    location: shoot.location,
    notes: [times.join('\n'), shoot.directions, showOnSetContact(shoot)].filter(Boolean).join('\n\n'),
    isCancelled,
  };
}
