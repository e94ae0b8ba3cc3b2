import { doc, getDocFromServer } from 'firebase/firestore';
import { firebase } from './client';

const OPEN_TO_EVERY_MEMBER = 'events/none';

const read = (path) => getDocFromServer(doc(firebase.db, path));

/** Whether the record at `path` is really deleted or no longer ours. Rejects in an ended session, which hides everything. */
export async function confirmGone(path) {
  const isHidden = read(path).then(
    (snapshot) => !snapshot.exists(),
    ({ code }) => code === 'permission-denied',
  );
  await read(OPEN_TO_EVERY_MEMBER);
  return isHidden;
}
