import { limit, orderBy, where } from 'firebase/firestore';
import { MINUTE_MS } from '../../functions/shared/days.js';
import { listSource } from './sources';

const FIRST_PAGE = 25;

export const firstMembersSource = () => listSource('members', 'first', [orderBy('sortKey'), limit(FIRST_PAGE)]);
export const allMembersSource = () => listSource('members', 'all', [orderBy('sortKey')]);
export const changedMembersSource = (since) =>
  listSource('members', 'changed', [where('updatedAt', '>', new Date(since))]);
export const lastClosedDeletionSource = () =>
  listSource('deletionRequests', 'closed', [orderBy('closedAt', 'desc'), limit(1)]);

const byName = (a, b) => (a.sortKey > b.sortKey) - (a.sortKey < b.sortKey);

function followRoster(onData, onError) {
  const publish = (members, isWhole) => onData(Object.assign(members, { isWhole }));
  let stopStep;

  function step(source, onRecords) {
    stopStep?.();
    stopStep = source.listen(onRecords, fail);
  }

  function followChanges(everyone) {
    publish(everyone, true);
    const byId = new Map(everyone.map((member) => [member.id, member]));
    // A write is stamped a moment before it commits, so the window starts a little early.
    const since = everyone.reduce((latest, { updatedAt = 0 }) => Math.max(latest, updatedAt), 0) - MINUTE_MS;
    step(changedMembersSource(since), (changed) => {
      changed.forEach((member) => byId.set(member.id, member));
      publish([...byId.values()].sort(byName), true);
    });
  }

  const readEveryone = () => step(allMembersSource(), followChanges);

  step(firstMembersSource(), (members) => {
    if (members.length < FIRST_PAGE) return followChanges(members);
    publish(members, false);
    readEveryone();
  });

  // An erased member leaves no change to follow.
  let lastClosedAt;
  const stopErasures = lastClosedDeletionSource().listen(([{ closedAt = 0 } = {}]) => {
    if (closedAt > lastClosedAt) readEveryone();
    lastClosedAt = closedAt;
  }, fail);

  function stop() {
    stopStep();
    stopErasures();
  }

  function fail(error) {
    stop();
    onError(error);
  }

  return stop;
}

/**
 * Every account in Turkish alphabetical order: the first page, then all, with `isWhole` on the array.
 * Everyone is read once and only changes are followed, since a listener on all would read them again at each reconnection.
 */
export const ROSTER = { key: 'members?roster', listen: followRoster };
