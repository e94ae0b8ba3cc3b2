import { limit, orderBy } from 'firebase/firestore';
import { callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

export const perkSource = (id) => documentSource('perks', id);

/** Services come before partner perks, each in alphabetical order. */
export const perksSource = (status, count) =>
  listSource('perks', `status=${status}&first=${count}`, [
    where('status', '==', status),
    orderBy('group', 'desc'),
    orderBy('sortKey'),
    limit(count),
  ]);

export const savePerk = (perk) => callAsStaff('savePerk', perk);
export const removePerk = (id) => callAsStaff('removePerk', { id });
