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

/** The screens that are showing the roster now, and what to call when that changes. */
const audience = { count: 0, onChange: null };

/** Keeps the roster following changes until the function that this gives is called. */
export function showRoster() {
  function add(count) {
    audience.count += count;
    audience.onChange?.();
  }
  add(1);
  return () => add(-1);
}

function followRoster(onData, onError) {
  const publish = (members, isWhole) => onData(Object.assign(members, { isWhole }));
  let byId = null;
  let needsEveryone = false;
  let stopStep = null;

  function step(source, onRecords) {
    stopStep?.();
    stopStep = source?.listen(onRecords, fail);
  }

  function followChanges() {
    if (audience.count === 0) return step(null);
    const latest = [...byId.values()].reduce((time, { updatedAt = 0 }) => Math.max(time, updatedAt), 0);
    // A write is stamped a moment before it commits, so the window starts a little early.
    step(changedMembersSource(latest - MINUTE_MS), (changed) => {
      changed.forEach((member) => byId.set(member.id, member));
      publish([...byId.values()].sort(byName), true);
    });
  }

  function acceptEveryone(members) {
    byId = new Map(members.map((member) => [member.id, member]));
    publish(members, true);
    followChanges();
  }

  function catchUp() {
    if (needsEveryone && audience.count > 0) {
      [needsEveryone, byId] = [false, null];
      step(allMembersSource(), acceptEveryone);
    } else if (byId) followChanges();
  }

  function readEveryone() {
    needsEveryone = true;
    step(null);
    catchUp();
  }

  step(firstMembersSource(), (members) => {
    if (members.length < FIRST_PAGE) return acceptEveryone(members);
    publish(members, false);
    readEveryone();
  });
  audience.onChange = catchUp;

  // An erased member leaves no change to follow.
  let lastClosedAt;
  const stopErasures = lastClosedDeletionSource().listen(([{ closedAt = 0 } = {}]) => {
    if (closedAt > lastClosedAt) readEveryone();
    lastClosedAt = closedAt;
  }, fail);

  function stop() {
    audience.onChange = null;
    step(null);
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
 * A listener on everyone would read them again at each reconnection, so they are read once and only changes are
 * followed. Both wait for `showRoster`, or they would hold up the screen on top.
 */
export const ROSTER = { key: 'members?roster', listen: followRoster };
