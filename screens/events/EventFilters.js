import { useNavigation, useRoute } from '@react-navigation/native';
import { Chips } from '../../components/Chips';

const LABELS = { upcoming: 'Upcoming', invited: 'Invited', past: 'Past' };

/** `lists` maps a filter to its list. The choice is the route's `events` parameter, so a link can open any of them. */
export function EventFilters({ lists }) {
  const navigation = useNavigation();
  const asked = useRoute().params?.events;
  const filter = Object.hasOwn(lists, asked) ? asked : 'upcoming';
  const List = lists[filter];
  return (
    <>
      <Chips
        label="Filter events"
        options={Object.fromEntries(Object.keys(lists).map((key) => [key, LABELS[key]]))}
        value={filter}
        onChange={(events) => navigation.setParams({ events })}
      />
      <List />
    </>
  );
}
