import { CrashBoundary, QuietCrash } from '../components/CrashBoundary';
import { CalendarFollower } from '../screens/calendar/CalendarFollower';
import { ContractsScreen } from '../screens/contracts/ContractsScreen';
import { MemberHomeScreen } from '../screens/home/MemberHomeScreen';
import { PushListener } from '../screens/notifications/PushListener';
import { PaymentsScreen } from '../screens/payments/PaymentsScreen';
import { OwnProfileScreen } from '../screens/profile/OwnProfileScreen';
import { WorkScreen } from '../screens/work/WorkScreen';
import { TabBar } from './TabBar';

export const MEMBER_TABS = {
  Home: { path: '', icon: 'home', screen: () => MemberHomeScreen },
  Work: { path: 'work', icon: 'calendar', screen: () => WorkScreen },
  Contracts: { path: 'contracts', icon: 'document-text', screen: () => ContractsScreen },
  Payments: { path: 'payments', icon: 'card', screen: () => PaymentsScreen },
  Profile: { path: 'profile', icon: 'person', screen: () => OwnProfileScreen },
};

export function MemberTabs() {
  return (
    <>
      <TabBar tabs={MEMBER_TABS} />
      <CrashBoundary Fallback={QuietCrash}>
        <CalendarFollower />
      </CrashBoundary>
      <PushListener />
    </>
  );
}
