import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { staffNoteSource } from '../../../src/firebase/members';
import { useLive } from '../../../src/hooks/useLive';

export function StaffNoteSection({ memberId }) {
  const navigation = useNavigation();
  const { data: note, error, retry } = useLive(staffNoteSource(memberId));
  const edit = () => navigation.navigate('EditStaffNote', { memberId });
  return (
    <>
      <SectionTitle
        title={t('profile.note.title')}
        note={t('profile.note.isPrivate')}
        action={{ icon: 'create-outline', label: t('profile.note.edit'), onPress: edit }}
      />
      {error && <Notice message={t('profile.note.failed')} action={{ label: t('common.tryAgain'), onPress: retry }} />}
      {note?.text ? (
        <Card>
          <Text variant="strong" selectable>
            {note.text}
          </Text>
        </Card>
      ) : (
        note !== undefined && <Row icon="add-circle-outline" title={t('profile.note.add')} onPress={edit} />
      )}
    </>
  );
}
