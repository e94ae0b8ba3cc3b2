import { useNavigation, useRoute } from '@react-navigation/native';
import { useEffect } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { SelectField } from '../../../components/fields/SelectField';
import { projectSource, projectsSource } from '../../../src/firebase/projects';
import { useLive } from '../../../src/hooks/useLive';
import { joinFacts } from '../../../utils/words';
import { shootField } from './labels';

const OFFERED = 50;
const HINTS = {
  0: 'Every shoot belongs to a project. Add the first one below.',
  [OFFERED]: `These are the latest ${OFFERED}. For an older one, add the shoot from its page.`,
};

export function ProjectField() {
  const navigation = useNavigation();
  const { key, params } = useRoute();
  const { setValue } = useFormContext();
  const chosenId = useWatch({ name: 'projectId' });
  const latest = useLive(projectsSource(OFFERED)).data;
  const chosen = useLive(chosenId && projectSource(chosenId)).data;

  // The project editor hands a new project back through this route's parameters.
  const handedId = params?.projectId;
  useEffect(() => {
    if (handedId) setValue('projectId', handedId, { shouldDirty: true, shouldValidate: true });
  }, [handedId, setValue]);

  const projects = [...(latest ?? []), chosen].filter(Boolean);
  const options = Object.fromEntries(projects.map(({ id, title, client }) => [id, joinFacts(title, client)]));
  const addProject = () => navigation.navigate('EditProject', { openedBy: key });
  return (
    <>
      <SelectField {...shootField('projectId')} options={options} emptyLabel="Choose" hint={HINTS[latest?.length]} />
      {!chosenId && <Button compact icon="add" label="New project" onPress={addProject} />}
    </>
  );
}
