import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useEffect, useRef, useState } from 'react';
import { useConfirm } from '../../contexts/DialogContext';
import { t } from '../../functions/shared/language.js';

const wordQuestion = (situation) => ({
  title: t(`kit.leaving.title.${situation}`),
  message: t(`kit.leaving.message.${situation}`),
  confirmLabel: situation === 'unsent' ? t('kit.leaving.discard') : t('kit.leaving.leave'),
  cancelLabel: situation === 'unsent' ? t('kit.leaving.keepEditing') : t('kit.leaving.stay'),
  isDestructive: situation === 'unsent',
});

/**
 * Asks before the screen closes with unsaved input. What has been sent cannot be discarded, so the question follows
 * `delivery`: `useSubmit`'s, 'partlySent' or 'partlySaved'. Gives `allowLeaving()`, to call once it is saved.
 */
export function useLeaveGuard(hasUnsavedInput, delivery) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isAllowed = useRef(false);
  const [leaving, setLeaving] = useState(null);
  const situation = delivery || 'unsent';

  usePreventRemove(Boolean(hasUnsavedInput || delivery), ({ data: { action } }) =>
    isAllowed.current ? navigation.dispatch(action) : setLeaving(action),
  );

  // The save goes on behind the question, which changes with it and closes with the screen.
  useEffect(() => {
    if (!leaving) return;
    const asking = new AbortController();
    confirm({ ...wordQuestion(situation), signal: asking.signal }).then((isYes) => {
      setLeaving(null);
      if (isYes) navigation.dispatch(leaving);
    });
    return () => asking.abort();
  }, [leaving, situation, confirm, navigation]);

  return () => {
    isAllowed.current = true;
  };
}
