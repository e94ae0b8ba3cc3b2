import { Chips } from '../../components/Chips';
import { useRouteChoice } from '../../src/hooks/useRouteChoice';

const LABELS = { upcoming: 'Upcoming', invited: 'Invited', past: 'Past' };

/** `lists` maps a filter to its list. The choice is the route's `events` parameter, so a link can open any of them. */
export function EventFilters({ lists }) {
  const [filter, choose] = useRouteChoice('events', lists);
  const List = lists[filter];
  return (
    <>
      <Chips
        label="Filter events"
        options={Object.fromEntries(Object.keys(lists).map((key) => [key, LABELS[key]]))}
        value={filter}
        onChange={choose}
      />
      <List />
    </>
  );
}
