import { TextField } from './TextField';

/** For actions that need a recent sign-in: add `password: enteredPassword` to the schema and call `confirmPassword` first. */
export function ConfirmPasswordField() {
  return (
    <TextField
      name="password"
      label="Your password"
      kind="password"
      autoComplete="current-password"
      hint="To confirm that it is you."
    />
  );
}
