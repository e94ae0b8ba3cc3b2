import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useEffect, useMemo, useState } from 'react';
import { BackHandler, DeviceEventEmitter, Platform } from 'react-native';
import { isBookable } from '../../../functions/shared/freshness.js';

const BOOKED = 'shortlistBooked';

/** Unticks those for whom a shortlist's job has been saved, so that they do not go to the next client. */
export const untickBooked = (ids) => DeviceEventEmitter.emit(BOOKED, ids);

const without = (ticked, ids) => new Set([...ticked].filter((id) => !ids.includes(id)));

/** Those of `accounts` whose id is among `ids` and who can still be booked, in the order of `ids`. */
export function pickBookable(ids, accounts) {
  const byId = new Map(ids.length > 0 ? accounts.filter(isBookable).map((member) => [member.id, member]) : []);
  return ids.flatMap((id) => byId.get(id) ?? []);
}

/** The `members` who are ticked, in the order ticked and across searches. While it `isOpen`, only they are listed. */
export function useShortlist(accounts) {
  const [ids, setIds] = useState(() => new Set());
  const [isOpen, setIsOpen] = useState(false);
  const members = useMemo(() => pickBookable([...ids], accounts ?? []), [ids, accounts]);
  if (isOpen && members.length === 0) setIsOpen(false);

  useEffect(() => {
    const bookings = DeviceEventEmitter.addListener(BOOKED, (booked) => setIds((ticked) => without(ticked, booked)));
    return () => bookings.remove();
  }, []);

  // On the first tab, Android's Back would otherwise leave the app.
  const closeOnBack = useCallback(() => {
    if (!isOpen || Platform.OS !== 'android') return;
    const listener = BackHandler.addEventListener('hardwareBackPress', () => {
      setIsOpen(false);
      return true;
    });
    return () => listener.remove();
  }, [isOpen]);
  useFocusEffect(closeOnBack);

  const toggle = useCallback(
    (id) => setIds((ticked) => (ticked.has(id) ? without(ticked, [id]) : new Set([...ticked, id]))),
    [],
  );
  return {
    ...{ members, isOpen, setIsOpen, toggle },
    has: (id) => ids.has(id),
    add: (more) => setIds(new Set([...ids, ...more.map(({ id }) => id)])),
    clear: () => setIds(new Set()),
  };
}
