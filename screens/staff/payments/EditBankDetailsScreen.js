import { ConfirmPasswordField } from '../../../components/fields/ConfirmPasswordField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Text } from '../../../components/Text';
import { enteredPassword } from '../../../functions/shared/accounts.js';
import { showIban } from '../../../functions/shared/iban.js';
import { bankDetailsSchema } from '../../../functions/shared/payments.js';
import { confirmPassword } from '../../../src/firebase/auth';
import { bankDetailsSource, saveBankDetails } from '../../../src/firebase/bankInfo';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';

const TITLE = 'Bank details';
const BLANK = { bankName: '', holder: '', iban: '' };
const schema = bankDetailsSchema.extend({ password: enteredPassword });

export function EditBankDetailsScreen() {
  const live = useLive(bankDetailsSource());
  return (
    <LoadedPage title={TITLE} live={live.data === null ? { data: BLANK } : live}>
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
    <FormPage title={TITLE} editor={editor}>
      <Text>Every member sees these, and sends their transfers here.</Text>
      <TextField name="bankName" label="Bank name" kind="name" />
      <TextField name="holder" label="Account holder" kind="name" />
      <TextField name="iban" label="IBAN" kind="code" />
      <ConfirmPasswordField />
    </FormPage>
  );
}
