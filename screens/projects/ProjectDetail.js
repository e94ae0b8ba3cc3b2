import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { LiveList } from '../../components/LiveList';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { t } from '../../functions/shared/language.js';
import { showPeriod } from '../../utils/dates';

/** A project above the list of its shoots, to which the other props go. */
export function ProjectDetail({ project, empty, ...list }) {
  const summary = (
    <>
      <Card outlined>
        <Text variant="figure">{project.title}</Text>
        <Detail label={t('projects.field.client')} value={project.client} />
        <Detail label={t('projects.dates')} value={showPeriod(project.startDate, project.endDate)} />
        <Detail label={t('projects.field.role')} value={project.role} />
      </Card>
      <SectionTitle title={t('callSheet.list.title')} />
    </>
  );
  return (
    <>
      {/* The list draws its header only once it has loaded. */}
      {!list.live.data && summary}
      <LiveList
        header={summary}
        empty={{ icon: 'camera-outline', title: t('projects.noShoots'), ...empty }}
        {...list}
      />
    </>
  );
}
