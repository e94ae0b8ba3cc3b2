import { useEffect, useState } from 'react';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { AmountField } from '../../components/fields/AmountField';
import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { showAmount, toKurus, typeAmount } from '../../functions/shared/amount.js';
import { cardPaymentSchema } from '../../functions/shared/payments.js';
import { offersCardPayment, startCardPayment } from '../../src/firebase/ledger';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { findCardObstacle } from './cardObstacle';
import { DueLine } from './DueLine';
import { BANK_PATIENCE_MS, useBankPage } from './useBankPage';
import { useDues } from './useDues';
import { useShownAmount } from './useShownAmount';

const TITLE = 'Pay by card';

/** Yes until the server says no. Without an answer, paying reports what is wrong. */
function useOffersCards() {
  const [offersCards, setOffersCards] = useState(true);
  useEffect(() => {
    offersCardPayment().then(setOffersCards, () => {});
  }, []);
  return offersCards;
}

export function PayByCardScreen({ navigation }) {
  return (
    <LoadedPage title={TITLE} live={useDues(useSession().member.id)}>
      {(dues) => <AmountForm dues={dues} navigation={navigation} />}
    </LoadedPage>
  );
}

function AmountForm({ dues, navigation }) {
  const { member } = useSession();
  const offersCards = useOffersCards();
  const goToBank = useBankPage();
  const installment = dues.next && toKurus(dues.next.remainder);
  const editor = useSchemaForm({
    schema: cardPaymentSchema(dues.owed),
    values: { amount: typeAmount(installment ?? dues.owed) },
    save: ({ typed, requestId }) => goToBank(startCardPayment({ ...typed, requestId })),
    onDone: ({ id }) => navigation.isFocused() && navigation.replace('CardPayment', { id }),
    patienceMs: BANK_PATIENCE_MS,
  });
  const shown = useShownAmount(editor);
  const choose = (kurus) => () =>
    editor.form.setValue('amount', typeAmount(kurus), { shouldDirty: true, shouldValidate: true });

  const obstacle = offersCards
    ? findCardObstacle(member, dues, navigation)
    : {
        message: 'The agency has not set up card payments. You can pay by bank transfer.',
        action: { label: 'Bank transfer', onPress: () => navigation.replace('BankTransfer') },
      };
  // While busy, the payment that is pending is this one.
  if (obstacle && !editor.isBusy) {
    return (
      <Page title={TITLE}>
        <EmptyState icon="card-outline" {...obstacle} />
      </Page>
    );
  }

  return (
    <FormPage title={TITLE} editor={editor} submitLabel={shown ? `Pay ${shown}` : 'Pay'}>
      <Card title={`${showAmount(dues.owed)} outstanding`}>
        <DueLine dues={dues} />
      </Card>
      <AmountField name="amount" label="Amount" />
      {installment < dues.owed && (
        <ButtonRow minWidth={130}>
          <Button compact label="Next installment" onPress={choose(installment)} />
          <Button compact label="Whole balance" onPress={choose(dues.owed)} />
        </ButtonRow>
      )}
      <Text variant="hint">{"You enter your card on the bank's 3D Secure page. Kulis never sees its number."}</Text>
    </FormPage>
  );
}
