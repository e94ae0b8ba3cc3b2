import { dayAt } from '../../functions/core/time.js';
import { shiftDay } from '../../functions/shared/days.js';
import { draftOfShoot } from '../../functions/shared/shoots/draft.js';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { readRecord } from './database.js';
import { actAs } from './people.js';

export const dayFromToday = (count) => shiftDay(dayAt(new Date()), count);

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

/** Acknowledges `shoot` as that record has it, which may be out of date. */
export const acknowledge = (member, shoot) =>
  actAs(member, 'acknowledgeShoot', { id: shoot.id, seen: callTermsOf(shoot, member.id) });
