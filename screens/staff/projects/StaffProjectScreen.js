import { Button } from '../../../components/Button';
import { LoadedPage } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { deleteProject, projectSource } from '../../../src/firebase/projects';
import { useLive } from '../../../src/hooks/useLive';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { ProjectDetail } from '../../projects/ProjectDetail';

export function StaffProjectScreen({ navigation, route }) {
  const { id } = route.params;
  const removal = useSubmit(() => deleteProject(id), {
    confirm: {
      title: 'Delete this project?',
      message: 'This cannot be undone.',
      confirmLabel: 'Delete',
      isDestructive: true,
    },
    success: 'Project deleted',
    onDone: () => navigation.isFocused() && navigation.goBack(),
  });

  const edit = {
    icon: 'create-outline',
    label: 'Edit project',
    onPress: () => navigation.navigate('EditProject', { id }),
  };
  const addShoot = () => navigation.navigate('EditShoot', { projectId: id });
  const empty = {
    message: 'Add the first one, or delete the project if it was made by mistake.',
    action: { variant: 'danger', label: 'Delete project', onPress: removal.submit, isBusy: removal.isBusy },
  };
  return (
    <LoadedPage title="Project" live={useLive(projectSource(id))}>
      {(project) => (
        <Page
          title="Project"
          action={edit}
          scrolls={false}
          footer={<Button variant="primary" label="Add a shoot" onPress={addShoot} />}
        >
          <ProjectDetail project={project} empty={empty} />
        </Page>
      )}
    </LoadedPage>
  );
}
