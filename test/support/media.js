import { db } from './database.js';
import { functionsUrl } from './stack.js';

export const MEDIA_URL = `${functionsUrl}/media/`;

/** A request to the media function, as the app makes it. */
export function askMedia(idToken, method, key, body) {
  const headers = {
    'content-type': 'application/octet-stream',
    ...(idToken && { authorization: `Bearer ${idToken}` }),
  };
  return fetch(MEDIA_URL + key, { method, headers, body });
}

export const listStoredKeys = async () => (await db.collection('files').get()).docs.map((file) => file.get('key'));

export const countChunks = async () => (await db.collectionGroup('chunks').count().get()).data().count;
