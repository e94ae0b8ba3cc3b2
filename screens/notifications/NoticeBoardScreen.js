import { Page } from '../../components/Page';
import { NotificationList } from './NotificationList';

export function NoticeBoardScreen() {
  return (
    <Page title="Notifications" scrolls={false}>
      <NotificationList />
    </Page>
  );
}
