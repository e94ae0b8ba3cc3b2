import { chooseFilesToDrop } from '../../functions/shared/files.js';
import { copyMentions, watchCopy } from '../storage/savedCopy';
import { discardFile } from './files';
import { emptyFolder, findFile, findText, keepFile, keepText, listFolder } from './savedFolder';

/** Long enough for a start's reads to settle, so that tidying never competes with them. */
const TIDY_AFTER_MS = 3000;

const previewName = (key, size) => `${key}_${size}`;
const keyOfName = (name) => name.replace(/_[a-z]+$/, '');

let wipes = 0;
let tidyTimer;

async function tidy() {
  const files = (await listFolder()).map((file) => ({ ...file, key: keyOfName(file.name) }));
  await Promise.all(chooseFilesToDrop(files, copyMentions).map((file) => file.remove()));
}

function tidySoon() {
  clearTimeout(tidyTimer);
  tidyTimer = setTimeout(
    () => tidy().catch((error) => console.warn('Saved files were not tidied', error)),
    TIDY_AFTER_MS,
  );
}

/** Deletes each saved file soon after the last saved record stops naming it, until the function it gives is called. */
export function keepSavedFilesTidy() {
  const stopWatching = watchCopy(tidySoon);
  return () => {
    stopWatching();
    clearTimeout(tidyTimer);
  };
}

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
  tidySoon();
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
