import { useWatch } from 'react-hook-form';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { t } from '../../../functions/shared/language.js';
import { projectSource, projectsSource } from '../../../src/firebase/projects';
import { useLive } from '../../../src/hooks/useLive';
import { joinFacts } from '../../../utils/words';
import { shootField } from './fieldWords';

const OFFERED = 50;

/** A stored project, or the name of a new one, which is made with the shoot. */
export function ProjectField({ stored, autoFocus }) {
  const chosenId = useWatch({ name: 'projectId' });
  const latest = useLive(projectsSource(OFFERED)).data;
  const chosen = useLive(chosenId && projectSource(chosenId)).data;

  const projects = [...(latest ?? []), chosen].filter(Boolean);
  const options = Object.fromEntries(projects.map(({ id, title, client }) => [id, joinFacts(title, client)]));
  const hint =
    stored && stored.projectId !== chosenId
      ? t('booking.hint.jobMoves')
      : latest?.length === OFFERED && t('booking.hint.latestProjects', { max: OFFERED });
  return (
    <>
      <SelectField {...shootField('projectId')} options={options} emptyLabel={t('booking.newProject')} hint={hint} />
      {!chosenId && (
        <>
          <TextField {...shootField('newTitle')} autoFocus={autoFocus} />
          <TextField {...shootField('newClient')} kind="name" placeholder={t('booking.optional')} />
        </>
      )}
    </>
  );
}
