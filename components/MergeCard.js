import { Fragment } from 'react';
import { t } from '../functions/shared/language.js';
import { Button } from './Button';
import { Card } from './Card';
import { Detail } from './Detail';
import { Text } from './Text';

/** What a colleague saved while this editor was open. */
export function MergeCard({ labels, showField, theirs, taken, disputed, takeTheirs }) {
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
