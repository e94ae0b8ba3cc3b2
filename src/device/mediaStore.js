import { PREVIEW_SIZES } from '../../functions/shared/files.js';
import { t } from '../../functions/shared/language.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { discardFile, readAsDataUri } from './files';
import { redraw } from './redraw';

const refusingClearly =
  (call) =>
  async (...args) => {
    try {
      return await call(...args);
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal(t('files.unreachable'), { reason: 'unreachable' });
    }
  };

function previewingOnDevice(getUrl) {
  async function previewOf(key, { side }) {
    const uri = await redraw(await getUrl(key), { format: 'jpeg', side, quality: 0.5 });
    return readAsDataUri({ uri, type: 'image/jpeg' }).finally(() => discardFile(uri));
  }
  return (keys, size) => Promise.all(keys.map((key) => previewOf(key, PREVIEW_SIZES[size]).catch(() => null)));
}

/**
 * The MediaStore interface. An adapter default-exports `defineMediaStore({ put, getUrl, remove, getPreviews })`:
 *
 * - `put(key, blob)` stores a file. A key's bytes never change, so repeating it is harmless.
 * - `getUrl(key)` gives the URL of a temporary copy on this device, which the caller keeps or discards.
 *   `downloadFile` in ./files makes one from an https address. It rejects if there is no such file.
 * - `remove(key)` succeeds also when there is no such file.
 * - `getPreviews(keys, size)` gives a data URI of each picture at one of PREVIEW_SIZES, or null for one that it lacks.
 *   A store may leave it out. The device then fetches each whole picture and shrinks it, which is far slower.
 *
 * A `Refusal` reaches the user in its own words. Any other failure counts as an unreachable store, worth a retry.
 */
export function defineMediaStore({ put, getUrl, remove, getPreviews = previewingOnDevice(getUrl) }) {
  const calls = Object.entries({ put, getUrl, remove, getPreviews });
  return Object.fromEntries(calls.map(([name, call]) => [name, refusingClearly(call)]));
}
