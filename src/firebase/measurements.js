import { limit, orderBy } from 'firebase/firestore';
import { callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

const logOf = (memberId) => `members/${encodeURIComponent(memberId)}/measurementLog`;
const NEWEST_FIRST = orderBy('at', 'desc');

export const measurementLogSource = (memberId, count) =>
  listSource(logOf(memberId), `newest=${count}`, [NEWEST_FIRST, limit(count)]);

/** At most one entry: the latest change to height, a girth or a size. */
export const lastSizeChangeSource = (memberId) =>
  listSource(logOf(memberId), 'lastSizeChange', [where('changesSizes', '==', true), NEWEST_FIRST, limit(1)]);

export const freshnessRequestsSource = (memberId) => documentSource('freshnessRequests', memberId);

export const askForFresh = (members, topic, { skipsFresh = false } = {}) =>
  callAsStaff('askForFresh', { topic, memberIds: members.map(({ id }) => id), skipsFresh });
