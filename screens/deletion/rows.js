import { useNavigation } from '@react-navigation/native';
import { Icon } from '../../components/Icon';
import { Row } from '../../components/Row';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';

/** Staff give the `memberId` of someone else. */
export function DownloadDataRow({ memberId }) {
  const navigation = useNavigation();
  return (
    <Row
      icon="download-outline"
      title={t(memberId ? 'deletion.data.member' : 'deletion.data.own')}
      onPress={() => navigation.navigate('DownloadData', { memberId })}
    />
  );
}

export function DeleteAccountRow() {
  const navigation = useNavigation();
  const { member } = useSession();
  return (
    <Row
      leading={<Icon name="trash-outline" tone="danger" />}
      title={t('deletion.title')}
      badge={member.status === 'deletion_pending' && { label: t('deletion.status.pending') }}
      onPress={() => navigation.navigate('DeleteAccount')}
    />
  );
}
