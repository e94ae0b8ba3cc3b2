import { Refusal } from '../../functions/shared/refusal.js';

const UNREACHABLE = 'The file store could not be reached. Check your connection and try again.';

const refusingClearly =
  (call) =>
  async (...args) => {
    try {
      return await call(...args);
    } catch (error) {
      throw error instanceof Refusal ? error : new Refusal(UNREACHABLE, { reason: 'unreachable' });
    }
  };

/**
 * The MediaStore interface. An adapter default-exports `defineMediaStore({ put, getUrl, remove })`:
 *
 * - `put(key, blob)` stores a file. A key's bytes never change, so repeating it is harmless.
 * - `getUrl(key)` gives the URL of a temporary copy on this device, which the caller keeps or discards.
 *   `downloadFile` in ./files makes one from an https address. It rejects if there is no such file.
 * - `remove(key)` succeeds also when there is no such file.
 *
 * A `Refusal` reaches the user in its own words. Any other failure counts as an unreachable store, worth a retry.
 */
export function defineMediaStore({ put, getUrl, remove }) {
  return { put: refusingClearly(put), getUrl: refusingClearly(getUrl), remove: refusingClearly(remove) };
}
