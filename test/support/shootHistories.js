// Random histories of an agency's bookings, played through the real actions.
import assert from 'node:assert/strict';
import * as fc from 'fast-check';
import { retryMail } from '../../functions/areas.js';
import { HOUR_MS, shiftDay } from '../../functions/shared/days.js';
import { readAll } from './database.js';
import { setMailOutage } from './mailbox.js';
import { actAs } from './people.js';
import { addShoot, answer, bookingOf, changeShoot, dayFromToday, setStatus } from './shoots.js';
import { eventually, mailRunEnds } from './stack.js';

const idsOf = (people) => people.map(({ id }) => id);

const sheetOf = ({ people, date, time, isOn }) => ({
  date,
  callTime: time,
  status: isOn ? 'confirmed' : 'option',
  memberIds: idsOf(people),
});

/** Each gets the step's random choices, with the `staff` who act and the stored `shoot` that it picked. */
const MOVES = {
  book: (step) => addShoot(step.staff, { ...sheetOf(step), moreDays: [{ date: shiftDay(step.date, 1) }] }),
  addDay: ({ shoot: { id, projectId }, ...step }) =>
    addShoot(step.staff, { ...sheetOf(step), besideId: id, projectId }),
  moveCall: ({ staff, shoot, time }) => changeShoot(staff, shoot, { callTime: time }),
  moveDay: ({ staff, shoot, date }) => changeShoot(staff, shoot, { date }),
  giveOwnCall: ({ staff, shoot, people: [{ id }], time }) =>
    changeShoot(staff, shoot, { ownCalls: [{ memberId: id, time }] }),
  addPickup: ({ staff, shoot }) => changeShoot(staff, shoot, { schedule: [{ time: '05:30', label: 'Pickup' }] }),
  editNotes: ({ staff, shoot, time }) => changeShoot(staff, shoot, { prepNotes: `Eat before ${time}` }),
  recast: ({ staff, shoot, people, date }) => changeShoot(staff, shoot, { memberIds: idsOf(people), date }),
  cancelOrRevive: ({ staff, shoot, isOn }) =>
    shoot.status === 'cancelled'
      ? changeShoot(staff, shoot, { status: 'confirmed' })
      : actAs(staff, 'cancelShoot', { id: shoot.id, wholeJob: isOn }),
  setStatus: ({ staff, shoot, people, status, isOn }) =>
    shoot.status !== 'cancelled' && setStatus(staff, shoot, people, status, { wholeJob: isOn }),
  remove: ({ staff, shoot }) => actAs(staff, 'deleteShoot', { id: shoot.id }),
  async answer({ shoot, people, isOn }) {
    for (const member of people) {
      const own = (await bookingOf(member, shoot))?.shoot;
      const word = ['option', 'confirmed'].includes(own?.status) ? ['no', 'yes'][Number(isOn)] : 'seen';
      if (own) await answer(member, own, word);
    }
  },
  switchMail: ({ isOn }) => setMailOutage(!isOn),
};

const anyStep = fc.record({
  move: fc.constantFrom(...Object.keys(MOVES), 'setStatus', 'answer', 'moveCall', 'switchMail'),
  pick: fc.nat(1000),
  places: fc.shuffledSubarray([0, 1, 2], { minLength: 1 }),
  inDays: fc.integer({ min: 3, max: 60 }),
  time: fc.constantFrom('07:00', '09:00', '10:00', '11:30'),
  status: fc.constantFrom('option', 'confirmed', 'released'),
  isOn: fc.boolean(),
});

export const historyOf = (seed, length) => fc.sample(anyStep, { seed, numRuns: length, unbiased: true });

/** Plays one step for `staff` and three `members`, and gives the agency's shoots after it. */
export async function playStep({ staff, members }, { move, pick, places, inDays, ...choices }) {
  // Ids are random, so a seed picks by what it has itself decided.
  const keyOf = ({ date, callTime, revision, memberIds }) => [date, callTime, revision, memberIds.length].join();
  const shoots = (await readAll('shoots')).sort((a, b) => keyOf(a).localeCompare(keyOf(b)));
  const shoot = shoots[pick % shoots.length];
  const people = places.map((place) => members[place]);
  await MOVES[shoot ? move : 'book']({ ...choices, staff, shoot, people, date: dayFromToday(inDays) });
  return readAll('shoots');
}

/** A member's days as staff's own records have them, in order of call. It uses none of the code under test. */
export async function trueDaysOf({ id: memberId }) {
  return (await readAll('shoots'))
    .filter(({ memberIds }) => memberIds.includes(memberId))
    .map(({ id, jobId, date, callTime, ownCalls, schedule, status, optionIds }) => {
      const time = ownCalls.find((call) => call.memberId === memberId)?.time ?? callTime;
      const firstTime = (time === callTime && schedule[0]?.time) || time;
      const own = optionIds.includes(memberId) ? 'option' : 'confirmed';
      const startsAt = Date.parse(`${date}T${firstTime}+03:00`);
      return { id, jobId, date, time, startsAt, status: status === 'cancelled' ? status : own };
    })
    .sort((a, b) => `${a.date} ${a.time} ${a.id}`.localeCompare(`${b.date} ${b.time} ${b.id}`));
}

/** Of `trueDaysOf`, the one that Home leads with: on the first day that is on, a confirmed call before any option. */
export function trueLeadOf(days) {
  const first = days.find(({ status }) => status !== 'cancelled');
  return days.find(({ date, status }) => date === first?.date && status === 'confirmed') ?? first;
}

/** Ends any outage, and waits until nothing is queued. */
export async function sendAllMail() {
  // A run that is under way may hold older news, which would get through just before the latest.
  await mailRunEnds();
  await setMailOutage(false);
  await eventually(async () => {
    await retryMail(new Date(Date.now() + HOUR_MS));
    assert.deepEqual(await readAll('outbox'), []);
  }, 60 * 1000);
}
