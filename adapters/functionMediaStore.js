import { currentLanguage } from '../functions/shared/language.js';
import { Refusal } from '../functions/shared/refusal.js';
import { downloadFile, uploadBlob } from '../src/device/files';
import { defineMediaStore } from '../src/device/mediaStore';
import { readIdToken } from '../src/firebase/auth';
import { firebase } from '../src/firebase/client';

/** Previews are fetched in turn, so one request that hangs would hold up all the others. */
const PREVIEWS_PATIENCE_MS = 30 * 1000;

const urlOf = (path) => `${firebase.functionsUrl}/media/${path}`;
const signedHeaders = async () => ({
  Authorization: `Bearer ${await readIdToken()}`,
  'Accept-Language': currentLanguage(),
});

function requireSuccess({ status, body }) {
  if (status < 300) return body;
  const { message, reason } = JSON.parse(body);
  throw reason ? new Refusal(message, { reason }) : new Error(`The media function answered ${status}.`);
}

async function ask(path, request) {
  const response = await fetch(urlOf(path), request);
  return requireSuccess({ status: response.status, body: await response.text() });
}

/** Keeps files with our own `media` function, so they reach every phone that may see them. */
export default defineMediaStore({
  async put(key, blob) {
    const headers = { ...(await signedHeaders()), 'Content-Type': 'application/octet-stream' };
    requireSuccess(await uploadBlob(urlOf(key), blob, headers));
  },

  async getUrl(key) {
    return downloadFile(urlOf(key), await signedHeaders());
  },

  async remove(key) {
    await ask(key, { method: 'DELETE', headers: await signedHeaders() });
  },

  async getPreviews(keys, size) {
    const body = String(new URLSearchParams({ idToken: await readIdToken(), size, keys: keys.join() }));
    const headers = { 'Content-Type': 'application/x-www-form-urlencoded', 'Accept-Language': currentLanguage() };
    const patience = new AbortController();
    const timer = setTimeout(() => patience.abort(), PREVIEWS_PATIENCE_MS);
    const answer = ask('previews', { method: 'POST', headers, body, signal: patience.signal });
    return JSON.parse(await answer.finally(() => clearTimeout(timer)));
  },
});
