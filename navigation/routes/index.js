import accounts from './accounts';
import contracts from './contracts';
import deletion from './deletion';
import events from './events';
import measurements from './measurements';
import notifications from './notifications';
import nutrition from './nutrition';
import payments from './payments';
import perks from './perks';
import profile from './profile';
import roster from './roster';
import shoots from './shoots';
import staffShoots from './staffShoots';
import support from './support';

/** Each file offers `member`, `staff` and `both`: route name → `{ path, screen }`. `screen` is a function, so it loads on first use. */
const GROUPS = [
  accounts,
  contracts,
  deletion,
  events,
  measurements,
  notifications,
  nutrition,
  payments,
  perks,
  profile,
  roster,
  shoots,
  staffShoots,
  support,
];

export const routesFor = (role) => Object.assign({}, ...GROUPS.flatMap((group) => [group.both, group[role]]));
