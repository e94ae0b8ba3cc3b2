import { randomUUID } from 'expo-crypto';
import { definePushService } from '../../src/device/pushService';
import { firebase } from '../../src/firebase/client';
import { saveOwnProfile } from '../../src/firebase/members';
import { unreadNotificationsSource } from '../../src/firebase/notifications';

const signedInId = () => firebase.auth.currentUser?.uid;

/** Push with no vendor: it follows the notification documents, so it delivers only while the app runs. */
export default definePushService({
  async registerToken() {
    const pushToken = `local:${randomUUID()}`;
    await saveOwnProfile(signedInId(), { pushToken });
    return pushToken;
  },

  onMessage(deliver) {
    const seen = new Map();
    let oldestSeen;
    return unreadNotificationsSource(signedInId()).listen(
      (unread) => {
        // Neither what was waiting at the start is news, nor the older ones that move up as those are read.
        const isNews = ({ id, createdAt }) => createdAt > (seen.get(id) ?? oldestSeen);
        if (oldestSeen === undefined) oldestSeen = unread.at(-1)?.createdAt ?? 0;
        else for (const notification of unread.filter(isNews).reverse()) deliver(notification);
        unread.forEach(({ id, createdAt }) => seen.set(id, createdAt));
      },
      (error) => console.warn('Local push stopped', error),
    );
  },

  async setEnabled(isEnabled) {
    if (!isEnabled && signedInId()) await saveOwnProfile(signedInId(), { pushToken: null });
  },
});
