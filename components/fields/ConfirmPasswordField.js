import { t } from '../../functions/shared/language.js';
import { TextField } from './TextField';

/** For actions that need a recent sign-in: add `password: enteredPassword` to the schema and call `confirmPassword` first. */
export function ConfirmPasswordField() {
  return (
    <TextField
      name="password"
      label={t('kit.fields.ownPassword')}
      kind="password"
      autoComplete="current-password"
      hint={t('kit.fields.ownPasswordHint')}
    />
  );
}
