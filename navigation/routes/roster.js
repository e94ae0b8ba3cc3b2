import { RosterFiltersScreen } from '../../screens/staff/roster/RosterFiltersScreen';
import { SendShortlistScreen } from '../../screens/staff/shortlist/SendShortlistScreen';

export default {
  staff: {
    RosterFilters: { path: 'member-filters', screen: () => RosterFiltersScreen },
    SendShortlist: { path: 'shortlist', screen: () => SendShortlistScreen },
  },
};
