import { LoadedPage } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { projectSource } from '../../src/firebase/projects';
import { useLive } from '../../src/hooks/useLive';
import { ProjectDetail } from './ProjectDetail';

export function ProjectScreen({ route }) {
  const { uid } = useSession();
  return (
    <LoadedPage title="Project" live={useLive(projectSource(route.params.id))}>
      {(project) => (
        <Page title="Project" scrolls={false}>
          <ProjectDetail project={project} memberId={uid} empty={{ message: "You'll hear when you are booked." }} />
        </Page>
      )}
    </LoadedPage>
  );
}
