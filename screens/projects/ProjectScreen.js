import { LoadedPage } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { byCall } from '../../functions/shared/shoots/bookings.js';
import { projectBookingsSource } from '../../src/firebase/bookings';
import { projectSource } from '../../src/firebase/projects';
import { useLive } from '../../src/hooks/useLive';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { DayRow } from '../shoots/ShootRow';
import { useUpcomingBookings } from '../shoots/useBookings';
import { ProjectDetail } from './ProjectDetail';

export function ProjectScreen({ route }) {
  const { uid } = useSession();
  const { id } = route.params;
  const listed = usePagedLive((count) => projectBookingsSource(id, uid, count));
  const upcoming = useUpcomingBookings(uid).data ?? [];

  // A list that was saved on an earlier visit may lack a later booking, or hold one that has been lost.
  function arrange(bookings) {
    const byId = new Map([...bookings, ...(listed.isLive ? [] : upcoming)].map((booking) => [booking.id, booking]));
    return [...byId.values()].filter(({ projectId, isCast }) => projectId === id && isCast).sort(byCall);
  }

  return (
    <LoadedPage title={t('projects.title')} live={useLive(projectSource(id, uid))}>
      {(project) => (
        <Page title={t('projects.title')} scrolls={false}>
          <ProjectDetail
            project={project}
            live={listed}
            arrange={arrange}
            renderRow={(booking) => <DayRow booking={booking} />}
            empty={{ message: t('projects.noShootsHint') }}
          />
        </Page>
      )}
    </LoadedPage>
  );
}
