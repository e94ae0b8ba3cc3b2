import { Button } from '../../components/Button';
import { LiveList } from '../../components/LiveList';
import { Row } from '../../components/Row';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { markAllNotificationsRead, notificationsSource } from '../../src/firebase/notifications';
import { useMemberLookup } from '../../src/hooks/useMemberLookup';
import { PAGE_SIZE, usePagedLive } from '../../src/hooks/usePagedLive';
import { useSubmit } from '../../src/hooks/useSubmit';
import { useUnreadCount } from '../../src/hooks/useUnreadCount';
import { showMoment } from '../../utils/dates';
import { useOpenNotification } from './useOpenNotification';

const KINDS = {
  contract: { heading: 'Contracts', icon: 'document-text-outline' },
  payment: { heading: 'Payments', icon: 'card-outline' },
  event: { heading: 'Events and shoots', icon: 'calendar-outline' },
  other: { heading: 'Other', icon: 'notifications-outline' },
};

/** The kind with the latest news leads. Each page is grouped by itself, so loading more moves nothing above it. */
function groupByKind(newestFirst, prefix = '') {
  if (newestFirst.length === 0) return [];
  const page = newestFirst.slice(0, PAGE_SIZE).map((item) => ({ ...item, group: prefix + KINDS[item.kind].heading }));
  const groups = [...new Set(page.map(({ group }) => group))];
  return [
    ...groups.flatMap((heading) => page.filter(({ group }) => group === heading)),
    ...groupByKind(newestFirst.slice(PAGE_SIZE), 'Earlier · '),
  ];
}

export function NotificationList() {
  const { uid, isStaff } = useSession();
  const topics = isStaff ? 'offers, payments, support and deletions' : 'contracts, payments, shoots and events';
  const live = usePagedLive((count) => notificationsSource(uid, count));
  const findMember = useMemberLookup(isStaff ? live.data?.map(({ aboutMemberId }) => aboutMemberId) : []);
  const unread = useUnreadCount();
  const open = useOpenNotification();
  const markAll = useSubmit(markAllNotificationsRead);

  const header = unread && (
    <Spread>
      <Text tone="hint">{unread} unread</Text>
      <Button compact variant="link" label="Mark all as read" onPress={markAll.submit} isBusy={markAll.isBusy} />
    </Spread>
  );
  return (
    <LiveList
      live={live}
      header={header}
      arrange={groupByKind}
      groupOf={({ group }) => group}
      empty={{
        icon: 'notifications-outline',
        title: 'No notifications yet',
        message: `News about ${topics} will appear here.`,
      }}
      renderRow={(item) => (
        <NotificationRow {...item} name={findMember(item.aboutMemberId)?.fullName} onPress={() => open(item)} />
      )}
    />
  );
}

function NotificationRow({ kind, title, body, read, createdAt, name, onPress }) {
  return (
    <Row icon={KINDS[kind].icon} title={title} badge={!read && { label: 'New' }} onPress={onPress}>
      {Boolean(name) && <Text tone="accent">{name}</Text>}
      {Boolean(body) && (
        <Text variant="hint" tone="body" numberOfLines={3}>
          {body}
        </Text>
      )}
      <Text variant="hint">{showMoment(createdAt)}</Text>
    </Row>
  );
}
