import { shiftDay } from '../../functions/shared/days.js';

export const EVENT_DAY = shiftDay(new Date().toISOString().slice(0, 10), 10);

/** Input for the `saveEvent` action: 11:00 to 14:00 UTC on EVENT_DAY, unless `changes` say otherwise. */
export const sampleEvent = (changes) => ({
  title: 'Denim casting',
  type: 'casting',
  city: 'İstanbul',
  venue: 'Atölye Bomonti',
  date: EVENT_DAY,
  startTime: '14:00',
  endTime: '17:00',
  timeZone: 'Europe/Istanbul',
  ...changes,
});
