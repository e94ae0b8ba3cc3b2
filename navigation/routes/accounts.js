import { ChangePasswordScreen } from '../../screens/auth/ChangePasswordScreen';
import { AppSettingsScreen } from '../../screens/settings/AppSettingsScreen';
import { AccountScreen } from '../../screens/staff/accounts/AccountScreen';
import { ChangeRoleScreen } from '../../screens/staff/accounts/ChangeRoleScreen';
import { ChangeSignInEmailScreen } from '../../screens/staff/accounts/ChangeSignInEmailScreen';
import { InvitationsScreen } from '../../screens/staff/accounts/InvitationsScreen';
import { NewAccountScreen } from '../../screens/staff/accounts/NewAccountScreen';
import { ImportMembersScreen } from '../../screens/staff/importing/ImportMembersScreen';

export default {
  both: {
    Settings: { path: 'settings', screen: () => AppSettingsScreen },
    ChangePassword: { path: 'settings/password', screen: () => ChangePasswordScreen },
  },
  staff: {
    NewAccount: { path: 'new-account', screen: () => NewAccountScreen },
    ImportMembers: { path: 'import', screen: () => ImportMembersScreen },
    Invitations: { path: 'invitations', screen: () => InvitationsScreen },
    Account: { path: 'members/:memberId/account', screen: () => AccountScreen },
    ChangeSignInEmail: { path: 'members/:memberId/sign-in-email', screen: () => ChangeSignInEmailScreen },
    ChangeRole: { path: 'members/:memberId/role', screen: () => ChangeRoleScreen },
  },
};
