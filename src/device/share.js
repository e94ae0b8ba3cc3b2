import { randomUUID } from 'expo-crypto';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import { MINUTE_MS } from '../../functions/shared/days.js';
import { safeFileName } from '../../utils/fileNames';
import { deleteIfThere, temporaryFile } from './files';

/** Android answers once an app is chosen, and that app reads the file afterwards. */
const ANDROID_READING_MS = 5 * MINUTE_MS;

async function shareCopy({ type, name }, fill) {
  const copy = temporaryFile(randomUUID(), safeFileName(name, type));
  const discard = () => deleteIfThere(copy.parentDirectory);
  try {
    await fill(copy);
    await shareAsync(copy.uri, { mimeType: type });
  } finally {
    if (Platform.OS === 'android') setTimeout(discard, ANDROID_READING_MS);
    else discard();
  }
}

/** Shares a copy under `name`. The file at `uri` stays the caller's. */
export const shareFile = (file) => shareCopy(file, (copy) => new File(file.uri).copy(copy));

export const shareTextAsFile = (file) => shareCopy(file, (copy) => copy.write(file.text));

/** For a file that an action wrote, as `{ base64, type, name }`. */
export const shareServerFile = (file) => shareCopy(file, (copy) => copy.write(file.base64, { encoding: 'base64' }));

export async function shareText(text) {
  await Share.share({ message: text });
}
