import { HOUR_MS } from '../../functions/shared/days.js';
import { callInstantOf, timelineOf, USUAL_SHOOT_HOURS } from '../../functions/shared/shoots/schedule.js';
import { isCalledOff } from '../../functions/shared/shoots/terms.js';

/** The shoot as one member's calendar entry, which starts at their own call. */
export function shootCalendarEntry(shoot, memberId) {
  const startsAt = callInstantOf(shoot, memberId);
  const times = timelineOf(shoot, memberId).map(({ time, label = 'Your call' }) => `${time} ${label}`);
  const contact = [shoot.contactName, shoot.contactPhone].filter(Boolean).join(' ');
  return {
    key: `shoots/${shoot.id}`,
    title: `${shoot.status === 'option' ? 'Option' : 'Shoot'}: ${shoot.projectTitle}`,
    startsAt,
    endsAt: shoot.endsAt > startsAt ? shoot.endsAt : startsAt + USUAL_SHOOT_HOURS * HOUR_MS,
    timeZone: shoot.timeZone,
    location: shoot.location,
    notes: [times.join('\n'), shoot.directions, contact && `On set: ${contact}`].filter(Boolean).join('\n\n'),
    isCancelled: isCalledOff(shoot),
  };
}
