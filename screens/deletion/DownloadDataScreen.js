import { useState } from 'react';
import * as z from 'zod';
import { ConfirmPasswordField } from '../../components/fields/ConfirmPasswordField';
import { FormPage } from '../../components/FormPage';
import { Text } from '../../components/Text';
import { WhoseRecord } from '../../components/WhoseRecord';
import { useAdapters } from '../../contexts/AdaptersContext';
import { enteredPassword } from '../../functions/shared/accounts.js';
import { MINUTE_MS, showDay } from '../../functions/shared/days.js';
import { FILE_TYPES } from '../../functions/shared/files.js';
import { t } from '../../functions/shared/language.js';
import { shareArchive } from '../../src/device/archive';
import { adoptFile, discardFile } from '../../src/device/files';
import { confirmPassword } from '../../src/firebase/auth';
import { exportData } from '../../src/firebase/deletionRequests';
import { useSchemaForm } from '../../src/hooks/useSchemaForm';
import { localDay } from '../../utils/dates';
import { settings } from '../../utils/settings';

const schema = z.object({ password: enteredPassword });

async function addStoredFile(archive, key, mediaStore) {
  const { uri, type } = await adoptFile(await mediaStore.getUrl(key));
  const path = `${key.split('/').slice(-2).join('/')}.${FILE_TYPES[type].extension}`;
  await archive.addFile(path, uri).finally(() => discardFile(uri));
}

/** Leaving the screen, or signing out, ends the download, so that no share sheet opens later over something else. */
function shareData({ records, fileKeys }, { mediaStore, onProgress, unlessDiscarded }) {
  const [{ fullName: name }] = records.profile;
  const about = { name, agency: settings.agencyName, day: showDay(localDay(), { year: true }) };
  return shareArchive(t('deletion.data.fileName', { name }), async (archive) => {
    archive.addText(`${t('deletion.data.guideName')}.txt`, t('deletion.data.guide', about));
    archive.addText(`${t('deletion.data.recordsName')}.json`, JSON.stringify(records, null, 2));
    for (const [done, key] of fileKeys.entries()) {
      onProgress({ done, total: fileKeys.length });
      await unlessDiscarded(addStoredFile(archive, key, mediaStore));
    }
  });
}

/** One's own data, or for staff that of `memberId`. */
export function DownloadDataScreen({ route }) {
  const memberId = route.params?.memberId;
  const { mediaStore } = useAdapters();
  const [progress, setProgress] = useState(null);
  const editor = useSchemaForm({
    schema,
    values: { password: '' },
    async save({ typed, unlessDiscarded }) {
      const data = await unlessDiscarded(confirmPassword(typed.password).then(() => exportData(memberId)));
      await shareData(data, { mediaStore, onProgress: setProgress, unlessDiscarded }).finally(() => setProgress(null));
    },
    patienceMs: 10 * MINUTE_MS,
  });
  return (
    <FormPage
      title={t(memberId ? 'deletion.data.member' : 'deletion.data.own')}
      editor={editor}
      submitLabel={t('deletion.data.download')}
    >
      {memberId && <WhoseRecord memberId={memberId} />}
      <Text>{t(memberId ? 'deletion.data.memberIntro' : 'deletion.data.ownIntro')}</Text>
      <ConfirmPasswordField />
      {progress && <Text role="status">{t('deletion.data.progress', progress)}</Text>}
    </FormPage>
  );
}
