import { Page } from '../../../components/Page';
import { closedThreadsSource } from '../../../src/firebase/threads';
import { StaffThreadList } from './StaffThreadList';

const EMPTY = {
  icon: 'archive-outline',
  title: 'No closed requests',
  message: 'A request that you close is kept here.',
};

export function ClosedThreadsScreen() {
  return (
    <Page title="Closed requests" scrolls={false}>
      <StaffThreadList sourceOf={closedThreadsSource} empty={EMPTY} />
    </Page>
  );
}
