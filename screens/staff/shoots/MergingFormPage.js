import { useEffect, useRef, useState } from 'react';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { useLive } from '../../../src/hooks/useLive';
import { MergeCard } from './MergeCard';

/** Calls `children(record)` with the record as first read, so that nothing which happens to it takes the typing away. */
export function FirstRead({ title, source, children }) {
  const [record, setRecord] = useState(null);
  const live = useLive(!record && source);
  if (live.data && !record) setRecord(live.data);
  return (
    <LoadedPage title={title} live={record ? { data: record } : live}>
      {children}
    </LoadedPage>
  );
}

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
