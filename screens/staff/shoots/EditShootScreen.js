import { useEffect, useRef, useState } from 'react';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { draftOfNextDay, draftOfShoot, EMPTY_SHOOT_DRAFT } from '../../../functions/shared/shoots/draft.js';
import { projectSource } from '../../../src/firebase/projects';
import { shootSource } from '../../../src/firebase/shoots';
import { useLive } from '../../../src/hooks/useLive';
import { settings } from '../../../utils/settings';
import { MergeCard } from './MergeCard';
import { ShootFields } from './ShootFields';
import { useShootEditor } from './useShootEditor';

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
  const origin = findOrigin(route.params);
  // Fixed once known, so that nothing which happens to the record later can take the typing away.
  const [start, setStart] = useState(origin ? null : { draft: newDraft() });
  const live = useLive(!start && origin.source);
  if (start) return <ShootForm title={title} start={start} />;
  if (live.data) setStart(origin.startOf(live.data));
  return (
    <LoadedPage title={title} live={live}>
      {() => null}
    </LoadedPage>
  );
}

function ShootForm({ title, start }) {
  const { editor, merge, takeTheirs, doubleBookings, isDeleted } = useShootEditor(start);
  const scrollRef = useRef(null);
  const { errors, submitCount } = editor.form.formState;
  // A refused text box takes the focus, and so comes into view. These choices cannot.
  const hasNewsAtTop = Boolean(merge || isDeleted || errors.projectId || errors.date || errors.memberIds);
  useEffect(() => {
    if (hasNewsAtTop) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [hasNewsAtTop, submitCount]);

  return (
    <FormPage title={title} editor={editor} scrollRef={scrollRef}>
      {isDeleted && <Notice message="Someone else has deleted this shoot. Saving books it again as a new one." />}
      {merge && <MergeCard merge={merge} onTakeTheirs={takeTheirs} />}
      <ShootFields doubleBookings={!editor.isBusy && doubleBookings} />
    </FormPage>
  );
}
