import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { ConfirmPasswordField } from '../../../components/fields/ConfirmPasswordField';
import { SelectField } from '../../../components/fields/Select';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { nameLanguages } from '../../../components/LanguageSwitch';
import { newAccountSchema } from '../../../functions/shared/accounts.js';
import { AGENCY_LANGUAGE, saying, t } from '../../../functions/shared/language.js';
import { ROLES, TEMPORARY_PASSWORD_HOURS } from '../../../functions/shared/member.js';
import { createAccount } from '../../../src/firebase/accounts';
import { confirmPassword } from '../../../src/firebase/auth';
import { useEditor } from '../../../src/hooks/useEditor';
import { useMailReport } from './inviting';

const schema = newAccountSchema
  .extend({ password: z.string() })
  .refine(({ role, password }) => role !== 'staff' || password, {
    path: ['password'],
    error: saying('accounts.password.needed'),
  });

export function NewAccountScreen({ navigation }) {
  const reportMail = useMailReport();
  const editor = useEditor({
    schema,
    values: { fullName: '', email: '', role: 'member', language: AGENCY_LANGUAGE, password: '' },
    async save({ typed: { password, ...account }, requestId }) {
      if (account.role === 'staff') await confirmPassword(password);
      const created = await createAccount({ ...account, requestId });
      reportMail(created);
      return created;
    },
    success: null,
    leave: ({ memberId, mailed }) =>
      mailed ? navigation.replace('MemberFile', { id: memberId }) : navigation.replace('Account', { memberId }),
  });
  const isStaff = useWatch({ control: editor.form.control, name: 'role' }) === 'staff';

  return (
    <FormPage title={t('accounts.create.title')} editor={editor} submitLabel={t('accounts.create.submit')}>
      <TextField name="fullName" label={t('accounts.create.fullName')} kind="name" />
      <TextField
        name="email"
        label={t('accounts.address.label')}
        kind="email"
        hint={t('accounts.create.emailHint', { hours: TEMPORARY_PASSWORD_HOURS })}
      />
      <SelectField name="language" label={t('accounts.create.language')} options={nameLanguages()} />
      <SelectField
        name="role"
        label={t('accounts.role.title')}
        options={ROLES}
        hint={isStaff && t('accounts.role.staffHint')}
      />
      {isStaff && <ConfirmPasswordField />}
    </FormPage>
  );
}
