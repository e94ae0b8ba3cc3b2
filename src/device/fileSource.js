import {
  DOCUMENT_FILES,
  placeOfFile,
  PREVIEWS_A_REQUEST,
  requireAcceptableFile,
} from '../../functions/shared/files.js';
import { QUEUES } from './downloadQueue';
import { adoptFile, discardFile } from './files';
import { closeFile, findSavedPreview, openSavedFile, openSavedPreview } from './savedFiles';

/** Takes over the file at `uri` as `{ uri, type, size }`, or discards it and refuses with the cause. */
export async function acceptFile(uri, kind) {
  const file = await adoptFile(uri);
  try {
    requireAcceptableFile(file, kind);
    return file;
  } catch (refusal) {
    discardFile(file.uri);
    throw refusal;
  }
}

function openWhole(key, { mediaStore, isSaved }) {
  const fetchCopy = async () => [await acceptFile(await mediaStore.getUrl(key), DOCUMENT_FILES)];
  const download = () => QUEUES.whole.join(key, fetchCopy);
  return isSaved ? openSavedFile(key, download) : download();
}

async function openPreview(key, { size, mediaStore, isSaved }) {
  async function download() {
    const uri = await QUEUES[size].join(key, (keys) => mediaStore.getPreviews(keys, size));
    if (!uri) throw new Error(`The store has no ${size} of ${key}.`);
    return uri;
  }
  return { uri: await (isSaved ? openSavedPreview(key, size, download) : download()) };
}

/**
 * A stored file as a source for `useLive`, at a `size` that is 'whole' or one of PREVIEW_SIZES.
 * Unless it `isSaved`, it leaves the phone when the read ends.
 */
export function fileSource(key, options) {
  const isWhole = options.size === 'whole';
  // A key may come from a link, and becomes part of a path and an address.
  const open = async () => placeOfFile(key) && (isWhole ? openWhole : openPreview)(key, options);

  return {
    key: `files/${options.size}/${key}`,
    listen(onData, onError) {
      const opening = open();
      opening.then(onData, onError);
      return () => {
        QUEUES[options.size].leave(key);
        opening.then(
          (file) => file && isWhole && closeFile(file),
          () => {},
        );
      };
    },
  };
}

/** Pictures for a PDF, whether or not they are on screen: `{ pictures: { key: data URI }, failedKeys }`. */
export async function fetchPrints(wantedKeys, { mediaStore, signal, onProgress }) {
  const keys = [...new Set(wantedKeys)];
  const pictures = {};
  const take = (some, uris) => some.forEach((key, place) => uris[place] && (pictures[key] = uris[place]));
  const lacking = () => keys.filter((key) => !pictures[key]);
  const cancelled = new Promise((resolve) => signal?.addEventListener('abort', () => resolve([])));

  take(keys, await Promise.all(keys.map((key) => placeOfFile(key) && findSavedPreview(key, 'print'))));
  const waiting = lacking().filter(placeOfFile);
  while (waiting.length > 0 && !signal?.aborted) {
    onProgress?.(keys.length - waiting.length, keys.length);
    const batch = waiting.splice(0, PREVIEWS_A_REQUEST);
    const ask = () => mediaStore.getPreviews(batch, 'print');
    const uris = await Promise.race([ask().catch(ask), cancelled]).catch(() => null);
    // Two failures in a row mean that the line is down, and each further request would only wait it out.
    if (!uris) break;
    take(batch, uris);
  }
  if (signal?.aborted) throw Object.assign(new Error('Fetching the pictures was cancelled.'), { name: 'AbortError' });
  onProgress?.(keys.length, keys.length);
  return { pictures, failedKeys: lacking() };
}
