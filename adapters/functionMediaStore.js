import { Refusal } from '../functions/shared/refusal.js';
import { downloadFile, uploadBlob } from '../src/device/files';
import { defineMediaStore } from '../src/device/mediaStore';
import { readIdToken } from '../src/firebase/auth';
import { firebase } from '../src/firebase/client';

const urlOf = (key) => `${firebase.functionsUrl}/media/${key}`;
const signedHeaders = async () => ({ Authorization: `Bearer ${await readIdToken()}` });

function requireSuccess({ status, body }) {
  if (status === 204) return;
  const { message, reason } = JSON.parse(body);
  throw reason ? new Refusal(message, { reason }) : new Error(`The media function answered ${status}.`);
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
    const response = await fetch(urlOf(key), { method: 'DELETE', headers: await signedHeaders() });
    requireSuccess({ status: response.status, body: await response.text() });
  },
});
