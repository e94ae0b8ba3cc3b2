import { shiftDay } from '../days.js';
import { isCalledOff } from './terms.js';

/** A draft is a shoot as its editor holds it: text, and lists of text. */
export const EMPTY_SHOOT_DRAFT = {
  projectId: '',
  status: 'confirmed',
  date: '',
  callTime: '',
  timeZone: '',
  location: '',
  directions: '',
  contactName: '',
  contactPhone: '',
  memberIds: [],
  ownCalls: [],
  schedule: [],
  prepNotes: '',
  costumeNotes: '',
  photoLinks: [],
  photoCredit: '',
  embargoDate: '',
};

export function draftOfShoot(shoot) {
  return {
    ...Object.fromEntries(Object.keys(EMPTY_SHOOT_DRAFT).map((field) => [field, shoot[field] ?? ''])),
    ownCalls: shoot.ownCalls.map(({ memberId, time }) => ({ memberId, time })),
  };
}

export function draftOfNextDay(shoot) {
  const status = isCalledOff(shoot) ? 'option' : shoot.status;
  return { ...draftOfShoot(shoot), status, date: shiftDay(shoot.date, 1), photoLinks: [] };
}

export function draftOfProject({ title, client, role, startDate, endDate, listedIds }) {
  return { title, client, role, startDate, endDate: endDate ?? '', memberIds: listedIds };
}

/** What each row of a draft's lists is about, for `mergeDrafts`. */
export const ROW_SUBJECTS = {
  memberIds: (id) => id,
  ownCalls: ({ memberId }) => memberId,
  photoLinks: ({ url }) => url,
};
