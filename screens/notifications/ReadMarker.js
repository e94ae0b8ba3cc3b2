import { useEffect, useState } from 'react';
import { AwaitedReadsContext, countAwaitedReads } from '../../contexts/AwaitedReadsContext';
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

/** While a screen is in sight and up to date, however it was reached, the notifications that lead to it count as read. */
export function ReadMarker({ route: { name, params }, children }) {
  const [awaited] = useState(countAwaitedReads);
  const showsAll = SHOWS_ALL.includes(name);
  const isMarked = showsAll || (Boolean(params?.id) && isTarget(name));
  return (
    <AwaitedReadsContext value={awaited}>
      {children}
      {isMarked && <Marker screen={name} id={showsAll ? null : params.id} awaited={awaited} />}
    </AwaitedReadsContext>
  );
}

function Marker({ screen, id, awaited }) {
  const { data: unread, isLive } = useUnread();
  const [isInSight, isOffline] = [useIsInSight(), useIsOffline()];
  const leadsHere = ({ target }) => target?.screen === screen && (!id || target.id === id);
  // The phone follows only the latest few. Behind a full list there may be more, which the server finds.
  const latest = isLive && (unread.find(leadsHere) ?? unread[MOST_UNREAD_COUNTED]);
  const upTo = isInSight && !isOffline && latest?.createdAt;
  useEffect(() => {
    if (!upTo) return undefined;
    // If this fails, they still show as unread.
    return awaited.whenSettled(() => markScreenRead({ screen, id, upTo }).catch(() => {}));
  }, [screen, id, upTo, awaited]);
  return null;
}
