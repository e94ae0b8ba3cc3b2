import { Button } from '../../../components/Button';
import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { splitNote } from '../../../functions/shared/shoots/notes.js';
import { photoLinkSchema } from '../../../functions/shared/shoots/schemas.js';
import { pasteText } from '../../../src/device/clipboard';
import { addPhotoLink } from '../../../src/firebase/shoots';
import { useEditor } from '../../../src/hooks/useEditor';

const EMPTY = { url: '', label: '' };

export function AddPhotoLinkScreen({ route }) {
  const editor = useEditor({
    schema: photoLinkSchema,
    values: EMPTY,
    save: ({ typed, requestId }) => addPhotoLink({ ...typed, id: route.params.id, requestId }),
    success: t('booking.photo.added'),
  });

  async function paste() {
    // A photographer's link is usually copied with the message around it.
    const [link] = splitNote(await pasteText()).flatMap(({ links }) => links);
    if (link) editor.form.setValue('url', link.url, { shouldDirty: true, shouldValidate: true });
    else editor.form.setError('url', { message: t('booking.photo.nothingCopied') }, { shouldFocus: true });
  }

  return (
    <FormPage title={t('booking.photo.title')} editor={editor}>
      <Button icon="clipboard-outline" label={t('booking.photo.paste')} onPress={paste} />
      <TextField name="url" label={t('booking.photo.link')} kind="link" />
      <TextField name="label" label={t('booking.photo.name')} placeholder={t('booking.optional')} />
      <Text variant="hint">{t('booking.hint.photos')}</Text>
    </FormPage>
  );
}
