import { Button } from '../../../components/Button';
import { LoadedPage } from '../../../components/Loaded';
import { Page } from '../../../components/Page';
import { t } from '../../../functions/shared/language.js';
import { deleteProject, projectSource } from '../../../src/firebase/projects';
import { projectShootsSource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { usePagedLive } from '../../../src/hooks/usePagedLive';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { ProjectDetail } from '../../projects/ProjectDetail';
import { DayRow } from '../../shoots/ShootRow';

export function StaffProjectScreen({ navigation, route }) {
  const { id } = route.params;
  const shoots = usePagedLive((count) => projectShootsSource(id, count));
  const removal = useSubmit(() => deleteProject(id), {
    confirm: {
      title: t('projects.staff.deleteQuestion'),
      message: t('projects.staff.deleteConsequence'),
      confirmLabel: t('common.delete'),
      isDestructive: true,
    },
    success: t('projects.staff.deleted'),
    onDone: () => navigation.isFocused() && navigation.goBack(),
  });

  const edit = {
    icon: 'create-outline',
    label: t('projects.staff.edit'),
    onPress: () => navigation.navigate('EditProject', { id }),
  };
  const addShoot = () => navigation.navigate('EditShoot', { projectId: id });
  const empty = {
    message: t('projects.staff.noShootsHint'),
    action: { variant: 'danger', label: t('projects.staff.delete'), onPress: removal.submit, isBusy: removal.isBusy },
  };
  return (
    <LoadedPage title={t('projects.title')} live={useLive(projectSource(id))}>
      {(project) => (
        <Page
          title={t('projects.title')}
          action={edit}
          scrolls={false}
          footer={<Button variant="primary" label={t('projects.staff.addShoot')} onPress={addShoot} />}
        >
          <ProjectDetail
            project={project}
            live={shoots}
            renderRow={(shoot) => <DayRow shoot={shoot} />}
            empty={empty}
          />
        </Page>
      )}
    </LoadedPage>
  );
}
