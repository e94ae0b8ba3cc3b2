import { useWatch } from 'react-hook-form';
import * as z from 'zod';
import { ConfirmPasswordField } from '../../../components/fields/ConfirmPasswordField';
import { SelectField } from '../../../components/fields/SelectField';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { newAccountSchema } from '../../../functions/shared/accounts.js';
import { ROLES, TEMPORARY_PASSWORD_HOURS } from '../../../functions/shared/member.js';
import { createAccount } from '../../../src/firebase/accounts';
import { confirmPassword } from '../../../src/firebase/auth';
import { useEditor } from '../../../src/hooks/useEditor';
import { useMailReport } from './useMailReport';

const schema = newAccountSchema
  .extend({ password: z.string() })
  .refine(({ role, password }) => role !== 'staff' || password, { path: ['password'], error: 'Enter your password.' });

export function NewAccountScreen({ navigation }) {
  const reportMail = useMailReport();
  const editor = useEditor({
    schema,
    values: { fullName: '', email: '', role: 'member', password: '' },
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
    <FormPage title="New account" editor={editor} submitLabel="Create account">
      <TextField name="fullName" label="Full name" kind="name" />
      <TextField
        name="email"
        label="Email"
        kind="email"
        hint={`A temporary password goes to this address. It works for ${TEMPORARY_PASSWORD_HOURS} hours.`}
      />
      <SelectField
        name="role"
        label="Role"
        options={ROLES}
        hint={isStaff && "Staff see and edit every member's data."}
      />
      {isStaff && <ConfirmPasswordField />}
    </FormPage>
  );
}
