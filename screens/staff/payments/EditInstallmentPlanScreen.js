import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { DayField } from '../../../components/fields/DayField';
import { AmountField, TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Spread } from '../../../components/Spread';
import { Text } from '../../../components/Text';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { showAmount, showLira, typeAmount } from '../../../functions/shared/amount.js';
import { splitInstallments } from '../../../functions/shared/dues.js';
import { t } from '../../../functions/shared/language.js';
import { installmentPlanSchema } from '../../../functions/shared/payments.js';
import { endInstallmentPlan, setInstallmentPlan } from '../../../src/firebase/payments';
import { useEditor } from '../../../src/hooks/useEditor';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showDay } from '../../../utils/dates';
import { useDues } from '../../payments/dues';

export function EditInstallmentPlanScreen({ navigation, route }) {
  const { memberId } = route.params;
  return (
    <LoadedPage title={t('payments.plan.title')} live={useDues(memberId)}>
      {(dues) => <PlanForm memberId={memberId} dues={dues} navigation={navigation} />}
    </LoadedPage>
  );
}

function PlanForm({ memberId, dues: { owed, installments }, navigation }) {
  const hasPlan = installments.length > 0;
  const schema = installmentPlanSchema(owed);
  const editor = useEditor({
    schema,
    values: { total: owed > 0 ? typeAmount(owed) : '', count: '', firstDueDate: '' },
    save: ({ typed, requestId }) => setInstallmentPlan({ ...typed, memberId, requestId }),
  });
  const end = useSubmit(() => endInstallmentPlan(memberId), {
    confirm: {
      title: t('payments.plan.endQuestion'),
      message: t('payments.plan.endConsequence'),
      confirmLabel: t('payments.plan.endConfirm'),
      isDestructive: true,
    },
    success: t('payments.plan.ended'),
    onDone: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <FormPage
      title={t('payments.plan.title')}
      editor={editor}
      submitLabel={hasPlan ? t('payments.plan.replace') : t('payments.plan.start')}
    >
      <WhoseRecord memberId={memberId} />
      {hasPlan && <Notice message={t('payments.plan.replaces')} />}
      <AmountField
        name="total"
        label={t('payments.plan.total')}
        hint={t('payments.plan.balanceIs', { amount: showAmount(owed) })}
      />
      <TextField name="count" label={t('payments.plan.count')} kind="number" inputMode="numeric" />
      <DayField name="firstDueDate" label={t('payments.plan.firstDueDate')} />
      <PlanPreview schema={schema} />
      {hasPlan && <Button variant="danger" label={t('payments.plan.end')} onPress={end.submit} isBusy={end.isBusy} />}
    </FormPage>
  );
}

function PlanPreview({ schema }) {
  const { data: plan } = schema.safeParse(useWatch());
  if (!plan) return null;
  return (
    <Card title={t('payments.plan.preview')}>
      {splitInstallments(plan).map(({ no, dueDate, amount }) => (
        <Spread key={no}>
          <Text>{showDay(dueDate, { year: true })}</Text>
          <Text variant="strong">{showLira(amount)}</Text>
        </Spread>
      ))}
    </Card>
  );
}
