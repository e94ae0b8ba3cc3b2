import { RosterFiltersScreen } from '../../screens/staff/members/RosterFiltersScreen';

export default {
  staff: { RosterFilters: { path: 'member-filters', screen: () => RosterFiltersScreen } },
};
