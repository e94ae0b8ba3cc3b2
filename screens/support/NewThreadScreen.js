import { useController } from 'react-hook-form';
import * as z from 'zod';
import { Button } from '../../components/Button';
import { SelectField } from '../../components/fields/Select';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { messageSchema, THREAD_CATEGORIES, threadSchema } from '../../functions/shared/support.js';
import { openThread } from '../../src/firebase/threads';
import { useEditor } from '../../src/hooks/useEditor';
import { UPLOAD_PATIENCE_MS } from '../../src/hooks/useUpload';
import { AttachedImage, useAttachment } from './attachments';

const schema = z.object({ ...threadSchema.shape, ...messageSchema.shape, image: z.any() });

export function NewThreadScreen({ navigation }) {
  const { uid: memberId } = useSession();
  const attachment = useAttachment(memberId);
  const editor = useEditor({
    schema,
    values: { subject: '', category: '', text: '', image: null },
    save: async ({ parsed: { image, ...request }, requestId, unlessDiscarded }) =>
      openThread({ ...request, memberId, requestId, imageKey: await attachment.store(image, unlessDiscarded) }),
    success: t('support.request.sent'),
    leave: (id) => navigation.replace('SupportThread', { id }),
    patienceMs: ({ parsed }) => parsed.image && UPLOAD_PATIENCE_MS,
  });
  const { field } = useController({ control: editor.form.control, name: 'image' });

  return (
    <FormPage title={t('support.request.new')} editor={editor} submitLabel={t('support.request.send')}>
      <TextField name="subject" label={t('support.request.subject')} />
      <SelectField name="category" label={t('support.request.category')} options={THREAD_CATEGORIES} />
      <TextField name="text" label={t('support.message')} kind="note" />
      {field.value ? (
        <AttachedImage image={field.value} onRemove={() => field.onChange(null)} />
      ) : (
        <Button
          icon="image-outline"
          label={t('support.image.attach')}
          onPress={() => attachment.pick(field.onChange)}
        />
      )}
    </FormPage>
  );
}
