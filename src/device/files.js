import { randomUUID } from 'expo-crypto';
import { Directory, File, FileMode, Paths } from 'expo-file-system';
import { detectFileType, FILE_TYPES } from '../../functions/shared/files.js';

const SIGNATURE_BYTES = 4;

const temporaryFolder = () => new Directory(Paths.cache, 'temporary');
let hasLeftovers = true;

export function deleteIfThere(fileOrFolder) {
  if (fileOrFolder.exists) fileOrFolder.delete();
}

export function wipeTemporaryFiles() {
  deleteIfThere(temporaryFolder());
  hasLeftovers = false;
}

/** A place for a file, with its folders made. The first call also clears what the app's last run left behind. */
export function temporaryFile(...path) {
  if (hasLeftovers) wipeTemporaryFiles();
  const file = new File(temporaryFolder(), ...path);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  return file;
}

export const discardFile = (uri) => deleteIfThere(new File(uri));

/** Takes over a picked or downloaded file, as a temporary `{ uri, type, size }`. `type` is undefined unless we can show it. */
export async function adoptFile(uri) {
  const file = new File(uri);
  const handle = file.open(FileMode.ReadOnly);
  const type = file.size >= SIGNATURE_BYTES ? detectFileType(handle.readBytes(SIGNATURE_BYTES)) : undefined;
  handle.close();
  const adopted = temporaryFile(`${randomUUID()}.${FILE_TYPES[type]?.extension ?? 'bin'}`);
  await file.move(adopted);
  return { uri: adopted.uri, type, size: adopted.size };
}

/** Expo's File is a Blob that stays on disk. */
export const readAsBlob = async (uri) => new File(uri);

export const readAsDataUri = async ({ uri, type }) => `data:${type};base64,${await new File(uri).base64()}`;

/** PUTs a blob from `readAsBlob`, and gives `{ status, body }`. */
export function uploadBlob(url, blob, headers) {
  // A background session would wait for a network instead of failing.
  return blob.upload(url, { httpMethod: 'PUT', headers, sessionType: 'foreground' });
}

/** Gives the URI of a temporary copy. */
export async function downloadFile(url, headers) {
  const file = temporaryFile(randomUUID());
  try {
    await File.downloadFileAsync(url, file, { headers });
    return file.uri;
  } catch (error) {
    // Android leaves the part that had arrived.
    deleteIfThere(file);
    throw error;
  }
}
