import { useNavigation } from '@react-navigation/native';
import { Card } from '../../../components/Card';
import { TextField } from '../../../components/fields/TextField';
import { LoadedPage } from '../../../components/Loaded';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { Notice } from '../../../components/Notice';
import { Row } from '../../../components/Row';
import { SectionTitle } from '../../../components/SectionTitle';
import { Text } from '../../../components/Text';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { t } from '../../../functions/shared/language.js';
import { staffNoteSchema } from '../../../functions/shared/profile.js';
import { saveStaffNote, staffNoteSource } from '../../../src/firebase/memberFile';
import { useLive } from '../../../src/hooks/useLive';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';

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

export function EditStaffNoteScreen({ route }) {
  const { memberId } = route.params;
  const live = useLive(staffNoteSource(memberId));
  return (
    <LoadedPage title={t('profile.note.title')} live={live.data === null ? { data: { text: '' } } : live}>
      {(note) => <StaffNoteForm memberId={memberId} note={note} />}
    </LoadedPage>
  );
}

const draftOf = ({ text }) => ({ text });

function StaffNoteForm({ memberId, note }) {
  const merging = useMergingEditor(
    { draft: draftOf(note), id: note.id, revision: note.revision },
    {
      schema: staffNoteSchema,
      sourceOf: () => staffNoteSource(memberId),
      draftOf,
      save: (draft) => saveStaffNote({ ...draft, memberId }),
    },
  );
  const label = t('profile.note.field');
  return (
    <MergingFormPage
      title={t('profile.note.title')}
      labels={{ text: label }}
      showField={({ text }) => text}
      {...merging}
    >
      <WhoseRecord memberId={memberId} />
      <TextField name="text" label={label} kind="note" hint={t('profile.note.hint')} />
    </MergingFormPage>
  );
}
