import { ConfirmPasswordField } from '../../../components/fields/ConfirmPasswordField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Text } from '../../../components/Text';
import { enteredPassword } from '../../../functions/shared/accounts.js';
import { showIban } from '../../../functions/shared/iban.js';
import { t } from '../../../functions/shared/language.js';
import { bankDetailsSchema } from '../../../functions/shared/payments.js';
import { confirmPassword } from '../../../src/firebase/auth';
import { bankDetailsSource, saveBankDetails } from '../../../src/firebase/payments';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';

const BLANK = { bankName: '', holder: '', iban: '' };
const schema = bankDetailsSchema.extend({ password: enteredPassword });

export function EditBankDetailsScreen() {
  const live = useLive(bankDetailsSource());
  return (
    <LoadedPage title={t('payments.bank.title')} live={live.data === null ? { data: BLANK } : live}>
      {(details) => <BankDetailsForm {...details} />}
    </LoadedPage>
  );
}

function BankDetailsForm({ bankName, holder, iban }) {
  const editor = useEditor({
    schema,
    values: { bankName, holder, iban: showIban(iban), password: '' },
    save: ({ typed: { password, ...details } }) => confirmPassword(password).then(() => saveBankDetails(details)),
  });
  return (
    <FormPage title={t('payments.bank.title')} editor={editor}>
      <Text>{t('payments.bank.seenByAll')}</Text>
      <TextField name="bankName" label={t('payments.bank.name')} kind="name" />
      <TextField name="holder" label={t('payments.bank.holder')} kind="name" />
      <TextField name="iban" label={t('payments.bank.iban')} kind="longCode" />
      <ConfirmPasswordField />
    </FormPage>
  );
}
