import { applyChanges, STAMP_LEAD_MS, unpackEntries } from '../../functions/shared/roster/entries.js';
import { callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

/** Until the server has made an index, everyone counts as changed. */
const NO_INDEX = { edition: 'none', since: 0 };

export const changedMembersSource = (since) =>
  listSource('members', 'changed', [where('updatedAt', '>', new Date(since))]);

const entriesOf = ({ bytes }) => unpackEntries(bytes.toUint8Array());

/** An entry that is on screen and unchanged keeps its identity, so it is not drawn again. */
const keepDrawn = (entries, drawn) =>
  entries.map((entry, place) =>
    drawn[place] && JSON.stringify(drawn[place]) === JSON.stringify(entry) ? drawn[place] : entry,
  );

/** The screens that are showing the roster now, and what to call when that changes. */
const audience = { count: 0, onChange: null };

/** Keeps the roster following changes until the function that this gives is called. */
export function showRoster() {
  audience.count += 1;
  if (audience.count === 1) audience.onChange?.();
  return () => {
    audience.count -= 1;
    if (audience.count === 0) audience.onChange?.();
  };
}

function followRoster(onData, onError) {
  const publish = (entries, isWhole) => onData(Object.assign(entries, { isWhole }));
  const stops = {};
  let head = null;
  /** The edition in memory: its `entries` once they are here, and the time `since` which they may have changed. */
  let held = null;
  let changed = null;
  let firstRows = [];
  let hasBeenWhole = false;

  function listen(job, source, onRecords) {
    stops[job]?.();
    stops[job] = source?.listen(onRecords, fail);
  }

  function publishIfWhole() {
    if (!held.entries || !changed) return;
    held.entries = applyChanges(held.entries, changed);
    held.since = changed.reduce((since, { updatedAt }) => Math.max(since, updatedAt - STAMP_LEAD_MS), held.since);
    hasBeenWhole = true;
    publish(held.entries, true);
  }

  function readIndex() {
    held = { edition: head.edition, since: head.since, entries: null };
    listen('parts', listSource('rosterParts', 'all', []), (parts) => {
      listen('parts', null);
      held.entries = keepDrawn(parts.flatMap(entriesOf), firstRows);
      publishIfWhole();
    });
  }

  function catchUp() {
    changed = null;
    if (!head || audience.count === 0) return listen('changes', null);
    if (held?.edition !== head.edition) readIndex();
    listen('changes', changedMembersSource(held.since), (members) => {
      changed = members;
      publishIfWhole();
    });
  }

  audience.onChange = catchUp;
  listen('head', documentSource('rosterIndex', 'head'), (stored) => {
    const earlier = head;
    head = stored ?? NO_INDEX;
    if (head.edition !== earlier?.edition) catchUp();
    if (stored && !hasBeenWhole) publish((firstRows = entriesOf(stored)), false);
  });

  function stop() {
    audience.onChange = null;
    Object.keys(stops).forEach((job) => listen(job, null));
  }

  function fail(error) {
    stop();
    onError(error);
  }

  return stop;
}

/**
 * An entry for every account, in Turkish alphabetical order: the first rows, then all, with `isWhole` on the array.
 * That takes both the packed index and the changes since it was made. They wait for `showRoster`, or they would hold
 * up the screen on top.
 */
export const ROSTER = { key: 'roster', listen: followRoster };

/** Gives a file for `shareServerFile`. `format` is 'xlsx' or 'csv'. */
export const exportRoster = (members, format) =>
  callAsStaff('exportRoster', { memberIds: members.map(({ id }) => id), format });
