import { TextField } from '../../../components/fields/TextField';
import { LoadedPage } from '../../../components/Loaded';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { t } from '../../../functions/shared/language.js';
import { staffNoteSchema } from '../../../functions/shared/profile.js';
import { saveStaffNote, staffNoteSource } from '../../../src/firebase/members';
import { useLive } from '../../../src/hooks/useLive';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';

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
