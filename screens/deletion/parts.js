import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { Text } from '../../components/Text';
import { deletionDueAt } from '../../functions/shared/deletion.js';
import { labelOf, labelsOf, t } from '../../functions/shared/language.js';
import { localDay, showDay } from '../../utils/dates';

const ENDINGS = labelsOf('deletion.ending', ['pending', 'done', 'rejected']);

export function RequestDates({ request: { status, requestedAt, closedAt } }) {
  return (
    <>
      <Detail label={t('deletion.requestedOn')} value={showDay(localDay(requestedAt))} />
      <Detail label={labelOf(ENDINGS, status)} value={showDay(localDay(closedAt ?? deletionDueAt(requestedAt)))} />
    </>
  );
}

export function WhatIsErased() {
  return (
    <Card title={t('deletion.erased.title')}>
      <Text>{t('deletion.erased.list')}</Text>
      <Text variant="strong">{t('deletion.erased.final')}</Text>
    </Card>
  );
}
