import { ConfirmPasswordField } from '../../../components/fields/ConfirmPasswordField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Text } from '../../../components/Text';
import { emailSchema, enteredPassword } from '../../../functions/shared/accounts.js';
import { t } from '../../../functions/shared/language.js';
import { changeSignInEmail } from '../../../src/firebase/accounts';
import { confirmPassword } from '../../../src/firebase/auth';
import { useEditor } from '../../../src/hooks/useEditor';
import { useProfile } from '../../../src/hooks/useProfile';
import { useMailReport } from './inviting';

const schema = emailSchema.extend({ password: enteredPassword });

export function ChangeSignInEmailScreen({ route }) {
  return (
    <LoadedPage title={t('accounts.signInEmail.title')} live={useProfile(route.params.memberId)}>
      {(member) => <EmailForm member={member} />}
    </LoadedPage>
  );
}

function EmailForm({ member }) {
  const reportMail = useMailReport();
  const editor = useEditor({
    schema,
    values: { email: member.signInEmail, password: '' },
    async save({ typed }) {
      await confirmPassword(typed.password);
      const issued = await changeSignInEmail(member.id, typed.email);
      if (issued) reportMail(issued);
      return issued;
    },
    success: (issued) => !issued && t('common.saved'),
  });
  return (
    <FormPage title={t('accounts.signInEmail.title')} editor={editor}>
      <Text>{t('accounts.signInEmail.effect', { name: member.fullName })}</Text>
      <TextField name="email" label={t('accounts.signInEmail.title')} kind="email" />
      <ConfirmPasswordField />
    </FormPage>
  );
}
