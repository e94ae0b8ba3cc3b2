import { writeCalendarFile } from '../../functions/shared/calendarFile.js';
import { shareTextAsFile } from './share';

export async function addToCalendar(entry) {
  await shareTextAsFile({
    text: writeCalendarFile(entry, Date.now()),
    type: 'text/calendar',
    name: `${entry.title}.ics`,
  });
  return 'downloaded';
}

// A browser cannot reach what was imported from the file.
export const updateInCalendar = async () => 'no-access';
export const removeFromCalendar = async () => 'no-access';
export const listInCalendar = async () => [];
