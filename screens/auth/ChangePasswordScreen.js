import { useEffect, useState } from 'react';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { Text } from '../../components/Text';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { MIN_PASSWORD_LENGTH, passwordChangeSchema } from '../../functions/shared/accounts.js';
import { t } from '../../functions/shared/language.js';
import { finishPasswordChange, preparePasswordChange } from '../../src/firebase/auth';
import { useEditor } from '../../src/hooks/useEditor';

export function ChangePasswordScreen({ navigation }) {
  const { member, temporaryPassword, signOut } = useSession();
  const isOffline = useIsOffline();
  const isForced = member.mustChangePassword;
  const [asksCurrent, setAsksCurrent] = useState(!temporaryPassword);
  const [changePassword] = useState(preparePasswordChange);

  // A change that was cut off at its last step needs only that step. For anyone else the server says no.
  useEffect(() => {
    if (isForced && !isOffline) finishPasswordChange().catch(() => {});
  }, [isForced, isOffline]);

  const editor = useEditor({
    schema: passwordChangeSchema,
    values: { current: temporaryPassword ?? '', password: '', repeated: '' },
    save: ({ parsed }) => changePassword(parsed, { isForced }),
    success: t('accounts.change.done'),
    leave: () => !isForced && navigation.goBack(),
    onFailure(error) {
      if (error.field === 'current') setAsksCurrent(true);
    },
  });

  return (
    <FormPage title={t('accounts.change.title')} editor={editor} submitLabel={t('accounts.change.submit')}>
      {isForced && <Text>{t('accounts.change.welcome')}</Text>}
      {asksCurrent && (
        <TextField
          name="current"
          label={t('accounts.change.current')}
          kind="password"
          autoComplete="current-password"
        />
      )}
      <TextField
        name="password"
        label={t('accounts.change.next')}
        kind="password"
        autoComplete="new-password"
        hint={t('accounts.change.hint', { min: MIN_PASSWORD_LENGTH })}
      />
      <TextField
        name="repeated"
        label={t('accounts.change.repeated')}
        kind="password"
        autoComplete="new-password"
        onSubmitEditing={editor.submit}
      />
      {isForced && <Button variant="link" label={t('accounts.signOut')} onPress={signOut} />}
    </FormPage>
  );
}
