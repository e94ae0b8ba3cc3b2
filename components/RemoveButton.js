import { useNavigation } from '@react-navigation/native';
import { t } from '../functions/shared/language.js';
import { useSubmit } from '../src/hooks/useSubmit';
import { Button } from './Button';

/** Asks `question`, calls `remove()`, and closes the screen of the record that is gone. */
export function RemoveButton({ label = t('common.remove'), question, consequence, success, remove }) {
  const navigation = useNavigation();
  const { submit, isBusy } = useSubmit(remove, {
    confirm: { title: question, message: consequence, confirmLabel: label, isDestructive: true },
    success,
    onDone: () => navigation.isFocused() && navigation.goBack(),
  });
  return <Button variant="danger" label={label} onPress={submit} isBusy={isBusy} />;
}
