import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '../../functions/shared/accounts.js';
import { changePassword, finishPasswordChange } from '../../src/firebase/auth';
import { useEditor } from '../../src/hooks/useEditor';

export function ChangePasswordScreen({ navigation }) {
  const { member, temporaryPassword, signOut } = useSession();
  const isOffline = useIsOffline();
  const isForced = member.mustChangePassword;
  const [asksCurrent, setAsksCurrent] = useState(!temporaryPassword);

  // Someone who came through "Forgot password" already has their own. For anyone else the server says no.
  useEffect(() => {
    if (isForced && !isOffline) finishPasswordChange().catch(() => {});
  }, [isForced, isOffline]);

  const editor = useEditor({
    schema: passwordChangeSchema,
    values: { current: temporaryPassword ?? '', password: '', repeated: '' },
    save: ({ parsed }) => changePassword(parsed),
    success: 'Password changed',
    leave: () => !isForced && navigation.goBack(),
    onFailure(error) {
      if (error.field === 'current') setAsksCurrent(true);
    },
  });

  return (
    <FormPage title="Change password" editor={editor} submitLabel="Save password">
      {isForced && <Text>Welcome. Replace the temporary password with one that only you know.</Text>}
      {asksCurrent && (
        <TextField name="current" label="Current password" kind="password" autoComplete="current-password" />
      )}
      <TextField
        name="password"
        label="New password"
        kind="password"
        autoComplete="new-password"
        hint={`At least ${MIN_PASSWORD_LENGTH} characters.`}
      />
      <TextField
        name="repeated"
        label="Repeat new password"
        kind="password"
        autoComplete="new-password"
        onSubmitEditing={editor.submit}
      />
      {isForced && <Button variant="link" label="Sign out" onPress={signOut} />}
    </FormPage>
  );
}
