import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { FirstRead } from '../../../components/FirstRead';
import { MergingFormPage } from '../../../components/MergingFormPage';
import {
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
import { SHOOT_LABELS } from './labels';
import { ShootFields } from './ShootFields';
import { useDoubleBookings } from './useDoubleBookings';
import { useShownField } from './useShownField';

const newDraft = (fields) => ({ ...EMPTY_SHOOT_DRAFT, timeZone: settings.timeZone, ...fields });

/** The record that the route's parameters start the form from, and how. */
function findOrigin({ id, copyOf, projectId } = {}) {
  if (id) {
    return {
      source: shootSource(id),
      startOf: (shoot) => ({ id, revision: shoot.revision, draft: draftOfShoot(shoot) }),
    };
  }
  if (copyOf) return { source: shootSource(copyOf), startOf: (shoot) => ({ draft: draftOfNextDay(shoot) }) };
  if (!projectId) return null;
  return {
    source: projectSource(projectId),
    startOf: ({ listedIds }) => ({ draft: newDraft({ projectId, memberIds: listedIds }) }),
  };
}

export function EditShootScreen({ route }) {
  const title = route.params?.id ? 'Edit shoot' : 'New shoot';
  // A project made from inside the form also arrives as a parameter, and must not start it anew.
  const [origin] = useState(() => findOrigin(route.params));
  if (!origin) return <ShootForm title={title} start={{ draft: newDraft() }} />;
  return (
    <FirstRead title={title} source={origin.source}>
      {(record) => <ShootForm title={title} start={origin.startOf(record)} />}
    </FirstRead>
  );
}

function ShootForm({ title, start }) {
  const navigation = useNavigation();
  const editing = useMergingEditor(start, {
    schema: shootSchema,
    sourceOf: shootSource,
    draftOf: draftOfShoot,
    rowSubjects: ROW_SUBJECTS,
    save: saveShoot,
    confirm: () => isNew && { title: 'Book them twice?', message: warning, confirmLabel: 'Book anyway' },
    leave: ({ id }) => (id === start.id ? navigation.goBack() : navigation.replace('Shoot', { id })),
  });
  const { form, isBusy } = editing.editor;
  const { warning, isNew } = useDoubleBookings(form.control, editing.stored);
  const showField = useShownField(editing.merge);
  const { errors } = form.formState;
  // A refused text box takes the focus, and so comes into view. These choices cannot.
  const hasErrorAtTop = errors.projectId || errors.date || errors.memberIds;
  return (
    <MergingFormPage
      title={title}
      noun="shoot"
      labels={SHOOT_LABELS}
      showField={showField}
      hasErrorAtTop={hasErrorAtTop}
      {...editing}
    >
      <ShootFields doubleBookings={!isBusy && warning} />
    </MergingFormPage>
  );
}
