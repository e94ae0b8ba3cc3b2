import { SegmentedPage } from '../../../components/SegmentedPage';
import { NotificationList } from '../../notifications/NotificationList';
import { DeletionQueue } from '../deletion/DeletionQueue';
import { SupportInbox } from '../support/SupportInbox';

const PARTS = {
  support: { label: 'Support', List: SupportInbox },
  notifications: { label: 'Notifications', List: NotificationList },
  deletions: { label: 'Deletions', List: DeletionQueue },
};

export function StaffInboxScreen() {
  return <SegmentedPage title="Inbox" parts={PARTS} />;
}
