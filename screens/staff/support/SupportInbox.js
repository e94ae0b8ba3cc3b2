import { useNavigation } from '@react-navigation/native';
import { Row } from '../../../components/Row';
import { ongoingThreadsSource } from '../../../src/firebase/threads';
import { StaffThreadList } from './StaffThreadList';

const HEADINGS = { open: 'Waiting for you', answered: 'Waiting for the member' };
const EMPTY = { icon: 'chatbubbles-outline', title: 'Nothing to answer', message: "Members' requests appear here." };

export function SupportInbox() {
  const navigation = useNavigation();
  return (
    <StaffThreadList
      sourceOf={ongoingThreadsSource}
      groupOf={({ status }) => HEADINGS[status]}
      header={
        <Row icon="archive-outline" title="Closed requests" onPress={() => navigation.navigate('ClosedThreads')} />
      }
      empty={EMPTY}
    />
  );
}
