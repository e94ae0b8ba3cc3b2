import { db } from '../core/admin.js';
import { recordsOf } from '../core/records.js';
import { composeNotice } from '../mail/composeNotice.js';
import { showDay } from '../shared/days.js';
import { labelOf, t } from '../shared/language.js';
import { showCall } from '../shared/notices/shoots.js';
import { byCall } from '../shared/shoots/bookings.js';
import { pickupOf } from '../shared/shoots/schedule.js';
import { BOOKING_STATUSES, isOn, nameShootDay } from '../shared/shoots/terms.js';
import { showLine } from '../shared/shoots/timeline.js';
import { agreedDayOf, factsOf } from './announce.js';
import { withDates } from './records.js';

function describeDay(booking) {
  const { shoot, memberId } = booking;
  const { oldDay } = agreedDayOf(booking);
  const pickup = isOn(shoot) && pickupOf(shoot, memberId);
  return [
    showCall(factsOf(booking)),
    oldDay && t('shoots.mail.insteadOf', { day: showDay(oldDay) }),
    // Staff's own label may name a place, which mail never does.
    pickup && showLine({ ...pickup, label: t('shoots.mail.dayStarts') }),
    nameShootDay({ kind: shoot.kind }),
    labelOf(BOOKING_STATUSES, shoot.status),
  ]
    .filter(Boolean)
    .join(' · ');
}

/** Later news of a job replaces this mail while it is queued, so it lists every day as it stands when it is sent. */
export const jobNews = {
  async compose(member, facts, now) {
    const own = db.collection('bookings').where('memberId', '==', member.id).where('jobId', '==', facts.mailAbout);
    const days = withDates(recordsOf(await own.get()))
      .filter(({ closesAt, isCast, isWaiting }) => closesAt > now && (isCast || isWaiting))
      .sort(byCall);
    const lines = days.length > 0 ? days.map(describeDay) : [t('shoots.mail.noDays')];
    return composeNotice(member, facts, now, [t('shoots.mail.standing'), ...lines].join('\n'));
  },
};
