import { RosterFiltersScreen } from '../../screens/staff/roster/RosterFiltersScreen';

export default {
  staff: { RosterFilters: { path: 'member-filters', screen: () => RosterFiltersScreen } },
};
