import assert from 'node:assert/strict';
import { describe, test } from 'node:test';
import { HOUR_MS, showDay } from '../../functions/shared/days.js';
import { leadingBookingOf } from '../../functions/shared/shoots/bookings.js';
import { spanOf } from '../../functions/shared/shoots/schedule.js';
import { callTermsOf, findTermChanges, SHOOT_STATUSES } from '../../functions/shared/shoots/terms.js';
import { withDates } from '../../functions/shoots/records.js';
import { readAll } from '../support/database.js';
import { mailTo } from '../support/mailbox.js';
import { addMembers } from '../support/people.js';
import { historyOf, playStep, sendAllMail, trueDaysOf, trueLeadOf } from '../support/shootHistories.js';
import { resetAgency } from '../support/stack.js';

const SEEDS = [1, 3, 4];
const STEPS = 40;

const isOn = ({ status }) => status !== 'cancelled';
const clockAt = (instant) => new Date(instant + 3 * HOUR_MS).toISOString().slice(11, 16);
const byId = (days) => Object.fromEntries(days.map((day) => [day.id, day]));

function dayIn({ shoot, memberId, jobId }) {
  const { date, callTime: time, status } = callTermsOf(shoot, memberId);
  return { id: shoot.id, jobId, date, time, startsAt: spanOf(shoot, memberId).startsAt, status };
}

async function checkBookings(member) {
  const days = await trueDaysOf(member);
  const bookings = withDates(await readAll('bookings')).filter(({ memberId }) => memberId === member.id);
  assert.deepEqual(byId(bookings.filter(({ isCast }) => isCast).map(dayIn)), byId(days));

  const callOf = (day) => day && [day.date, day.time];
  const leading = leadingBookingOf(bookings, Date.now());
  assert.deepEqual(callOf(leading && dayIn(leading)), callOf(trueLeadOf(days)));

  for (const { seen, shoot, isWaiting } of bookings) {
    assert.ok(isWaiting || findTermChanges(seen, callTermsOf(shoot, member.id)).length === 0, 'A change went unasked');
  }
}

function lineOf({ date, time, startsAt, status }) {
  const pickup = clockAt(startsAt) === time ? '' : ` · your day starts at ${clockAt(startsAt)}`;
  return `${showDay(date)} at ${time}${pickup} · Shoot · ${SHOOT_STATUSES[status]}`;
}

async function checkLastMail(member, jobOfShoot) {
  const days = (await trueDaysOf(member)).filter(isOn);
  const mails = await mailTo(member.email);
  for (const jobId of new Set(jobOfShoot.values())) {
    const last = mails.findLast(
      ({ text }) => text.includes('As things stand') && jobOfShoot.get(/id=([\w-]+)/.exec(text)[1]) === jobId,
    );
    const told = last?.text.replaceAll(/ · instead of [^·]+(?= · )/g, '').match(/^.+ · (Option|Confirmed)$/gm) ?? [];
    const truth = days.filter((day) => day.jobId === jobId).map(lineOf);
    assert.deepEqual([...told].sort(), truth.sort());
  }
}

// The phone's side of the same histories is in test/native/flows/shootHistories.js.
describe('random bookings, moves, releases, answers and mail outages', () => {
  for (const seed of SEEDS) {
    test(`leave each member's bookings, next call and last mail true (seed ${seed})`, async () => {
      await resetAgency();
      const [staff, ...members] = await addMembers([{ role: 'staff' }, {}, {}, {}]);
      const jobOfShoot = new Map();
      for (const step of historyOf(seed, STEPS)) {
        for (const { id, jobId } of await playStep({ staff, members }, step)) jobOfShoot.set(id, jobId);
        await Promise.all(members.map(checkBookings));
      }
      await sendAllMail();
      for (const member of members) await checkLastMail(member, jobOfShoot);
    });
  }
});
