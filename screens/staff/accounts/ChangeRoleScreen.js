import * as z from 'zod';
import { ConfirmPasswordField } from '../../../components/fields/ConfirmPasswordField';
import { SelectField } from '../../../components/fields/Select';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Text } from '../../../components/Text';
import { enteredPassword, newAccountSchema } from '../../../functions/shared/accounts.js';
import { t } from '../../../functions/shared/language.js';
import { ROLES } from '../../../functions/shared/member.js';
import { changeRole } from '../../../src/firebase/accounts';
import { confirmPassword } from '../../../src/firebase/auth';
import { useEditor } from '../../../src/hooks/useEditor';
import { useProfile } from '../../../src/hooks/useProfile';

const schema = z.object({ role: newAccountSchema.shape.role, password: enteredPassword });

export function ChangeRoleScreen({ route }) {
  return (
    <LoadedPage title={t('accounts.role.title')} live={useProfile(route.params.memberId)}>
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
    <FormPage title={t('accounts.role.title')} editor={editor}>
      <Text>{t('accounts.role.effect', { name: member.fullName })}</Text>
      <SelectField name="role" label={t('accounts.role.title')} options={ROLES} hint={t('accounts.role.staffHint')} />
      <ConfirmPasswordField />
    </FormPage>
  );
}
