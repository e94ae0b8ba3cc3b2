import { useEffect } from 'react';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Detail } from '../../components/Detail';
import { EmptyState } from '../../components/EmptyState';
import { LoadedPage } from '../../components/Loaded';
import { Page } from '../../components/Page';
import { useToast } from '../../contexts/ToastContext';
import { showLira } from '../../functions/shared/amount.js';
import { cancelCardPayment, continueCardPayment, ledgerEntrySource } from '../../src/firebase/ledger';
import { useLive } from '../../src/hooks/useLive';
import { useSubmit } from '../../src/hooks/useSubmit';
import { showMoment } from '../../utils/dates';
import { BANK_PATIENCE_MS, BANK_SILENT, recheckQuietly, useBankPage } from './useBankPage';

const TITLE = 'Card payment';
const UNCHARGED = {
  icon: 'close-circle-outline',
  message: 'Your card was not charged, and your balance is unchanged.',
};
const IN_DOUBT = {
  icon: 'alert-circle-outline',
  message: 'The agency has been told, and will record whatever your card was charged. Ask them before you pay again.',
};

/** By an entry's cause of failure, or else its status. */
const OUTCOMES = {
  pending: {
    icon: 'hourglass-outline',
    title: 'Waiting for your bank',
    message: "Finish on the bank's 3D Secure page. The result will show here.",
  },
  succeeded: { icon: 'checkmark-circle-outline', title: 'Payment received', message: 'Thank you.' },
  declined: { ...UNCHARGED, title: 'Payment declined' },
  cancelled: { ...UNCHARGED, title: 'Payment cancelled' },
  expired: { ...UNCHARGED, title: 'Payment not completed in time' },
  mismatch: { ...IN_DOUBT, title: 'The bank reported a different amount' },
  unconfirmed: { ...IN_DOUBT, title: 'The bank never confirmed this payment' },
};

export function CardPaymentScreen({ navigation, route }) {
  const done = (
    <Button variant="primary" label="Done" onPress={() => navigation.popTo('Tabs', { screen: 'Payments' })} />
  );
  return (
    <LoadedPage title={TITLE} live={useLive(ledgerEntrySource(route.params.id))}>
      {({ id, status, failure, amount, providerRef, createdAt }) => (
        <Page title={TITLE} footer={status === 'pending' ? <PendingButtons id={id} /> : done}>
          <EmptyState {...OUTCOMES[failure ?? status]} />
          <Card>
            <Detail label="Amount" value={showLira(amount)} />
            <Detail label="Started" value={showMoment(createdAt)} />
            <Detail label="Bank reference" value={providerRef} />
          </Card>
        </Page>
      )}
    </LoadedPage>
  );
}

function PendingButtons({ id }) {
  const showToast = useToast();
  const goToBank = useBankPage();
  const resume = useSubmit(() => goToBank(continueCardPayment(id)), { patienceMs: BANK_PATIENCE_MS });
  const cancel = useSubmit(() => cancelCardPayment(id), {
    onDone: ({ isAnswered }) => isAnswered || showToast(BANK_SILENT, { tone: 'danger' }),
    patienceMs: BANK_PATIENCE_MS,
  });

  // It may have ended while the app was closed.
  useEffect(() => {
    recheckQuietly(id);
  }, [id]);

  return (
    <>
      <Button variant="primary" label="Continue" onPress={resume.submit} isBusy={resume.isBusy} />
      <Button label="Cancel payment" onPress={cancel.submit} isBusy={cancel.isBusy} />
    </>
  );
}
