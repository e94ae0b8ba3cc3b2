import { DELETION_REMINDER_DAYS, deletionDaysLeft } from '../../../functions/shared/deletion.js';
import { countOf } from '../../../functions/shared/text.js';

export function deletionBadge({ status, erasing, requestedAt }, now) {
  if (status === 'done') return { label: 'Done', tone: 'success' };
  if (status === 'rejected') return { label: 'Rejected', tone: 'raised' };
  if (erasing) return { label: 'Erasing', tone: 'info' };
  const days = deletionDaysLeft(requestedAt, now);
  return {
    label: days > 0 ? `${countOf(days, 'day')} left` : 'Overdue',
    tone: days > DELETION_REMINDER_DAYS[0] ? 'accent' : 'danger',
  };
}
