import { useDeferredValue, useMemo, useState } from 'react';
import { Keyboard } from 'react-native';
import { LiveList } from '../../../components/LiveList';
import { Page } from '../../../components/Page';
import { readRosterFilters, writeRosterFilters } from '../../../functions/shared/roster/filters.js';
import { searchRoster } from '../../../functions/shared/roster/search.js';
import { useNow } from '../../../src/hooks/useNow';
import { useRoster } from '../../../src/hooks/useRoster';
import { localDay } from '../../../utils/dates';
import { BriefCard } from './BriefCard';
import { RosterRow } from './RosterRow';
import { RosterSearchBar } from './RosterSearchBar';
import { RosterSummary } from './RosterSummary';
import { useBrief } from './useBrief';

const NOBODY = { icon: 'search-outline', title: 'Nobody found', message: 'Check the spelling, or remove a filter.' };
const NOBODY_YET = { icon: 'hourglass-outline', message: 'Nobody so far.' };

/** The filters are the route's parameters, so a link can carry a brief. */
export function RosterScreen({ navigation, route }) {
  const roster = useRoster();
  const now = useNow();
  const [search, setSearch] = useState('');
  const name = useDeferredValue(search);
  const filters = useMemo(() => readRosterFilters(route.params), [route.params]);
  const found = useMemo(
    () => searchRoster(roster.data ?? [], { name, filters }, { now, today: localDay(now) }),
    [roster.data, name, filters, now],
  );
  const brief = useBrief(roster.isWhole && found.length === 0 ? name : '', roster.data);

  const setFilters = (next) => navigation.setParams(writeRosterFilters(next));
  function startOver(next) {
    Keyboard.dismiss();
    setSearch('');
    setFilters(next);
  }
  const applyBrief = () => brief && startOver(brief.filters);
  function openFilters() {
    // A name left in the box would show fewer members than the filters' button promises.
    setSearch('');
    navigation.navigate('RosterFilters', writeRosterFilters(filters));
  }

  const add = { icon: 'person-add', label: 'New account', onPress: () => navigation.navigate('NewAccount') };
  return (
    <Page title="Members" action={add} scrolls={false}>
      <RosterSearchBar value={search} onChange={setSearch} onSubmit={applyBrief} onOpenFilters={openFilters} />
      {brief ? (
        <BriefCard brief={brief} onApply={applyBrief} />
      ) : (
        <LiveList
          live={roster}
          arrange={() => found}
          scrollKey={JSON.stringify([name, filters])}
          header={<RosterSummary roster={roster} found={found} filters={filters} now={now} onFilter={setFilters} />}
          empty={
            roster.isWhole
              ? { ...NOBODY, action: { label: 'Show everyone', onPress: () => startOver({}) } }
              : NOBODY_YET
          }
          renderRow={(member) => <RosterRow member={member} now={now} />}
        />
      )}
    </Page>
  );
}
