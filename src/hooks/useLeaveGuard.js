import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useRef } from 'react';
import { useConfirm } from '../../contexts/DialogContext';

const QUESTION = {
  title: 'Discard your changes?',
  message: 'What you entered has not been saved.',
  confirmLabel: 'Discard',
  cancelLabel: 'Keep editing',
  isDestructive: true,
};

/** Asks before the screen closes with unsaved input. Gives `allowLeaving()`, to call once it is saved. */
export function useLeaveGuard(hasUnsavedInput) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isAllowed = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    if (isAllowed.current || (await confirm(QUESTION))) navigation.dispatch(data.action);
  });

  return () => {
    isAllowed.current = true;
  };
}
