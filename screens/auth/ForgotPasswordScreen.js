import { useState } from 'react';
import { EmptyState } from '../../components/EmptyState';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { emailSchema } from '../../functions/shared/accounts.js';
import { t } from '../../functions/shared/language.js';
import { sendResetLink } from '../../src/firebase/auth';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';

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
      <Page title={t('accounts.forgot.title')}>
        <EmptyState
          icon="mail-outline"
          title={t('accounts.forgot.sentTitle')}
          message={t('accounts.forgot.sentMessage')}
          action={{ label: t('accounts.forgot.back'), onPress: navigation.goBack }}
        />
      </Page>
    );
  }
  return (
    <FormPage title={t('accounts.forgot.title')} editor={editor} submitLabel={t('accounts.forgot.submit')}>
      <Text>{t('accounts.forgot.intro')}</Text>
      <TextField
        name="email"
        label={t('accounts.address.label')}
        kind="email"
        autoComplete="username"
        onSubmitEditing={editor.submit}
      />
    </FormPage>
  );
}
