import { useState } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { t } from '../../functions/shared/language.js';
import { declineSchema } from '../../functions/shared/offerSchemas.js';
import { answerOffer, offerSource } from '../../src/firebase/offers';
import { useEditor } from '../../src/hooks/useEditor';
import { useLive } from '../../src/hooks/useLive';

export function DeclineOfferScreen({ route }) {
  return (
    <LoadedPage title={t('contracts.answer.decline')} live={useLive(offerSource(route.params.id))}>
      {(offer) => <DeclineForm offer={offer} />}
    </LoadedPage>
  );
}

function DeclineForm({ offer }) {
  // The terms are not on this screen, so a change that arrives now has not been read.
  const [seen] = useState(offer);
  const editor = useEditor({
    schema: declineSchema,
    values: { declineReason: '' },
    save: ({ typed }) => answerOffer(seen, { ...typed, status: 'declined' }),
    confirm: {
      title: t(`contracts.answer.declineQuestion.${seen.kind}`),
      message: t('contracts.answer.isFinal'),
      confirmLabel: t('contracts.answer.decline'),
      isDestructive: true,
    },
    success: t('contracts.answer.declined'),
  });
  return (
    <FormPage
      title={t('contracts.answer.decline')}
      editor={editor}
      submitLabel={t('contracts.answer.declineOffer')}
      submitVariant="danger"
    >
      <Text>{t('contracts.answer.sayWhy')}</Text>
      <TextField name="declineReason" label={t('contracts.answer.reason')} kind="note" />
    </FormPage>
  );
}
