import { FILE_FOLDERS, placeOfFile } from '../../functions/shared/files.js';
import { discardFile, readAsBlob } from './files';

const CACHE = 'kulis-saved-files';

async function dropFolder(cache, folder) {
  const replaced = (await cache.keys()).filter(({ url }) => url.includes(`/${folder}/`));
  await Promise.all(replaced.map((request) => cache.delete(request)));
}

export async function openSavedFile(key, download) {
  // Opened before the download: after a wipe this is a deleted cache, and what is put in it lands nowhere.
  const cache = await caches.open(CACHE);
  const saved = await (await cache.match(`/${key}`))?.blob();
  if (saved) return { uri: URL.createObjectURL(saved), type: saved.type };

  const file = await download();
  const { folder } = placeOfFile(key);
  if (FILE_FOLDERS[folder].holdsOne) await dropFolder(cache, folder);
  await cache.put(`/${key}`, new Response(await readAsBlob(file.uri)));
  return file;
}

export const closeFile = ({ uri }) => discardFile(uri);

export const wipeSavedFiles = () => caches.delete(CACHE);
