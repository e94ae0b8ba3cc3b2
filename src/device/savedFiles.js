import { discardFile } from './files';
import { emptyFolder, findFile, findText, keepFile, keepText } from './savedFolder';

const previewName = (key, size) => `${key}_${size}`;

let wipes = 0;

/** Gives the saved `{ uri, type }`. The first time, `download()` fetches it as a temporary file. */
export async function openSavedFile(key, download) {
  const wipesBefore = wipes;
  const saved = await findFile(key);
  if (saved) return saved;
  const file = await download();
  if (wipes !== wipesBefore) {
    discardFile(file.uri);
    throw new Error('The session ended during the download.');
  }
  return keepFile(key, file);
}

export const findSavedPreview = (key, size) => findText(previewName(key, size));

/** The same for a preview, which is a data URI. */
export async function openSavedPreview(key, size, download) {
  const wipesBefore = wipes;
  const saved = await findSavedPreview(key, size);
  if (saved) return saved;
  const uri = await download();
  if (wipes === wipesBefore) await keepText(previewName(key, size), uri);
  return uri;
}

/** Call when a file, saved or temporary, is no longer shown. */
export function closeFile({ uri, isSaved }) {
  if (!isSaved) discardFile(uri);
}

export function wipeSavedFiles() {
  wipes += 1;
  return emptyFolder();
}
