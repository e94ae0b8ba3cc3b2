import { showPhone } from '../../functions/shared/phone.js';
import { callOf, timelineOf } from '../../functions/shared/shoots/schedule.js';
import { callTermsOf, SHOOT_STATUSES } from '../../functions/shared/shoots/terms.js';
import { nameZone } from '../../functions/shared/timeZones.js';
import { joinFacts } from '../../utils/words';
import { nameDayShift, showWeekday } from './wording';

const joinLines = (lines) => lines.filter(Boolean).join('\n');

export const showContact = ({ contactName, contactPhone }) =>
  joinFacts(contactName, contactPhone && showPhone(contactPhone));

/** For a driver or a parent, who may be in any zone. Photo links stay out: they may be under embargo. */
export function callSheetText(shoot, memberId) {
  const { date, callTime } = callTermsOf(shoot, memberId);
  const contact = showContact(shoot);
  const times = timelineOf(shoot, memberId).map(({ time, label = 'Call', dayShift }) =>
    joinFacts(`${time} ${label}`, nameDayShift(dayShift - callOf(shoot, memberId).dayShift)),
  );
  const paragraphs = [
    joinLines([
      joinFacts(shoot.projectTitle, SHOOT_STATUSES[shoot.status]),
      `${showWeekday(date)}, call ${callTime} ${nameZone(shoot.timeZone)} time`,
    ]),
    joinLines([shoot.location, shoot.directions, contact && `On set: ${contact}`]),
    shoot.schedule.length > 0 && joinLines(times),
    shoot.prepNotes && `Preparation\n${shoot.prepNotes}`,
    shoot.costumeNotes && `Costume\n${shoot.costumeNotes}`,
  ];
  return paragraphs.filter(Boolean).join('\n\n');
}
