import { CommonActions, useNavigation } from '@react-navigation/native';
import { DayField } from '../../../components/fields/DayField';
import { MemberPickerField } from '../../../components/fields/MemberPickerField';
import { TextField } from '../../../components/fields/TextField';
import { FirstRead } from '../../../components/FirstRead';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { draftOfProject, ROW_SUBJECTS } from '../../../functions/shared/shoots/draft.js';
import { projectSchema } from '../../../functions/shared/shoots/schemas.js';
import { projectSource, saveProject } from '../../../src/firebase/projects';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';
import { useShownField } from '../shoots/useShownField';

const NEW_PROJECT = { title: '', client: '', role: '', startDate: '', listedIds: [] };
const LABELS = {
  title: 'Title',
  client: 'Client',
  role: 'Role',
  startDate: 'First day',
  endDate: 'Last day',
  memberIds: 'People',
};

const field = (name) => ({ name, label: LABELS[name] });

/** `openedBy` is the route key of a shoot editor that waits for the new project. */
export function EditProjectScreen({ route }) {
  const { id, openedBy } = route.params ?? {};
  if (!id) return <ProjectForm title="New project" project={NEW_PROJECT} openedBy={openedBy} />;
  return (
    <FirstRead title="Edit project" source={projectSource(id)}>
      {(project) => <ProjectForm title="Edit project" project={project} />}
    </FirstRead>
  );
}

function ProjectForm({ title, project, openedBy }) {
  const navigation = useNavigation();
  const start = { id: project.id, revision: project.revision, draft: draftOfProject(project) };
  const editing = useMergingEditor(start, {
    schema: projectSchema,
    sourceOf: projectSource,
    draftOf: draftOfProject,
    rowSubjects: ROW_SUBJECTS,
    save: saveProject,
    leave({ id }) {
      if (openedBy) navigation.dispatch({ ...CommonActions.setParams({ projectId: id }), source: openedBy });
      if (openedBy || id === project.id) navigation.goBack();
      else navigation.replace('Project', { id });
    },
  });
  const showField = useShownField(editing.merge);
  return (
    <MergingFormPage title={title} noun="project" labels={LABELS} showField={showField} {...editing}>
      <TextField {...field('title')} />
      <TextField {...field('client')} kind="name" />
      <TextField {...field('role')} hint="What the talent is booked as, such as Lead model." />
      <DayField {...field('startDate')} />
      <DayField {...field('endDate')} isOptional />
      <MemberPickerField {...field('memberIds')} hint="Anyone cast in one of its shoots sees the project too." />
    </MergingFormPage>
  );
}
