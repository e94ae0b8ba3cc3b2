import { db } from './database.js';
import { functionsUrl } from './stack.js';

export const MEDIA_URL = `${functionsUrl}/media/`;

/** A request to the media function, as the app makes it. */
export function askMedia(idToken, method, key, body, language = 'en') {
  const headers = {
    'accept-language': language,
    'content-type': 'application/octet-stream',
    ...(idToken && { authorization: `Bearer ${idToken}` }),
  };
  return fetch(MEDIA_URL + key, { method, headers, body });
}

export const askPreviews = (idToken, size, keys) =>
  fetch(`${MEDIA_URL}previews`, {
    method: 'POST',
    body: new URLSearchParams({ ...(idToken && { idToken }), size, keys }),
  });

export const listStoredKeys = async () => (await db.collection('files').get()).docs.map((file) => file.get('key'));

const countAll = async (collection) => (await db.collectionGroup(collection).count().get()).data().count;
export const countChunks = () => countAll('chunks');
export const countPreviews = () => countAll('previews');
