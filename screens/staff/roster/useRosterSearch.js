import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { LIMITS } from '../../../functions/shared/limits.js';
import { readRosterFilters, writeRosterFilters } from '../../../functions/shared/roster/filters.js';
import { searchRoster } from '../../../functions/shared/roster/search.js';
import { listDays } from '../../../functions/shared/shoots/daysOff.js';
import { useCommitments } from '../../../src/hooks/useCommitments';
import { useNow } from '../../../src/hooks/useNow';
import { useRoster } from '../../../src/hooks/useRoster';
import { localDay } from '../../../utils/dates';
import { useBrief, useBriefInForce } from './useBrief';

/** The `clock` that these filters are judged by, and the live read of the `diary` that it draws on. */
export function useFilterClock({ freeOn }) {
  const now = useNow();
  const diary = useCommitments(freeOn && listDays(freeOn.from, freeOn.to));
  return { diary, clock: useMemo(() => ({ now, today: localDay(now), commitments: diary.data }), [now, diary.data]) };
}

/** What the booker is looking for, and whom it finds. The filters and their brief are the route's parameters. */
export function useRosterSearch(navigation, params) {
  const roster = useRoster();
  const [typed, setTyped] = useState('');
  const name = useDeferredValue(typed).trim();
  const filters = useMemo(() => readRosterFilters(params), [params]);
  const { clock, diary } = useFilterClock(filters);

  const named = useMemo(() => searchRoster(roster.data ?? [], { name }).exact, [roster.data, name]);
  const found = useMemo(() => {
    const groups = searchRoster(named, { filters }, clock);
    // A booker who types a name wants that person, whatever the filters say.
    const listed = new Set(name ? Object.values(groups).flat() : []);
    return { ...groups, outside: name ? named.filter((member) => !listed.has(member)) : [] };
  }, [named, name, filters, clock]);

  function startOver(nextFilters, brief, role) {
    Keyboard.dismiss();
    setTyped('');
    navigation.setParams({ ...writeRosterFilters(nextFilters), brief, role });
  }
  function openFilters(focus) {
    // A name left in the box would show fewer members than the filters' button promises.
    setTyped('');
    navigation.navigate('RosterFilters', { ...params, ...writeRosterFilters(filters), focus });
  }

  return {
    ...{ roster, typed, setTyped, name, filters, clock, found, openFilters },
    // Nobody is shown as free before the diary is known.
    live: filters.freeOn && roster.data && (!diary.data || diary.error) ? { ...diary, isLive: true } : roster,
    isFiltered: Object.values(filters).some(Boolean),
    pastedBrief: useBrief(named.length === 0 ? name : ''),
    brief: useBriefInForce(params),
    applyBrief: ({ text, roles }, role) => startOver(roles[role].filters, text.slice(0, LIMITS.noteLength), role),
    removeFilter: (filter) => navigation.setParams({ [filter]: undefined }),
    showEveryone: () => startOver({}),
  };
}
