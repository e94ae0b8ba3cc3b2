import { useNavigation } from '@react-navigation/native';
import { LiveList } from '../../components/LiveList';
import { Row } from '../../components/Row';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { projectsSource } from '../../src/firebase/projects';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { showPeriod } from '../../utils/dates';
import { joinFacts } from '../../utils/words';

/** A member's own projects, or the agency's for staff. */
export function ProjectList({ empty = { message: t('projects.noneHint') } }) {
  const navigation = useNavigation();
  const { uid, isStaff } = useSession();
  return (
    <LiveList
      live={usePagedLive((count) => projectsSource(count, isStaff ? null : uid))}
      empty={{ icon: 'briefcase-outline', title: t('projects.none'), ...empty }}
      renderRow={({ id, title, client, startDate, endDate }) => (
        <Row
          title={title}
          subtitle={joinFacts(client, showPeriod(startDate, endDate))}
          onPress={() => navigation.navigate('Project', { id })}
        />
      )}
    />
  );
}
