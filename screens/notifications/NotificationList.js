import { Button } from '../../components/Button';
import { LiveList } from '../../components/LiveList';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { Spread } from '../../components/Spread';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { wordNotice } from '../../functions/shared/notices/index.js';
import { markAllNotificationsRead, notificationsSource } from '../../src/firebase/notifications';
import { PAGE_SIZE, usePagedLive } from '../../src/hooks/usePagedLive';
import { useMemberLookup } from '../../src/hooks/useRoster';
import { useSubmit } from '../../src/hooks/useSubmit';
import { useUnreadCount } from '../../src/hooks/useUnreadCount';
import { showMoment } from '../../utils/dates';
import { useOpenNotification } from './useOpenNotification';

const ICONS = {
  contract: 'document-text-outline',
  payment: 'card-outline',
  event: 'calendar-outline',
  other: 'notifications-outline',
};

const kindOf = ({ kind }) => (Object.hasOwn(ICONS, kind) ? kind : 'other');

/** The kind with the latest news leads. Each page is grouped by itself, so loading more moves nothing above it. */
function groupByKind(newestFirst, head = (kind) => kind) {
  if (newestFirst.length === 0) return [];
  const page = newestFirst
    .slice(0, PAGE_SIZE)
    .map((item) => ({ ...item, group: head(t(`notifications.kind.${kindOf(item)}`)) }));
  const groups = [...new Set(page.map(({ group }) => group))];
  return [
    ...groups.flatMap((heading) => page.filter(({ group }) => group === heading)),
    ...groupByKind(newestFirst.slice(PAGE_SIZE), (kind) => t('notifications.earlier', { kind })),
  ];
}

export function NoticeBoardScreen() {
  return (
    <Page title={t('notifications.title')} scrolls={false}>
      <NotificationList />
    </Page>
  );
}

export function NotificationList() {
  const { uid, isStaff } = useSession();
  const live = usePagedLive((count) => notificationsSource(uid, count));
  const findMember = useMemberLookup(isStaff ? live.data?.map(({ aboutMemberId }) => aboutMemberId) : []);
  const unread = useUnreadCount();
  const open = useOpenNotification();
  const markAll = useSubmit(markAllNotificationsRead);

  const header = unread && (
    <Spread>
      <Text tone="hint">{t('notifications.unread', { unread })}</Text>
      <Button
        compact
        variant="link"
        label={t('notifications.markAll')}
        onPress={markAll.submit}
        isBusy={markAll.isBusy}
      />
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
        title: t('notifications.empty'),
        message: t(isStaff ? 'notifications.emptyForStaff' : 'notifications.emptyForMember'),
      }}
      renderRow={(item) => (
        <NotificationRow
          notification={item}
          name={findMember(item.aboutMemberId)?.fullName}
          onPress={() => open(item)}
        />
      )}
    />
  );
}

function NotificationRow({ notification, name, onPress }) {
  const { read, createdAt } = notification;
  const { title, body } = wordNotice(notification);
  return (
    <Row
      icon={ICONS[kindOf(notification)]}
      title={title}
      badge={!read && { label: t('notifications.new') }}
      onPress={onPress}
    >
      {Boolean(name) && <Text tone="accent">{name}</Text>}
      {Boolean(body) && (
        <Text variant="hint" tone="body">
          {body}
        </Text>
      )}
      <Text variant="hint">{showMoment(createdAt)}</Text>
    </Row>
  );
}
