import { dayAt } from '../../functions/core/time.js';
import { MINUTE_MS, shiftDay } from '../../functions/shared/days.js';
import { wordNotice } from '../../functions/shared/notices/index.js';
import { bookingIdOf } from '../../functions/shared/shoots/bookings.js';
import { draftOfShoot } from '../../functions/shared/shoots/draft.js';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { readAll, readRecord } from './database.js';
import { actAs } from './people.js';

export const dayFromToday = (count) => shiftDay(dayAt(new Date()), count);

/** The day and call time that are `minutes` from now in Istanbul. */
export function callIn(minutes) {
  const [date, time] = new Date(Date.now() + (180 + minutes) * MINUTE_MS).toISOString().split('T');
  return { date, callTime: time.slice(0, 5) };
}

/** These go through the real actions, and give the stored record. */
export async function addProject(staff, fields) {
  const project = { title: 'Spring knitwear lookbook', client: 'Yün Atölye', role: 'Model', memberIds: [] };
  const { id } = await actAs(staff, 'saveProject', { ...project, startDate: dayFromToday(0), ...fields });
  return readRecord(`projects/${id}`);
}

/** A confirmed shoot tomorrow at 09:00, in a new project unless `projectId` is given. Pass the cast as `memberIds`. */
export async function addShoot(staff, fields = {}) {
  const { id } = await actAs(staff, 'saveShoot', {
    projectId: fields.projectId ?? (await addProject(staff)).id,
    status: 'confirmed',
    date: dayFromToday(1),
    callTime: '09:00',
    timeZone: 'Europe/Istanbul',
    location: 'Studio 4, Maslak',
    memberIds: [],
    ...fields,
  });
  return readRecord(`shoots/${id}`);
}

export async function changeShoot(staff, { id }, changes) {
  const shoot = await readRecord(`shoots/${id}`);
  await actAs(staff, 'saveShoot', { ...draftOfShoot(shoot), id, revision: shoot.revision, ...changes });
  return readRecord(`shoots/${id}`);
}

export async function setStatus(staff, { id }, members, status, options) {
  await actAs(staff, 'setCastStatus', { id, memberIds: members.map((member) => member.id), status, ...options });
  return readRecord(`shoots/${id}`);
}

/** Every day of `shoot`'s job, in order. */
export async function daysOfJob({ jobId }) {
  return (await readAll('shoots')).filter((day) => day.jobId === jobId).sort((a, b) => a.startsAt - b.startsAt);
}

export const bookingOf = (member, shoot) => readRecord(`bookings/${bookingIdOf(shoot.id, member.id)}`);

/** Answers one or several shoots as those records have them, which may be out of date. */
export async function answer(member, shoots, word = 'yes', reason = '') {
  const days = [shoots].flat().map(async (shoot) => {
    const shown = shoot.memberIds?.includes(member.id) === false ? (await bookingOf(member, shoot)).shoot : shoot;
    return { id: shoot.id, seen: callTermsOf(shown, member.id) };
  });
  return actAs(member, 'answerBookings', { days: await Promise.all(days), answer: word, reason });
}

export async function addDaysOff(member, fields) {
  const { id } = await actAs(member, 'saveDaysOff', { firstDay: dayFromToday(3), ...fields });
  return readRecord(`daysOff/${id}`);
}

/** What `person` has been told, oldest first, in English. */
export async function noticesOf(person) {
  return (await readAll('notifications'))
    .filter(({ memberId }) => memberId === person.id)
    .sort((a, b) => a.createdAt - b.createdAt)
    .map((notice) => ({ ...notice, ...wordNotice(notice) }));
}
