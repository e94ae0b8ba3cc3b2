import { CommonActions, useNavigation } from '@react-navigation/native';
import { DayField } from '../../../components/fields/DayField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { projectSchema } from '../../../functions/shared/shoots/schemas.js';
import { projectSource, saveProject } from '../../../src/firebase/projects';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { MemberPickerField } from '../members/MemberPickerField';

const NEW_PROJECT = { title: '', client: '', role: '', startDate: '', listedIds: [] };

/** `openedBy` is the route key of a shoot editor that waits for the new project. */
export function EditProjectScreen({ route }) {
  const { id, openedBy } = route.params ?? {};
  const live = useLive(id && projectSource(id));
  if (!id) return <ProjectForm title="New project" project={NEW_PROJECT} openedBy={openedBy} />;
  return (
    <LoadedPage title="Edit project" live={live}>
      {(project) => <ProjectForm title="Edit project" project={project} />}
    </LoadedPage>
  );
}

function ProjectForm({ title: pageTitle, project, openedBy }) {
  const navigation = useNavigation();
  const { id, title, client, role, startDate, endDate, listedIds } = project;
  const editor = useEditor({
    schema: projectSchema,
    values: { title, client, role, startDate, endDate: endDate ?? '', memberIds: listedIds },
    save: ({ typed, requestId }) => saveProject({ ...typed, id, requestId }),
    leave(saved) {
      if (openedBy) navigation.dispatch({ ...CommonActions.setParams({ projectId: saved.id }), source: openedBy });
      if (id || openedBy) navigation.goBack();
      else navigation.replace('Project', saved);
    },
  });
  return (
    <FormPage title={pageTitle} editor={editor}>
      <TextField name="title" label="Title" />
      <TextField name="client" label="Client" kind="name" />
      <TextField name="role" label="Role" hint="What the talent is booked as, such as Lead model." />
      <DayField name="startDate" label="First day" />
      <DayField name="endDate" label="Last day" isOptional />
      <MemberPickerField
        name="memberIds"
        label="People"
        hint="Anyone cast in one of its shoots sees the project too."
      />
    </FormPage>
  );
}
