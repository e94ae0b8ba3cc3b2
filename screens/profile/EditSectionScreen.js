import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { t } from '../../functions/shared/language.js';
import { useEditor } from '../../src/hooks/useEditor';
import { useProfile } from '../../src/hooks/useProfile';
import { SECTIONS } from './sections';

export function EditSectionScreen({ route }) {
  const { section, memberId } = route.params;
  const profile = useProfile(memberId);
  const title = t(`profile.section.${section}`);
  return (
    <LoadedPage title={title} live={profile}>
      {() => <SectionForm key={section} title={title} profile={profile} {...SECTIONS[section]} />}
    </LoadedPage>
  );
}

function SectionForm({ title, profile, schema, Fields, valuesOf, changesOf }) {
  const editor = useEditor({
    schema,
    values: valuesOf(profile.data),
    save: (input) => Object.keys(input.changed).length > 0 && profile.save(changesOf(input)),
  });
  return (
    <FormPage title={title} editor={editor}>
      {!profile.isOwn && <Text variant="heading">{profile.data.fullName}</Text>}
      <Fields />
    </FormPage>
  );
}
