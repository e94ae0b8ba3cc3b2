import {
  addPhotos,
  applyChanges,
  STAMP_LEAD_MS,
  unpackEntries,
  withPhoto,
} from '../../functions/shared/roster/entries.js';
import { callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

/** Until the server has made an index, everyone counts as changed. */
const NO_INDEX = { edition: 'none', since: 0 };

export const changedMembersSource = (since) =>
  listSource('members', 'changed', [where('updatedAt', '>', new Date(since))]);

const entriesOf = ({ bytes }) => unpackEntries(bytes.toUint8Array());
const photosOf = ({ photos }) => photos.toUint8Array();

/** An entry that is on screen keeps its photo until the index brings one, and if unchanged is not drawn again. */
function keepDrawn(entries, drawn) {
  const drawnById = new Map(drawn.map((entry) => [entry.id, entry]));
  return entries.map((entry) => {
    const known = drawnById.get(entry.id);
    const pictured = withPhoto(entry, known?.photoKey);
    return known && JSON.stringify(known) === JSON.stringify(pictured) ? known : pictured;
  });
}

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
  const stops = {};
  let head = null;
  /** The edition in memory: its `entries` once they are here, and the time `since` which they may have changed. */
  let held = null;
  let changed = null;
  let published = [];
  const publish = (entries, isWhole) => onData((published = Object.assign(entries, { isWhole })));

  function listen(job, source, onRecords) {
    stops[job]?.();
    stops[job] = source?.listen(onRecords, fail);
  }

  function publishIfWhole() {
    if (!held.entries || !changed) return;
    held.entries = applyChanges(held.entries, changed);
    held.since = changed.reduce((since, { updatedAt }) => Math.max(since, updatedAt - STAMP_LEAD_MS), held.since);
    publish(held.entries, true);
  }

  function readIndex() {
    held = { edition: head.edition, since: head.since, entries: null };
    listen('index', listSource('rosterParts', 'all', []), (parts) => {
      held.entries = keepDrawn(parts.flatMap(entriesOf), published);
      readPhotos(held.entries, parts[0]?.since);
      publishIfWhole();
    });
  }

  function readPhotos(indexed, since) {
    listen('index', listSource('rosterPhotos', 'all', []), (parts) => {
      listen('index', null);
      // Photos go by their place in the index, so those of a later packing fit only its own entries.
      if (parts[0]?.since > since) {
        held = null;
        return catchUp();
      }
      const completed = new Map(addPhotos(indexed, parts.map(photosOf)).map((entry, place) => [indexed[place], entry]));
      const isShown = held.entries === published;
      held.entries = held.entries.map((entry) => completed.get(entry) ?? entry);
      if (isShown) publish(held.entries, true);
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
    if (stored && !published.isWhole) publish(addPhotos(entriesOf(stored), [photosOf(stored)]), false);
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
 * up the screen on top. Below the first rows, photos come last, so a missing `photoKey` proves nothing.
 */
export const ROSTER = { key: 'roster', listen: followRoster };

/** Gives a file for `shareServerFile`. `format` is 'xlsx' or 'csv'. */
export const exportRoster = (members, format) =>
  callAsStaff('exportRoster', { memberIds: members.map(({ id }) => id), format });
