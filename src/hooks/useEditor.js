import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { t } from '../../functions/shared/language.js';
import { useLeaveGuard } from './useLeaveGuard';
import { useSchemaForm } from './useSchemaForm';
import { resolveOption } from './useSubmit';

/**
 * `useSchemaForm` for a screen of its own: it asks before losing input, and once saved calls `leave(result)` or goes
 * back. The whole form is one request, so however it is corrected and sent again, it makes one record.
 */
export function useEditor({ leave, success = t('common.saved'), onFailure, ...options }) {
  const navigation = useNavigation();
  const [isPartlySaved, setIsPartlySaved] = useState(false);

  const editor = useSchemaForm({
    ...options,
    keepsRequestId: true,
    success: (result, { isStillTyped }) =>
      isStillTyped() ? resolveOption(success, result) : !navigation.isFocused() && t('kit.sending.partlySaved'),
    onDone(result, { isStillTyped }) {
      // A slow save may land after the user has typed more, or has left.
      if (!isStillTyped() || !navigation.isFocused()) return setIsPartlySaved(true);
      allowLeaving();
      if (leave) leave(result);
      else navigation.goBack();
    },
    onFailure(error) {
      if (error.reason === 'already-saved') setIsPartlySaved(true);
      return onFailure?.(error);
    },
  });
  const allowLeaving = useLeaveGuard(editor.hasChanges, editor.delivery ?? (isPartlySaved && 'partlySaved'));

  const notice = isPartlySaved && !editor.delivery ? t('kit.sending.partlySaved') : null;
  return { ...editor, failure: editor.failure ?? notice };
}
