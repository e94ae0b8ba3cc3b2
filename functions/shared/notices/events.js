import { showDay } from '../days.js';
import { t } from '../language.js';
import { showZone } from '../timeZones.js';

const besideOld = (to, from) => (from ? t('events.notice.change', { to, from }) : to);
const showWhen = (day, time) => `${showDay(day, { weekday: true })}, ${time}`;
const placeOf = ({ venue, city }) => `${venue}, ${city}`;
const endOf = ({ endDate, endTime }) => ({ day: endDate, time: endTime });
const showEnd = ({ day, time }) => showWhen(day, time);

/** A notice's values. They are stored once for each guest, so they hold only those `old` terms that have changed. */
export function eventFactsOf(event, old, agencyZone) {
  const differs = (...fields) => fields.some((field) => event[field] !== old[field]);
  return {
    title: event.title,
    day: event.date,
    time: event.startTime,
    place: placeOf(event),
    ...(differs('date') && { oldDay: old.date }),
    ...(differs('date', 'startTime') && { oldTime: old.startTime }),
    ...(differs('venue', 'city') && { oldPlace: placeOf(old) }),
    ...(differs('endDate', 'endTime') && !differs('date') && { end: endOf(event), oldEnd: endOf(old) }),
    ...((differs('timeZone') || event.timeZone !== agencyZone) && { timeZone: event.timeZone }),
  };
}

function showStart({ day, time, oldDay, oldTime, timeZone }) {
  const start = [showWhen(day, time), timeZone && showZone(timeZone)].filter(Boolean).join(' ');
  return besideOld(start, oldDay ? showWhen(oldDay, oldTime) : oldTime);
}

function describe({ title, place, oldPlace, end, oldEnd }) {
  const ending = end && t('events.notice.end', { when: besideOld(showEnd(end), showEnd(oldEnd)) });
  return [title, besideOld(place, oldPlace), ending].filter(Boolean).join(' · ');
}

const eventNotice = (news, mailTopic) => ({
  kind: 'event',
  screen: 'Event',
  mailTopic,
  title: (facts) => t(`events.notice.${news}`, { when: showStart(facts) }),
  body: describe,
});

export default {
  eventInvited: eventNotice('invited', 'event'),
  eventMoved: eventNotice('moved', 'event'),
  eventWithdrawn: eventNotice('withdrawn', 'event'),
  eventCancelled: eventNotice('cancelled', 'event'),
  eventNotes: eventNotice('notes'),
};
