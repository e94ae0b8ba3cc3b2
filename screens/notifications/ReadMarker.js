import { useEffect } from 'react';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { NOTICE_TYPES } from '../../functions/shared/notices/index.js';
import { markScreenRead, MOST_UNREAD_COUNTED } from '../../src/firebase/notifications';
import { useIsInSight } from '../../src/hooks/useIsInSight';
import { useUnread } from '../../src/hooks/useUnreadCount';

/**
 * These show all the news that leads to them, and other screens only that of their record. Home is not one: its
 * request for sizes is read once it is answered.
 */
const SHOWS_ALL = ['Payments', 'Polaroids', 'Setcard', 'DeleteAccount', 'MailStatus'];

const isTarget = (name) => Object.values(NOTICE_TYPES).some(({ screen }) => screen === name);

/** While a screen is in sight, however it was reached, the notifications that lead to it count as read. */
export function ReadMarker({ route: { name, params } }) {
  if (SHOWS_ALL.includes(name)) return <Marker screen={name} />;
  return params?.id && isTarget(name) ? <Marker screen={name} id={params.id} /> : null;
}

function Marker({ screen, id }) {
  const { data: unread, isLive } = useUnread();
  const [isInSight, isOffline] = [useIsInSight(), useIsOffline()];
  const leadsHere = ({ target }) => target?.screen === screen && (!id || target.id === id);
  // The phone follows only the latest few. Behind a full list there may be more, which the server finds.
  const latest = isLive && (unread.find(leadsHere) ?? unread[MOST_UNREAD_COUNTED]);
  const upTo = isInSight && !isOffline && latest?.createdAt;
  useEffect(() => {
    // If this fails, they still show as unread.
    if (upTo) markScreenRead({ screen, id, upTo }).catch(() => {});
  }, [screen, id, upTo]);
  return null;
}
