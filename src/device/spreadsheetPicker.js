import { getDocumentAsync } from 'expo-document-picker';
import { MEGABYTE } from '../../functions/shared/files.js';
import { t } from '../../functions/shared/language.js';
import { LIMITS } from '../../functions/shared/limits.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { discardFile, readAsDataUri } from './files';

/** Gives `{ name, base64 }`, or null when cancelled, and leaves no copy on the phone. */
export async function pickSpreadsheet() {
  // Any type may be picked: phones disagree about a CSV's, and the server says what to do with any other file.
  const { canceled, assets } = await getDocumentAsync({ copyToCacheDirectory: true, base64: false });
  if (canceled) return null;
  const [{ uri, name, size }] = assets;
  try {
    if (size > LIMITS.fileBytes)
      throw new Refusal(t('importing.refusal.tooLarge', { max: LIMITS.fileBytes / MEGABYTE }));
    const [, base64 = ''] = (await readAsDataUri({ uri, type: 'application/octet-stream' })).split(',');
    return { name, base64 };
  } finally {
    discardFile(uri);
  }
}
