import { Button, ButtonRow } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { Page } from '../../../components/Page';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { t } from '../../../functions/shared/language.js';
import { LEDGER_TYPES } from '../../../functions/shared/payments.js';
import { Statement } from '../../payments/Statement';

export function MemberPaymentsScreen({ navigation, route }) {
  const { memberId } = route.params;
  const open = (name, params) => () => navigation.navigate(name, { memberId, ...params });

  const renderActions = ({ owed, installments, pendingPaymentId }) => (
    <>
      {Boolean(pendingPaymentId) && <Notice message={t('payments.staff.cardPending')} />}
      <ButtonRow minWidth={130}>
        <Button
          compact
          variant="primary"
          label={t('payments.record.charge.open')}
          onPress={open('RecordEntry', { type: 'charge' })}
        />
        <Button compact label={t('payments.record.payment.open')} onPress={open('RecordEntry', { type: 'payment' })} />
        <Button
          compact
          label={t('payments.record.adjustment.open')}
          onPress={open('RecordEntry', { type: 'adjustment' })}
        />
        <Button
          compact
          label={t('payments.plan.title')}
          disabled={owed <= 0 && installments.length === 0}
          onPress={open('EditInstallmentPlan')}
        />
      </ButtonRow>
    </>
  );

  const openerOf = ({ id, type, status }) =>
    status === 'succeeded' && type in LEDGER_TYPES ? open('ReverseEntry', { id }) : undefined;

  return (
    <Page title={t('payments.title')} scrolls={false}>
      <WhoseRecord memberId={memberId} />
      <Statement
        memberId={memberId}
        renderActions={renderActions}
        openerOf={openerOf}
        emptyMessage={t('payments.history.emptyForStaff')}
      />
    </Page>
  );
}
