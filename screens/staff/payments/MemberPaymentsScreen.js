import { Button, ButtonRow } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { Statement } from '../../payments/Statement';

export function MemberPaymentsScreen({ navigation, route }) {
  const { memberId } = route.params;
  const open = (name, params) => () => navigation.navigate(name, { memberId, ...params });

  const renderActions = ({ owed, installments, pendingPaymentId }) => (
    <>
      {Boolean(pendingPaymentId) && (
        <Notice message="A card payment is pending. The balance does not include it yet." />
      )}
      <ButtonRow minWidth={130}>
        <Button compact variant="primary" label="Add charge" onPress={open('RecordEntry', { type: 'charge' })} />
        <Button compact label="Record payment" onPress={open('RecordEntry', { type: 'payment' })} />
        <Button compact label="Add adjustment" onPress={open('RecordEntry', { type: 'adjustment' })} />
        <Button
          compact
          label="Installment plan"
          disabled={owed <= 0 && installments.length === 0}
          onPress={open('EditInstallmentPlan')}
        />
      </ButtonRow>
    </>
  );

  const openerOf = ({ id, status }) => (status === 'succeeded' ? open('ReverseEntry', { id }) : undefined);

  return (
    <Page title="Payments" scrolls={false}>
      <WhoseRecord memberId={memberId} />
      <Statement
        memberId={memberId}
        renderActions={renderActions}
        openerOf={openerOf}
        emptyMessage="Add a charge to start this member's balance."
      />
    </Page>
  );
}
