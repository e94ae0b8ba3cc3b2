import { useNavigation } from '@react-navigation/native';
import { DayField } from '../../../components/fields/DayField';
import { MemberPickerField } from '../../../components/fields/MemberPickerField';
import { TextField } from '../../../components/fields/TextField';
import { FirstRead } from '../../../components/Loaded';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { labelsOf, t } from '../../../functions/shared/language.js';
import { draftOfProject } from '../../../functions/shared/shoots/draft.js';
import { projectSchema } from '../../../functions/shared/shoots/schemas.js';
import { projectSource, saveProject } from '../../../src/firebase/projects';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';
import { useMemberLookup } from '../../../src/hooks/useRoster';
import { showDay } from '../../../utils/dates';

const NEW_PROJECT = { title: '', client: '', role: '', startDate: '', listedIds: [] };
const LABELS = labelsOf('projects.field', Object.keys(projectSchema.shape));

const field = (name) => ({ name, label: LABELS[name] });

export function EditProjectScreen({ route }) {
  const id = route.params?.id;
  if (!id) return <ProjectForm title={t('projects.staff.create')} project={NEW_PROJECT} />;
  return (
    <FirstRead title={t('projects.staff.edit')} source={projectSource(id)}>
      {(project) => <ProjectForm title={t('projects.staff.edit')} project={project} />}
    </FirstRead>
  );
}

function ProjectForm({ title, project }) {
  const navigation = useNavigation();
  const start = { id: project.id, revision: project.revision, draft: draftOfProject(project) };
  const editing = useMergingEditor(start, {
    schema: projectSchema,
    sourceOf: projectSource,
    draftOf: draftOfProject,
    rowSubjects: { memberIds: String },
    save: saveProject,
    leave: ({ id }) => (id === project.id ? navigation.goBack() : navigation.replace('Project', { id })),
  });
  const findMember = useMemberLookup(editing.merge?.theirs.memberIds);

  function showField(record, name) {
    if (name === 'memberIds') return record.memberIds.map((id) => findMember(id)?.fullName ?? '…').join(', ');
    return name.endsWith('Date') && record[name] ? showDay(record[name]) : record[name];
  }

  return (
    <MergingFormPage title={title} labels={LABELS} showField={showField} {...editing}>
      <TextField {...field('title')} />
      <TextField {...field('client')} kind="name" />
      <TextField {...field('role')} hint={t('projects.staff.roleHint')} />
      <DayField {...field('startDate')} />
      <DayField {...field('endDate')} isOptional />
      <MemberPickerField {...field('memberIds')} hint={t('projects.staff.peopleHint')} />
    </MergingFormPage>
  );
}
