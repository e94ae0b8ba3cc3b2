import { Directory, File, Paths } from 'expo-file-system';
import { FILE_FOLDERS, FILE_TYPES, placeOfFile } from '../../functions/shared/files.js';
import { deleteIfThere, discardFile, wipeTemporaryFiles } from './files';

// Not the cache, which the system may empty on the way to a casting.
const savedFolder = () => new Directory(Paths.document, 'saved');
const savedFile = (key, type) => new File(savedFolder(), `${key}.${FILE_TYPES[type].extension}`);

let wipes = 0;

/** Gives the saved `{ uri, type }`. The first time, `download()` fetches it as a temporary file. */
export async function openSavedFile(key, download) {
  const savedType = Object.keys(FILE_TYPES).find((type) => savedFile(key, type).exists);
  if (savedType) return { uri: savedFile(key, savedType).uri, type: savedType, isSaved: true };

  const wipesBefore = wipes;
  const { uri, type } = await download();
  if (wipes !== wipesBefore) {
    discardFile(uri);
    throw new Error('The session ended during the download.');
  }
  const file = savedFile(key, type);
  if (FILE_FOLDERS[placeOfFile(key).folder].holdsOne) deleteIfThere(file.parentDirectory);
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  // Synchronous, so no wipe can come between the check and the move.
  new File(uri).moveSync(file, { overwrite: true });
  return { uri: file.uri, type, isSaved: true };
}

/** Call when a file, saved or temporary, is no longer shown. */
export function closeFile({ uri, isSaved }) {
  if (!isSaved) discardFile(uri);
}

export async function wipeSavedFiles() {
  wipes += 1;
  deleteIfThere(savedFolder());
  wipeTemporaryFiles();
}
