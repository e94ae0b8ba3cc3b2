import { Fragment, useEffect, useRef } from 'react';
import { t } from '../functions/shared/language.js';
import { Button } from './Button';
import { Card } from './Card';
import { Detail } from './Detail';
import { FormPage } from './FormPage';
import { Notice } from './Notice';
import { Text } from './Text';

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

/** What a colleague saved while this editor was open. */
function MergeCard({ labels, showField, theirs, taken, disputed, takeTheirs }) {
  const renderTheirs = (field) => (
    <Detail key={field} label={labels[field]} value={showField(theirs, field) || t('kit.merge.emptied')} />
  );
  return (
    <Card outlined title={t('kit.merge.title')}>
      {disputed.length > 0 && <Text>{t('kit.merge.disputed')}</Text>}
      {disputed.map((field) => (
        <Fragment key={field}>
          {renderTheirs(field)}
          <Button
            compact
            label={t('kit.merge.useTheirs')}
            spokenLabel={t('kit.merge.useTheirsFor', { field: labels[field] })}
            onPress={() => takeTheirs(field)}
          />
        </Fragment>
      ))}
      {taken.length > 0 && <Text>{t('kit.merge.taken')}</Text>}
      {taken.map(renderTheirs)}
      {taken.length + disputed.length === 0 && <Text>{t('kit.merge.agrees')}</Text>}
    </Card>
  );
}
