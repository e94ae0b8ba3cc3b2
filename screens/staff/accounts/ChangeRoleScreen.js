import * as z from 'zod';
import { ConfirmPasswordField } from '../../../components/fields/ConfirmPasswordField';
import { SelectField } from '../../../components/fields/SelectField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Text } from '../../../components/Text';
import { enteredPassword, newAccountSchema } from '../../../functions/shared/accounts.js';
import { ROLES } from '../../../functions/shared/member.js';
import { changeRole } from '../../../src/firebase/accounts';
import { confirmPassword } from '../../../src/firebase/auth';
import { useEditor } from '../../../src/hooks/useEditor';
import { useProfile } from '../../../src/hooks/useProfile';

const schema = z.object({ role: newAccountSchema.shape.role, password: enteredPassword });

export function ChangeRoleScreen({ route }) {
  return (
    <LoadedPage title="Role" live={useProfile(route.params.memberId)}>
      {(member) => <RoleForm member={member} />}
    </LoadedPage>
  );
}

function RoleForm({ member }) {
  const editor = useEditor({
    schema,
    values: { role: member.role, password: '' },
    save: ({ typed }) => confirmPassword(typed.password).then(() => changeRole(member.id, typed.role)),
  });
  return (
    <FormPage title="Role" editor={editor}>
      <Text>{member.fullName} will be signed out, and will have the new role at the next sign-in.</Text>
      <SelectField name="role" label="Role" options={ROLES} hint="Staff see and edit every member's data." />
      <ConfirmPasswordField />
    </FormPage>
  );
}
