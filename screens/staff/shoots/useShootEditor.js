import { useNavigation } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { draftOfShoot, mergeShootDrafts } from '../../../functions/shared/shoots/draft.js';
import { shootSchema } from '../../../functions/shared/shoots/schemas.js';
import { saveShoot, shootSource } from '../../../src/firebase/shoots';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';
import { useDoubleBookings } from './useDoubleBookings';

/**
 * The editor of a shoot that starts from `{ draft, id?, revision? }`. When the server says that someone else saved
 * first, their changes are joined with the typing and described in `merge`; the next save builds on theirs.
 */
export function useShootEditor(start) {
  const navigation = useNavigation();
  const [opening] = useState(start);
  const [base, setBase] = useState(start);
  const [merge, setMerge] = useState(null);

  const { data: stored } = useLive(base.id && shootSource(base.id));
  // The other save may land while ours is under way.
  const latest = useRef(stored);
  useEffect(() => {
    latest.current = stored;
  });
  const isDeleted = stored === null;

  const fill = (field, value) => editor.form.setValue(field, value, { shouldDirty: true });

  function catchUp(shoot) {
    const theirs = draftOfShoot(shoot);
    const { draft, taken, disputed } = mergeShootDrafts(base.draft, editor.form.getValues(), theirs);
    taken.forEach((field) => fill(field, draft[field]));
    setBase({ id: shoot.id, revision: shoot.revision, draft: theirs });
    setMerge({ shoot, taken, disputed });
  }

  function takeTheirs(field) {
    fill(field, base.draft[field]);
    setMerge({ ...merge, taken: [...merge.taken, field], disputed: merge.disputed.filter((other) => other !== field) });
  }

  const editor = useEditor({
    schema: shootSchema,
    values: opening.draft,
    confirm: () => isNew && { title: 'Book them twice?', message: warning, confirmLabel: 'Book anyway' },
    async save({ typed, requestId }) {
      const draft = JSON.parse(JSON.stringify(typed));
      const saved = await saveShoot({ ...draft, id: isDeleted ? null : base.id, revision: base.revision, requestId });
      // The editor stays open if more was typed meanwhile, and must then build on this save.
      setBase({ ...saved, draft });
      setMerge(null);
      return saved;
    },
    onFailure({ reason }) {
      if (reason === 'stale' && latest.current?.revision > base.revision) catchUp(latest.current);
    },
    leave: ({ id }) => (id === opening.id ? navigation.goBack() : navigation.replace('Shoot', { id })),
  });
  const { warning, isNew } = useDoubleBookings(editor.form.control, stored);

  return { editor, merge, takeTheirs, doubleBookings: warning, isDeleted };
}
