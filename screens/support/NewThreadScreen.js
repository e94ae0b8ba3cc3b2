import { useController } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/fields/SelectField';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { useSession } from '../../contexts/SessionContext';
import { messageSchema, THREAD_CATEGORIES, threadSchema } from '../../functions/shared/support.js';
import { openThread } from '../../src/firebase/threads';
import { useEditor } from '../../src/hooks/useEditor';
import { UPLOAD_PATIENCE_MS } from '../../src/hooks/useUpload';
import { AttachedImage } from './AttachedImage';
import { useAttachment } from './useAttachment';

const schema = z.object({ ...threadSchema.shape, ...messageSchema.shape, image: z.any() });

export function NewThreadScreen({ navigation }) {
  const { uid: memberId } = useSession();
  const attachment = useAttachment(memberId);
  const editor = useEditor({
    schema,
    values: { subject: '', category: '', text: '', image: null },
    save: async ({ parsed: { image, ...request }, requestId }) =>
      openThread({ ...request, memberId, requestId, imageKey: await attachment.store(image) }),
    success: 'Request sent',
    leave: (id) => navigation.replace('SupportThread', { id }),
    patienceMs: ({ parsed }) => parsed.image && UPLOAD_PATIENCE_MS,
  });
  const { field } = useController({ control: editor.form.control, name: 'image' });

  return (
    <FormPage title="New request" editor={editor} submitLabel="Send request">
      <TextField name="subject" label="Subject" />
      <SelectField name="category" label="Category" options={THREAD_CATEGORIES} />
      <TextField name="text" label="Message" kind="note" />
      {field.value ? (
        <AttachedImage image={field.value} onRemove={() => field.onChange(null)} />
      ) : (
        <Button icon="image-outline" label="Attach an image" onPress={() => attachment.pick(field.onChange)} />
      )}
    </FormPage>
  );
}
