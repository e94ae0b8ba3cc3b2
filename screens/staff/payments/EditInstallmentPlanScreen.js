import { useWatch } from 'react-hook-form';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { AmountField } from '../../../components/fields/AmountField';
import { DayField } from '../../../components/fields/DayField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Notice } from '../../../components/Notice';
import { Spread } from '../../../components/Spread';
import { Text } from '../../../components/Text';
import { WhoseRecord } from '../../../components/WhoseRecord';
import { showAmount, showLira, typeAmount } from '../../../functions/shared/amount.js';
import { splitInstallments } from '../../../functions/shared/dues.js';
import { installmentPlanSchema } from '../../../functions/shared/payments.js';
import { endInstallmentPlan, setInstallmentPlan } from '../../../src/firebase/balances';
import { useEditor } from '../../../src/hooks/useEditor';
import { useSubmit } from '../../../src/hooks/useSubmit';
import { showDay } from '../../../utils/dates';
import { useDues } from '../../payments/useDues';

const TITLE = 'Installment plan';

export function EditInstallmentPlanScreen({ navigation, route }) {
  const { memberId } = route.params;
  return (
    <LoadedPage title={TITLE} live={useDues(memberId)}>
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
      title: 'End the current plan?',
      message: 'The balance stays the same, with no due dates.',
      confirmLabel: 'End plan',
      isDestructive: true,
    },
    success: 'Plan ended',
    onDone: () => navigation.isFocused() && navigation.goBack(),
  });

  return (
    <FormPage title={TITLE} editor={editor} submitLabel={hasPlan ? 'Replace plan' : 'Start plan'}>
      <WhoseRecord memberId={memberId} />
      {hasPlan && (
        <Notice message="This replaces the current plan. Earlier payments do not count toward the new one." />
      )}
      <AmountField name="total" label="Total" hint={`The balance is ${showAmount(owed)}.`} />
      <TextField name="count" label="Monthly installments" inputMode="numeric" />
      <DayField name="firstDueDate" label="First due date" />
      <PlanPreview schema={schema} />
      {hasPlan && <Button variant="danger" label="End current plan" onPress={end.submit} isBusy={end.isBusy} />}
    </FormPage>
  );
}

function PlanPreview({ schema }) {
  const { data: plan } = schema.safeParse(useWatch());
  if (!plan) return null;
  return (
    <Card title="Schedule">
      {splitInstallments(plan).map(({ no, dueDate, amount }) => (
        <Spread key={no}>
          <Text>{showDay(dueDate, { year: true })}</Text>
          <Text variant="strong">{showLira(amount)}</Text>
        </Spread>
      ))}
    </Card>
  );
}
