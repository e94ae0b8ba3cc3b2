import { findSessionEnding, SESSION_ENDINGS } from '../functions/shared/member.js';
import { wipeSavedFiles } from '../src/device/savedFiles';
import { endSignIn, readClaims, watchSignIn } from '../src/firebase/auth';
import { upcomingBookingsSource } from '../src/firebase/bookings';
import { memberSource } from '../src/firebase/members';
import { ROSTER } from '../src/firebase/roster';
import { connectRead, dropAllReads } from '../src/storage/liveReads';
import { loadCopy, readSaved, resetCopy, writeSaved } from '../src/storage/savedCopy';

const RETRY_MS = 15 * 1000;
/** A quick phone draws its saved copy in this time, and asks for news itself. A slow one gets its answers as it ends. */
const HEAD_START_MS = 700;

/**
 * Keeps who is signed in, their member document and the saved copy in step.
 * `report` gets changes to `{ isReady, uid, member, savedAt, isReachable, notice }`.
 */
export function followSession(report) {
  let uid = null;
  let stopMember = null;
  let isStopped = false;

  function switchTo(nextUid, notice = null) {
    stopMember?.();
    stopMember = null;
    uid = nextUid;
    dropAllReads();
    const wiped = Promise.all([resetCopy(uid), wipeSavedFiles()]);
    report({ uid, member: null, isReachable: true, notice });
    return wiped;
  }

  const signOut = (notice) => Promise.all([switchTo(null, notice), endSignIn()]);

  function followMember() {
    const source = memberSource(uid);
    let latest;
    let retry;
    async function accept(member) {
      latest = member;
      // Without a token there is nothing to judge the session by; the rules still do.
      const claims = await readClaims().catch(() => ({ auth_time: Infinity, role: member?.role }));
      if (latest !== member) return;
      const ending = findSessionEnding(member, claims);
      if (ending) return signOut(SESSION_ENDINGS[ending]);
      writeSaved(source.key, member, { pinned: true });
      report({ member, savedAt: Date.now() });
    }
    function tryAgainLater() {
      report({ isReachable: false });
      retry = setTimeout(followMember, RETRY_MS);
    }
    const stop = source.listen(accept, tryAgainLater, (isReachable) => report({ isReachable }));
    stopMember = () => {
      latest = undefined;
      clearTimeout(retry);
      stop();
    };
  }

  function followSignIn(signedInUid) {
    if (signedInUid !== uid) switchTo(signedInUid, signedInUid ? null : SESSION_ENDINGS.expired);
    if (uid && !stopMember) followMember();
    report({ isReady: true, uid });
  }

  // Auth can take 30 s to restore a user on a bad connection, so the saved copy shows first.
  const started = loadCopy().then(async (owner) => {
    if (isStopped) return null;
    uid = owner;
    // A phone restored from a backup may hold files that nobody is signed in to own.
    if (!owner) wipeSavedFiles();
    const saved = uid && readSaved(memberSource(uid).key);
    if (saved) {
      report({ isReady: true, uid, member: saved.data, savedAt: saved.savedAt });
      await new Promise((resolve) => setTimeout(resolve, HEAD_START_MS));
      if (isStopped) return null;
      // What the first screen leads with goes in the connection's first request, even if that is still being drawn.
      const isStaff = saved.data.role === 'staff';
      if (uid) connectRead(isStaff ? ROSTER : upcomingBookingsSource(uid), { keep: !isStaff });
    }
    return watchSignIn(followSignIn);
  });

  function stop() {
    isStopped = true;
    stopMember?.();
    dropAllReads();
    started.then((stopSignIn) => stopSignIn?.());
  }

  return { signOut: () => signOut(null), stop };
}
