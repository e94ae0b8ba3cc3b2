import { HttpsError } from 'firebase-functions/https';
import { auth } from '../core/admin.js';
import { identifyCaller } from '../core/caller.js';
import { FILE_FOLDERS, placeOfFile } from '../shared/files.js';
import { Refusal } from '../shared/refusal.js';
import { loadFile, removeFile, storeFile } from './files.js';
import { isAttached } from './isAttached.js';

/** Nothing on the way keeps a copy, and no browser runs what a user uploaded. */
const SAFE_HEADERS = {
  'Cache-Control': 'private, no-store',
  'Content-Disposition': 'attachment',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'X-Content-Type-Options': 'nosniff',
};

const STATUSES = { 'not-allowed': 403, gone: 404, conflict: 409, 'too-large': 413, 'wrong-type': 415 };

const METHODS = {
  async GET(key, request, response) {
    const { type, bytes } = await loadFile(key);
    response.set({ 'Content-Type': type, 'Content-Length': bytes.length }).end(bytes);
  },
  async PUT(key, request, response) {
    await storeFile(key, request.rawBody ?? Buffer.alloc(0));
    response.status(204).end();
  },
  async DELETE(key, request, response) {
    const isGone = await removeFile(key, { isKept: isAttached });
    if (!isGone) throw new Refusal('This file is still in use.', { reason: 'conflict' });
    response.status(204).end();
  },
};

async function verifyToken(request) {
  const [, idToken] = /^Bearer (.+)$/.exec(request.get('Authorization')) ?? [];
  return idToken && auth.verifyIdToken(idToken).catch(() => null);
}

function requireAccess(caller, method, key) {
  const place = placeOfFile(key);
  if (!place) throw new Refusal('This file does not exist.', { reason: 'gone' });
  const isOwnToUse = caller.id === place.memberId && (method === 'GET' || FILE_FOLDERS[place.folder].memberWrites);
  if (caller.role !== 'staff' && !isOwnToUse) {
    throw new Refusal('Your account is not allowed to do this.', { reason: 'not-allowed' });
  }
}

/** GET, PUT or DELETE `/{key}`, with an ID token as the bearer. A refusal is `{ message, reason }`. */
export async function serveMedia(request, response) {
  const { method, path } = request;
  const key = path.slice(1);
  response.set(SAFE_HEADERS);
  if (!METHODS[method]) return void response.status(405).set('Allow', Object.keys(METHODS).join(', ')).end();
  try {
    requireAccess(await identifyCaller(await verifyToken(request)), method, key);
    await METHODS[method](key, request, response);
  } catch (error) {
    const { message, reason } = error;
    if (error instanceof Refusal) response.status(STATUSES[reason]).json({ message, reason });
    else if (error instanceof HttpsError) response.status(error.httpErrorCode.status).json(error.details);
    else throw error;
  }
}
