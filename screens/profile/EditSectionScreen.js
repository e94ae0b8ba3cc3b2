import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { useEditor } from '../../src/hooks/useEditor';
import { useProfile } from '../../src/hooks/useProfile';
import { SECTIONS } from './sections';

export function EditSectionScreen({ route }) {
  const section = SECTIONS[route.params.section];
  const profile = useProfile(route.params.memberId);
  return (
    <LoadedPage title={section.title} live={profile}>
      {() => <SectionForm section={section} profile={profile} />}
    </LoadedPage>
  );
}

function SectionForm({ section, profile }) {
  const editor = useEditor({
    schema: section.schema,
    values: section.valuesOf(profile.data),
    save: (input) => Object.keys(input.changed).length > 0 && profile.save(section.changesOf(input)),
  });
  return (
    <FormPage title={section.title} editor={editor}>
      {!profile.isOwn && <Text variant="heading">{profile.data.fullName}</Text>}
      {section.intro && <Text>{section.intro}</Text>}
      {Object.entries(section.fields).map(([name, { Field = TextField, ...props }]) => (
        <Field key={name} name={name} {...props} />
      ))}
    </FormPage>
  );
}
