import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FirstRead } from '../../../components/Loaded';
import { MergingFormPage } from '../../../components/MergingFormPage';
import { readDay } from '../../../functions/shared/days.js';
import { t } from '../../../functions/shared/language.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { listDays } from '../../../functions/shared/shoots/daysOff.js';
import {
  draftOfFitting,
  draftOfNextDay,
  draftOfShoot,
  EMPTY_SHOOT_DRAFT,
  ROW_SUBJECTS,
} from '../../../functions/shared/shoots/draft.js';
import { shootSchema } from '../../../functions/shared/shoots/schemas.js';
import { projectSource } from '../../../src/firebase/projects';
import { saveShoot, shootSource } from '../../../src/firebase/shoots';
import { useMergingEditor } from '../../../src/hooks/useMergingEditor';
import { settings } from '../../../utils/settings';
import { untickBooked } from '../shortlist/useShortlist';
import { SHOOT_LABELS, useShownField } from './fieldWords';
import { ShootFields } from './ShootFields';
import { useDraftChecks } from './useDraftChecks';

const newDraft = (fields) => ({ ...EMPTY_SHOOT_DRAFT, timeZone: settings.timeZone, ...fields });

/** A shortlist hands over its people as `cast`, with the brief's days. */
function startOfParams({ status = 'confirmed', cast, date, lastDate }) {
  const [first = '', ...more] = date ? listDays(readDay(date).value, readDay(lastDate).value) : [];
  // One day past the limit is enough for the form to say that there are too many.
  const moreDays = more.slice(0, LIMITS.jobDays).map((day) => ({ date: day }));
  const tickedIds = cast ? cast.split(',') : [];
  return { tickedIds, draft: newDraft({ status, date: first, moreDays, memberIds: tickedIds }) };
}

/** The record that the route's parameters start the form from, and how. */
function findOrigin({ id, copyOf, fittingFor, projectId }) {
  if (id) {
    return {
      source: shootSource(id),
      startOf: (shoot) => ({ id, revision: shoot.revision, jobId: shoot.jobId, draft: draftOfShoot(shoot) }),
    };
  }
  const besideId = copyOf ?? fittingFor;
  if (besideId) {
    const draftOf = copyOf ? draftOfNextDay : draftOfFitting;
    return {
      source: shootSource(besideId),
      startOf: (shoot) => ({ besideId, jobId: shoot.jobId, draft: draftOf(shoot) }),
    };
  }
  if (!projectId) return null;
  return {
    source: projectSource(projectId),
    startOf: ({ listedIds }) => ({ draft: newDraft({ projectId, memberIds: listedIds }) }),
  };
}

export function EditShootScreen({ route: { params = {} } }) {
  const title = params.id ? t('booking.editShoot') : t('booking.newShoot');
  const origin = findOrigin(params);
  if (!origin) return <ShootForm title={title} start={startOfParams(params)} />;
  return (
    <FirstRead title={title} source={origin.source}>
      {(record) => <ShootForm title={title} start={origin.startOf(record)} />}
    </FirstRead>
  );
}

function ShootForm({ title, start }) {
  const navigation = useNavigation();
  const [requestIds, setRequestIds] = useState([]);
  const editing = useMergingEditor(start, {
    schema: shootSchema,
    sourceOf: shootSource,
    draftOf: draftOfShoot,
    rowSubjects: ROW_SUBJECTS,
    async save(shoot) {
      setRequestIds((sent) => [...sent, shoot.requestId]);
      const saved = await saveShoot({ ...shoot, besideId: start.besideId });
      if (start.tickedIds) untickBooked(start.tickedIds);
      return saved;
    },
    confirm: () => checks.question(),
    leave: ({ id }) => (id === start.id ? navigation.goBack() : navigation.replace('Shoot', { id })),
  });
  const { control, formState } = editing.editor.form;
  const checks = useDraftChecks(control, { stored: editing.stored, jobId: start.jobId, requestIds });
  const showField = useShownField(editing.merge);
  // A refused text box takes the focus, and so comes into view. These choices cannot.
  const hasErrorAtTop = ['date', 'moreDays', 'memberIds'].some((field) => formState.errors[field]);
  return (
    <MergingFormPage
      title={title}
      labels={SHOOT_LABELS}
      showField={showField}
      hasErrorAtTop={hasErrorAtTop}
      {...editing}
    >
      <ShootFields start={start} stored={editing.stored} checks={checks} />
    </MergingFormPage>
  );
}
