import { showDay } from '../days.js';
import { t } from '../language.js';
import { showZone } from '../timeZones.js';

const besideOld = (to, from) => (from === to ? to : t('events.notice.change', { to, from }));
const showWhen = (day, time) => `${showDay(day, { weekday: true })}, ${time}`;
const showPlace = ({ venue, city }) => `${venue}, ${city}`;
const showEnd = ({ endDate, endTime }) => showWhen(endDate, endTime);

/** `timeZone` is given unless it is, and was, the agency's. */
function showStart({ day, time, oldDay, oldTime, timeZone }) {
  const start = [showWhen(day, time), timeZone && showZone(timeZone)].filter(Boolean).join(' ');
  if (day !== oldDay) return besideOld(start, showWhen(oldDay, oldTime));
  return time === oldTime ? start : besideOld(start, oldTime);
}

function describe({ title, terms, oldTerms }) {
  const hasNewEnd = showEnd(terms) !== showEnd(oldTerms) && terms.date === oldTerms.date;
  const end = hasNewEnd && t('events.notice.end', { when: besideOld(showEnd(terms), showEnd(oldTerms)) });
  return [title, besideOld(showPlace(terms), showPlace(oldTerms)), end].filter(Boolean).join(' · ');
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
