import { useEffect, useEffectEvent, useState } from 'react';
import { mergeDrafts } from '../../functions/shared/mergeDrafts.js';
import { useEditor } from './useEditor';
import { useLive } from './useLive';

/**
 * `useEditor` for a record with a `revision`, from `start`: `{ draft, id?, revision? }`. When the server says that someone else
 * saved first, their changes are joined with the typing and described in `merge`; the next save builds on theirs.
 * `stored` is the record as it stands, and null once it is deleted: saving then makes it anew.
 * `save(record, unlessDiscarded)` resolves to `{ id, revision }`.
 */
export function useMergingEditor(start, { sourceOf, draftOf, rowSubjects, save, ...options }) {
  const [values] = useState(start.draft);
  const [base, setBase] = useState(start);
  const [isBehind, setIsBehind] = useState(false);
  const [merge, setMerge] = useState(null);
  const { data: stored } = useLive(base.id && sourceOf(base.id));

  const editor = useEditor({
    ...options,
    values,
    async save({ typed, requestId, unlessDiscarded }) {
      const draft = JSON.parse(JSON.stringify(typed));
      // An earlier attempt whose answer never came may have been saved. The corrections then go on top of it.
      const saveOnto = ({ id, revision }) =>
        save({ ...draft, id, revision, requestId: `${requestId}-${revision ?? 'new'}` }, unlessDiscarded).catch(
          (error) => {
            if (error.result?.revision === undefined || error.result.revision === revision) throw error;
            setBase({ ...error.result, draft: base.draft });
            return saveOnto(error.result);
          },
        );
      const saved = await saveOnto({ ...base, id: stored === null ? null : base.id });
      // The editor stays open if more was typed meanwhile, and must then build on this save.
      setBase({ ...saved, draft });
      setMerge(null);
      return saved;
    },
    onFailure: ({ reason }) => setIsBehind(reason === 'stale'),
  });
  const fill = (field, value) => editor.form.setValue(field, value, { shouldDirty: true });

  const catchUp = useEffectEvent((record) => {
    if (!record || record.revision <= base.revision) return;
    const theirs = draftOf(record);
    const { draft, taken, disputed } = mergeDrafts(base.draft, editor.form.getValues(), theirs, rowSubjects);
    taken.forEach((field) => fill(field, draft[field]));
    setBase({ id: record.id, revision: record.revision, draft: theirs });
    setMerge({ theirs: { ...record, ...theirs }, taken, disputed });
    setIsBehind(false);
  });
  // The refusal may reach this phone before the other's save does.
  useEffect(() => {
    if (isBehind)
      return sourceOf(base.id).listen(
        (record) => catchUp(record),
        () => setIsBehind(false),
      );
  }, [isBehind, sourceOf, base.id]);

  function takeTheirs(field) {
    fill(field, base.draft[field]);
    setMerge({ ...merge, taken: [...merge.taken, field], disputed: merge.disputed.filter((other) => other !== field) });
  }

  return { editor, stored, merge: merge && { ...merge, takeTheirs } };
}
