import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { ChangePasswordScreen } from '../screens/auth/ChangePasswordScreen';
import { ForgotPasswordScreen } from '../screens/auth/ForgotPasswordScreen';
import { OpeningAccountScreen } from '../screens/auth/OpeningAccountScreen';
import { SignInScreen } from '../screens/auth/SignInScreen';
import { readLaunchLink, watchLinks } from '../src/device/launchLink';
import { MEMBER_TABS, MemberTabs } from './MemberTabs';
import { routesFor } from './routes';
import { STAFF_TABS, StaffTabs } from './StaffTabs';

/** The first route of an area is its root. */
export const AREAS = {
  signedOut: {
    name: 'signedOut',
    routes: {
      SignIn: { path: '', screen: () => SignInScreen },
      ForgotPassword: { path: 'forgot-password', screen: () => ForgotPasswordScreen },
    },
  },
  opening: { name: 'opening', routes: { OpeningAccount: { path: '', screen: () => OpeningAccountScreen } } },
  forcedChange: { name: 'forcedChange', routes: { FirstPassword: { path: '', screen: () => ChangePasswordScreen } } },
  member: { name: 'member', routes: { Tabs: { tabs: MEMBER_TABS, screen: () => MemberTabs }, ...routesFor('member') } },
  staff: { name: 'staff', routes: { Tabs: { tabs: STAFF_TABS, screen: () => StaffTabs }, ...routesFor('staff') } },
};

export function chooseArea({ uid, member, isStaff }) {
  if (!member) return uid ? AREAS.opening : AREAS.signedOut;
  if (member.mustChangePassword) return AREAS.forcedChange;
  return isStaff ? AREAS.staff : AREAS.member;
}

const pathsOf = (routes) =>
  Object.fromEntries(
    Object.entries(routes).map(([name, { path, tabs }]) => [name, tabs ? { screens: pathsOf(tabs) } : path]),
  );

/** A link in a mail, open?to=Shoot&id=abc, names its screen as a notification does: the server knows no paths. */
function stateOfLink(link, config) {
  const mailed = getStateFromPath(link, { screens: { open: 'open' } });
  if (!mailed) return getStateFromPath(link, config);
  const { to: name, ...params } = mailed.routes[0].params ?? {};
  const screens = { ...config.screens, ...config.screens.Tabs?.screens };
  if (typeof screens[name] !== 'string') return undefined;
  return getStateFromPath(
    getPathFromState({ routes: [{ name, params }] }, { screens: { [name]: screens[name] } }),
    config,
  );
}

/** A deep link such as kulis://shoots/abc opens above the area's root, so Back always leads somewhere. */
export function linkingOf({ routes }) {
  return {
    // On web this would replace the link that is waiting for the account to open.
    enabled: !routes.OpeningAccount,
    prefixes: ['kulis://'],
    getStateFromPath: stateOfLink,
    config: { initialRouteName: Object.keys(routes)[0], screens: pathsOf(routes) },
    ...(routes.Tabs && { getInitialURL: readLaunchLink, subscribe: watchLinks }),
  };
}
