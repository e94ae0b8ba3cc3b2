import { FormProvider } from 'react-hook-form';
import { Image, StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { TextField } from '../../components/fields/TextField';
import { SubmitButton } from '../../components/FormPage';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useSession } from '../../contexts/SessionContext';
import { signInSchema } from '../../functions/shared/accounts.js';
import { t } from '../../functions/shared/language.js';
import { useOpenLink } from '../../src/hooks/handOver';
import { useLanguage } from '../../src/hooks/useLanguage';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { settings } from '../../utils/settings';

export function SignInScreen({ navigation }) {
  const { signIn, notice } = useSession();
  const { openWebPage } = useOpenLink();
  const editor = useSchemaForm({
    schema: signInSchema,
    values: { email: '', password: '' },
    save: ({ parsed }) => signIn(parsed),
  });
  const openReset = () => navigation.navigate('ForgotPassword', { email: editor.form.getValues('email') });

  return (
    <FormProvider {...editor.form}>
      <Page key={useLanguage()}>
        <View style={styles.brand}>
          <Image source={require('../../assets/mark.png')} aria-hidden style={styles.mark} />
          <Text variant="display" tone="accent" role="heading">
            Kulis
          </Text>
          <Text centered>{settings.agencyName}</Text>
        </View>
        <TextField
          name="email"
          label={t('accounts.address.label')}
          kind="email"
          autoComplete="username"
          enterKeyHint="next"
          submitBehavior="submit"
          onSubmitEditing={() => editor.form.setFocus('password')}
        />
        <TextField
          name="password"
          label={t('accounts.password.label')}
          kind="password"
          autoComplete="current-password"
          enterKeyHint="go"
          onSubmitEditing={editor.submit}
        />
        <View style={styles.actions}>
          {notice && !editor.failure && <Notice message={notice} />}
          <SubmitButton editor={editor} label={t('accounts.signIn')} />
          <Button variant="link" label={t('accounts.forgot.title')} onPress={openReset} />
        </View>
        <View style={styles.foot}>
          <LanguageSwitch />
          <Button variant="link" label={t('accounts.privacy')} onPress={() => openWebPage(settings.privacyUrl)} />
        </View>
      </Page>
    </FormProvider>
  );
}

const styles = StyleSheet.create({
  brand: { alignItems: 'center', paddingTop: 2 * space.lg, paddingBottom: space.lg },
  mark: { width: 160, height: 160, marginBottom: -space.lg },
  actions: { gap: space.sm, marginTop: space.sm },
  foot: { marginTop: 'auto', alignSelf: 'center', minWidth: 200, maxWidth: '100%' },
});
