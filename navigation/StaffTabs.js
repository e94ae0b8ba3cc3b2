import { PushListener } from '../screens/notifications/PushListener';
import { AgencyScreen } from '../screens/staff/agency/AgencyScreen';
import { StaffInboxScreen } from '../screens/staff/inbox/StaffInboxScreen';
import { useInboxBadge } from '../screens/staff/inbox/useInboxBadge';
import { RosterScreen } from '../screens/staff/roster/RosterScreen';
import { StaffWorkScreen } from '../screens/staff/work/StaffWorkScreen';
import { useFollowUpBadge } from '../screens/staff/work/useFollowUps';
import { TabBar } from './TabBar';

export const STAFF_TABS = {
  Members: { path: '', icon: 'people', screen: () => RosterScreen },
  Work: { path: 'work', icon: 'calendar', screen: () => StaffWorkScreen, badgeWords: 'today.tab' },
  Inbox: { path: 'inbox', icon: 'file-tray', screen: () => StaffInboxScreen },
  Agency: { path: 'agency', icon: 'business', screen: () => AgencyScreen },
};

export function StaffTabs() {
  return (
    <>
      <TabBar tabs={STAFF_TABS} badges={{ Work: useFollowUpBadge(), Inbox: useInboxBadge() }} />
      <PushListener />
    </>
  );
}
