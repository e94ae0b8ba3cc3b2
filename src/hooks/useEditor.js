import { useNavigation } from '@react-navigation/native';
import { useRef } from 'react';
import { useLeaveGuard } from './useLeaveGuard';
import { useSchemaForm } from './useSchemaForm';

/** `useSchemaForm` for a screen of its own: it asks before losing input, and once saved calls `leave(result)` or goes back. */
export function useEditor({ save, leave, success = 'Saved', ...options }) {
  const navigation = useNavigation();
  const sent = useRef(null);

  const editor = useSchemaForm({
    ...options,
    success,
    save(input) {
      sent.current = JSON.stringify(input.typed);
      return save(input);
    },
    onDone(result) {
      // A slow save may land after the user has typed more, or has left.
      if (sent.current !== JSON.stringify(editor.form.getValues()) || !navigation.isFocused()) return;
      allowLeaving();
      if (leave) leave(result);
      else navigation.goBack();
    },
  });
  const allowLeaving = useLeaveGuard(editor.hasChanges);

  return editor;
}
