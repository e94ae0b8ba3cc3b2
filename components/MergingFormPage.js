import { useEffect, useRef } from 'react';
import { FormPage } from './FormPage';
import { MergeCard } from './MergeCard';
import { Notice } from './Notice';

/**
 * The page for what `useMergingEditor` gives. `noun` is 'shoot', 'project' or 'event', `labels` names the fields, and
 * `showField(record, field)` words a value.
 */
export function MergingFormPage({ title, noun, labels, showField, editor, stored, merge, hasErrorAtTop, children }) {
  const scrollRef = useRef(null);
  const { submitCount } = editor.form.formState;
  const isDeleted = stored === null;
  const hasNewsAtTop = Boolean(merge || isDeleted || hasErrorAtTop);
  useEffect(() => {
    if (hasNewsAtTop) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [hasNewsAtTop, submitCount]);

  return (
    <FormPage title={title} editor={editor} scrollRef={scrollRef}>
      {isDeleted && <Notice message={`Someone else has deleted this ${noun}. Saving adds it again as a new one.`} />}
      {merge && <MergeCard noun={noun} labels={labels} showField={showField} {...merge} />}
      {children}
    </FormPage>
  );
}
