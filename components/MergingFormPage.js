import { useEffect, useRef } from 'react';
import { t } from '../functions/shared/language.js';
import { FormPage } from './FormPage';
import { MergeCard } from './MergeCard';
import { Notice } from './Notice';

/**
 * The page for what `useMergingEditor` gives. `labels` names the fields, and
 * `showField(record, field)` words a value.
 */
export function MergingFormPage({ labels, showField, editor, stored, merge, hasErrorAtTop, children, ...page }) {
  const scrollRef = useRef(null);
  const { submitCount } = editor.form.formState;
  const isDeleted = stored === null;
  const hasNewsAtTop = Boolean(merge || isDeleted || hasErrorAtTop);
  useEffect(() => {
    if (hasNewsAtTop) scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [hasNewsAtTop, submitCount]);

  return (
    <FormPage editor={editor} scrollRef={scrollRef} {...page}>
      {isDeleted && <Notice message={t('kit.merge.deleted')} />}
      {merge && <MergeCard labels={labels} showField={showField} {...merge} />}
      {children}
    </FormPage>
  );
}
