// Only staff read shoots. A member reads their own bookings.
import { limit, orderBy } from 'firebase/firestore';
import { DAY_MS } from '../../functions/shared/days.js';
import { callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

/** A shoot closes at the end of its day, so this reaches today and the three days after it. */
const OPTION_DUE_DAYS = 4;
const PHOTOS_AWAITED_DAYS = 30;

const inDays = (count) => new Date(Date.now() + count * DAY_MS);
const upcoming = () => [where('closesAt', '>', new Date()), orderBy('closesAt')];
const past = () => [where('closesAt', '<=', new Date()), orderBy('closesAt', 'desc')];

export const shootSource = (id) => documentSource('shoots', id);

export const upcomingShootsSource = (count) => listSource('shoots', `upcoming=${count}`, [...upcoming(), limit(count)]);

export const pastShootsSource = (count) => listSource('shoots', `past=${count}`, [...past(), limit(count)]);

export const projectShootsSource = (projectId, count) =>
  listSource('shoots', `project=${projectId}&first=${count}`, [
    where('projectId', '==', projectId),
    orderBy('startsAt'),
    limit(count),
  ]);

export const jobShootsSource = (jobId) => listSource('shoots', `job=${jobId}`, [where('jobId', '==', jobId)]);

export const dueOptionsSource = () =>
  listSource('shoots', 'dueOptions', [
    where('hasOptions', '==', true),
    where('closesAt', '<=', inDays(OPTION_DUE_DAYS)),
    ...upcoming(),
  ]);

export const shootsWithoutPhotosSource = () =>
  listSource('shoots', 'withoutPhotos', [
    where('awaitsPhotos', '==', true),
    where('closesAt', '>', inDays(-PHOTOS_AWAITED_DAYS)),
    ...past(),
  ]);

export const saveShoot = (shoot) => callAsStaff('saveShoot', shoot);
export const cancelShoot = (request) => callAsStaff('cancelShoot', request);
export const deleteShoot = (id, requestId) => callAsStaff('deleteShoot', { id, requestId });
export const addPhotoLink = (link) => callAsStaff('addPhotoLink', link);
