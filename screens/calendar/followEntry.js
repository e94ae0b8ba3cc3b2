import { DAY_MS } from '../../functions/shared/days.js';
import { removeFromCalendar, updateInCalendar } from '../../src/device/calendar';
import { confirmGone } from '../../src/firebase/confirmGone';
import { amendEntry, forgetEntry, isSameEntry } from '../../src/storage/calendarEntries';

/** Brings the calendar from `written` to `entry`, and stops following what is over or was deleted by hand. */
export async function followChange(written, entry, memberId) {
  if (!isSameEntry(written, entry)) {
    const outcome = await updateInCalendar(entry, memberId).catch(() => 'no-access');
    if (outcome === 'missing') forgetEntry(entry.key);
    else amendEntry(entry.key, outcome === 'updated' ? { entry, isStuck: false } : { isStuck: true });
  }
  if (entry.endsAt < Date.now() - DAY_MS) forgetEntry(entry.key);
}

/**
 * For what is off the member's schedule. `missingPath` is given when all that says so is a record that cannot be read.
 * Resolves to true if they must delete its item themselves.
 */
export async function followRemoval(written, memberId, missingPath) {
  if (missingPath && !(await confirmGone(missingPath))) return false;
  const outcome = await removeFromCalendar(written, memberId).catch(() => 'no-access');
  forgetEntry(written.key);
  return outcome === 'no-access';
}
