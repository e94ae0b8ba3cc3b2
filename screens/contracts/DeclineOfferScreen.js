import { useState } from 'react';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { Text } from '../../components/Text';
import { declineSchema } from '../../functions/shared/offers.js';
import { answerOffer, offerSource } from '../../src/firebase/offers';
import { useEditor } from '../../src/hooks/useEditor';
import { useLive } from '../../src/hooks/useLive';

export function DeclineOfferScreen({ route }) {
  return (
    <LoadedPage title="Decline" live={useLive(offerSource(route.params.id))}>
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
      title: `Decline this ${seen.kind}?`,
      message: 'You cannot change your answer afterwards.',
      confirmLabel: 'Decline',
      isDestructive: true,
    },
    success: 'Offer declined',
  });
  return (
    <FormPage title="Decline" editor={editor} submitLabel="Decline offer" submitVariant="danger">
      <Text>If you like, tell the agency why this {seen.kind} does not suit you.</Text>
      <TextField name="declineReason" label="Reason (optional)" kind="note" />
    </FormPage>
  );
}
