import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useSession } from '../../contexts/SessionContext';

export function DeleteAccountRow() {
  const navigation = useNavigation();
  const { member } = useSession();
  return (
    <Row
      leading={<Icon name="trash-outline" tone="danger" />}
      title="Delete my account"
      badge={member.status === 'deletion_pending' && { label: 'Pending' }}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
