import { SegmentedPage } from '../../../components/SegmentedPage';
import { t } from '../../../functions/shared/language.js';
import { NotificationList } from '../../notifications/NotificationList';
import { DeletionQueue } from '../deletion/DeletionQueue';
import { SupportInbox } from '../support/SupportInbox';
import { useInboxBadge } from './useInboxBadge';

export function StaffInboxScreen() {
  const badge = useInboxBadge();
  const counted = (part, label) => (badge?.params.part === part ? `${label} (${badge.count})` : label);
  const parts = {
    support: { label: counted('support', t('support.title')), List: SupportInbox },
    notifications: { label: counted('notifications', t('support.inbox.notifications')), List: NotificationList },
    deletions: { label: t('support.inbox.deletions'), List: DeletionQueue },
  };
  return <SegmentedPage title={t('support.inbox.title')} parts={parts} />;
}
