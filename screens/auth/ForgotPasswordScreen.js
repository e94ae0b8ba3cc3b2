import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { emailSchema } from '../../functions/shared/accounts.js';
import { sendResetLink } from '../../src/firebase/auth';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

const TITLE = 'Forgot password';

export function ForgotPasswordScreen({ navigation, route }) {
  const [isSent, setIsSent] = useState(false);
  const editor = useSchemaForm({
    schema: emailSchema,
    values: { email: route.params?.email ?? '' },
    save: ({ parsed }) => sendResetLink(parsed.email),
    onDone: () => setIsSent(true),
  });

  if (isSent) {
    return (
      <Page title={TITLE}>
        <EmptyState
          icon="mail-outline"
          title="Check your email"
          message="If that address has an account, a link to choose a new password is on its way."
          action={{ label: 'Back to sign in', onPress: navigation.goBack }}
        />
      </Page>
    );
  }
  return (
    <FormPage title={TITLE} editor={editor} submitLabel="Send reset link">
      <Text>Enter the address you sign in with, and we will send you a link to choose a new password.</Text>
      <TextField name="email" label="Email" kind="email" autoComplete="username" onSubmitEditing={editor.submit} />
    </FormPage>
  );
}
