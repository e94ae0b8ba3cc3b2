import { useEffect, useRef } from 'react';
import { FormPage } from '../../../components/FormPage';
import { Notice } from '../../../components/Notice';
import { MergeCard } from './MergeCard';

/** The page for what `useMergingEditor` gives. `noun` names the record, and `labels` its fields. */
export function MergingFormPage({ title, noun, labels, editor, stored, merge, hasErrorAtTop, children }) {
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
      {merge && <MergeCard noun={noun} labels={labels} {...merge} />}
      {children}
    </FormPage>
  );
}
