import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { EmptyState } from '../../components/EmptyState';
import { LoadedPage } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useSession } from '../../contexts/SessionContext';
import { useToast } from '../../contexts/ToastContext';
import { showLira, toKurus } from '../../functions/shared/amount.js';
import { saying, t } from '../../functions/shared/language.js';
import { cancelCardPayment, continueCardPayment, ledgerEntrySource } from '../../src/firebase/payments';
import { useLive } from '../../src/hooks/useLive';
import { useSubmit } from '../../src/hooks/useSubmit';
import { showMoment } from '../../utils/dates';
import { useDues } from './dues';
import { BANK_PATIENCE_MS, recheckQuietly, useBankPage } from './useBankPage';

const UNCHARGED = { icon: 'close-circle-outline', explain: saying('payments.card.uncharged') };
const IN_DOUBT = { icon: 'alert-circle-outline', explain: saying('payments.card.inDoubt') };

const OUTCOMES = {
  pending: { icon: 'hourglass-outline', explain: saying('payments.card.pending.message') },
  overtaken: { icon: 'alert-circle-outline', explain: saying('payments.card.overtaken.message') },
  succeeded: { icon: 'checkmark-circle-outline', explain: saying('payments.card.succeeded.message') },
  reversed: { icon: 'arrow-undo-outline', explain: saying('payments.card.reversed.message') },
  declined: UNCHARGED,
  cancelled: UNCHARGED,
  expired: UNCHARGED,
  mismatch: IN_DOUBT,
  unconfirmed: IN_DOUBT,
  unknown: { icon: 'help-circle-outline' },
};

function outcomeOf({ id, status, failure, amount }, { owed, pendingPaymentId, reversedIds }) {
  if (reversedIds.includes(id)) return 'reversed';
  if (status === 'pending' && pendingPaymentId === id && toKurus(amount) > owed) return 'overtaken';
  const outcome = failure ?? status;
  return outcome in OUTCOMES ? outcome : 'unknown';
}

export function CardPaymentScreen({ navigation, route }) {
  const dues = useDues(useSession().uid);
  const entry = useLive(ledgerEntrySource(route.params.id));
  return (
    <LoadedPage title={t('payments.method.card')} live={dues.data ? entry : dues}>
      {(payment) => <Result payment={payment} outcome={outcomeOf(payment, dues.data)} navigation={navigation} />}
    </LoadedPage>
  );
}

function Result({ payment: { id, status, amount, providerRef, createdAt }, outcome, navigation }) {
  const { icon, explain } = OUTCOMES[outcome];
  const footer =
    status === 'pending' ? (
      <PendingButtons id={id} canContinue={outcome === 'pending'} />
    ) : (
      <Button
        variant="primary"
        label={t('common.done')}
        onPress={() => navigation.popTo('Tabs', { screen: 'Payments' })}
      />
    );
  return (
    <Page title={t('payments.method.card')} footer={footer}>
      <EmptyState icon={icon} title={t(`payments.card.${outcome}.title`)} message={explain?.()} />
      <Card>
        <Detail label={t('payments.amount')} value={showLira(amount)} />
        <Detail label={t('payments.card.started')} value={showMoment(createdAt)} />
        <Detail label={t('payments.card.reference')} value={providerRef} />
      </Card>
    </Page>
  );
}

function PendingButtons({ id, canContinue }) {
  const showToast = useToast();
  const goToBank = useBankPage();
  const resume = useSubmit(() => goToBank(continueCardPayment(id)), { patienceMs: BANK_PATIENCE_MS });
  const cancel = useSubmit(() => cancelCardPayment(id), {
    onDone: ({ isAnswered }) => isAnswered || showToast(t('payments.card.bankSilent'), { tone: 'danger' }),
    patienceMs: BANK_PATIENCE_MS,
  });

  // It may have ended while the app was closed.
  useEffect(() => {
    recheckQuietly(id);
  }, [id]);

  return (
    <>
      {canContinue && (
        <Button variant="primary" label={t('payments.card.resume')} onPress={resume.submit} isBusy={resume.isBusy} />
      )}
      <Button label={t('payments.card.cancel')} onPress={cancel.submit} isBusy={cancel.isBusy} />
    </>
  );
}
