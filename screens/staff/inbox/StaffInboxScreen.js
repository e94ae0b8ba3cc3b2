import { SegmentedPage } from '../../../components/SegmentedPage';
import { t } from '../../../functions/shared/language.js';
import { NotificationList } from '../../notifications/NotificationList';
import { DeletionQueue } from '../deletion/DeletionQueue';
import { SupportInbox } from '../support/SupportInbox';

export function StaffInboxScreen() {
  const parts = {
    support: { label: t('support.title'), List: SupportInbox },
    notifications: { label: t('support.inbox.notifications'), List: NotificationList },
    deletions: { label: t('support.inbox.deletions'), List: DeletionQueue },
  };
  return <SegmentedPage title={t('support.inbox.title')} parts={parts} />;
}
