import { useEffect, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { Button, ButtonRow } from '../../components/Button';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { AmountField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { LoadedPage } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { useSession } from '../../contexts/SessionContext';
import { echoAmount, showAmount, toKurus, typeAmount } from '../../functions/shared/amount.js';
import { t } from '../../functions/shared/language.js';
import { cardPaymentSchema } from '../../functions/shared/payments.js';
import { offersCardPayment, startCardPayment } from '../../src/firebase/payments';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { findCardObstacle } from './cardObstacle';
import { DueLines, isInstallment, useDues } from './dues';
import { BANK_PATIENCE_MS, useBankPage } from './useBankPage';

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
    <LoadedPage title={t('payments.pay.title')} live={useDues(useSession().member.id)}>
      {(dues) => <AmountForm dues={dues} navigation={navigation} />}
    </LoadedPage>
  );
}

function AmountForm({ dues, navigation }) {
  const { member } = useSession();
  const offersCards = useOffersCards();
  const goToBank = useBankPage();
  // A payment covers installments first, whatever else falls due sooner.
  const next = dues.installments.find(({ paid }) => !paid) ?? dues.next;
  const nextAmount = next && toKurus(next.remainder);
  const editor = useSchemaForm({
    schema: cardPaymentSchema(dues.owed),
    values: { amount: typeAmount(nextAmount ?? dues.owed) },
    save: ({ typed, requestId }) => goToBank(startCardPayment({ ...typed, requestId })),
    onDone: ({ id }) => navigation.isFocused() && navigation.replace('CardPayment', { id }),
    patienceMs: BANK_PATIENCE_MS,
  });
  const shown = echoAmount(useWatch({ control: editor.form.control, name: 'amount' }));
  const choose = (kurus) => () =>
    editor.form.setValue('amount', typeAmount(kurus), { shouldDirty: true, shouldValidate: true });

  const obstacle = offersCards
    ? findCardObstacle(member, dues, navigation)
    : {
        message: t('payments.obstacle.noGateway'),
        action: { label: t('payments.method.transfer'), onPress: () => navigation.replace('BankTransfer') },
      };
  // While busy, the payment that is pending is this one.
  if (obstacle && !editor.isBusy) {
    return (
      <Page title={t('payments.pay.title')}>
        <EmptyState icon="card-outline" {...obstacle} />
      </Page>
    );
  }

  return (
    <FormPage
      title={t('payments.pay.title')}
      editor={editor}
      submitLabel={shown ? t('payments.pay.submitAmount', { amount: shown }) : t('payments.pay.submit')}
    >
      <Card title={t('payments.balance.owed', { amount: showAmount(dues.owed) })}>
        <DueLines dues={dues} />
      </Card>
      <AmountField name="amount" label={t('payments.amount')} />
      {nextAmount < dues.owed && (
        <ButtonRow minWidth={130}>
          <Button
            compact
            label={isInstallment(next) ? t('payments.pay.installment') : t('payments.pay.charge')}
            onPress={choose(nextAmount)}
          />
          <Button compact label={t('payments.pay.whole')} onPress={choose(dues.owed)} />
        </ButtonRow>
      )}
      {dues.charges.length > 0 && isInstallment(next) && (
        <Text variant="hint">{t('payments.pay.installmentsFirst')}</Text>
      )}
      <Text variant="hint">{t('payments.pay.secure')}</Text>
    </FormPage>
  );
}
