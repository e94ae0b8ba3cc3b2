import { TextField } from '../../../components/fields/TextField';
import { FormPage } from '../../../components/FormPage';
import { LoadedPage } from '../../../components/Loaded';
import { Text } from '../../../components/Text';
import { t } from '../../../functions/shared/language.js';
import { showPhone } from '../../../functions/shared/phone.js';
import { agencyContactSchema } from '../../../functions/shared/profile.js';
import { agencyContactSource, saveAgencyContact } from '../../../src/firebase/agency';
import { useEditor } from '../../../src/hooks/useEditor';
import { useLive } from '../../../src/hooks/useLive';

export function EditAgencyContactScreen() {
  const live = useLive(agencyContactSource());
  return (
    <LoadedPage title={t('profile.agencyContact.title')} live={live.data === null ? { data: {} } : live}>
      {(contact) => <AgencyContactForm {...contact} />}
    </LoadedPage>
  );
}

function AgencyContactForm({ phone, whatsapp, email }) {
  const editor = useEditor({
    schema: agencyContactSchema,
    values: { phone: showPhone(phone), whatsapp: showPhone(whatsapp), email: email ?? '' },
    save: ({ changed }) => saveAgencyContact(changed),
  });
  return (
    <FormPage title={t('profile.agencyContact.title')} editor={editor}>
      <Text>{t('profile.agencyContact.intro')}</Text>
      <TextField name="phone" label={t('profile.field.phone')} kind="phone" />
      <TextField name="whatsapp" label={t('profile.agencyContact.whatsapp')} kind="phone" />
      <TextField name="email" label={t('profile.field.email')} kind="email" />
    </FormPage>
  );
}
