import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useMemo, useState } from 'react';
import { BackHandler, Platform } from 'react-native';
import { isBookable } from '../../../functions/shared/freshness.js';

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
    (id) => setIds((ticked) => new Set(ticked.has(id) ? [...ticked].filter((other) => other !== id) : [...ticked, id])),
    [],
  );
  return {
    ...{ members, isOpen, setIsOpen, toggle },
    has: (id) => ids.has(id),
    add: (more) => setIds(new Set([...ids, ...more.map(({ id }) => id)])),
    clear: () => setIds(new Set()),
  };
}
