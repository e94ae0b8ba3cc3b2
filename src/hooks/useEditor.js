import { useNavigation } from '@react-navigation/native';
import { useLeaveGuard } from './useLeaveGuard';
import { useSchemaForm } from './useSchemaForm';

/** `useSchemaForm` for a screen of its own: it asks before losing input, and once saved calls `leave(result)` or goes back. */
export function useEditor({ leave, success = 'Saved', ...options }) {
  const navigation = useNavigation();

  const editor = useSchemaForm({
    ...options,
    success,
    onDone(result, { isStillTyped }) {
      // A slow save may land after the user has typed more, or has left.
      if (!isStillTyped() || !navigation.isFocused()) return;
      allowLeaving();
      if (leave) leave(result);
      else navigation.goBack();
    },
  });
  const allowLeaving = useLeaveGuard(editor.hasChanges);

  return editor;
}
