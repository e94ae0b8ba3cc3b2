import { gzipSync } from 'node:zlib';
import { HttpsError } from 'firebase-functions/https';
import * as z from 'zod';
import { auth, db } from '../core/admin.js';
import { spendAllowance } from '../core/allowance.js';
import { identifyCaller } from '../core/caller.js';
import { speaking } from '../core/speaking.js';
import { FILE_FOLDERS, placeOfFile, PREVIEW_SIZES, PREVIEWS_A_REQUEST } from '../shared/files.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { loadFile, removeFile, storeFile } from './files.js';
import { isAttached } from './isAttached.js';
import { readPreviews } from './storage.js';

/** Nothing on the way keeps a copy, and no browser runs what a user uploaded. */
const SAFE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Disposition': 'attachment',
  'Content-Security-Policy': "default-src 'none'; sandbox",
  'X-Content-Type-Options': 'nosniff',
};

const STATUSES = {
  invalid: 400,
  'not-allowed': 403,
  gone: 404,
  conflict: 409,
  'too-large': 413,
  'wrong-type': 415,
  'too-many': 429,
};

const previewsSchema = z.object({
  idToken: z.string().optional(),
  size: z.enum(Object.keys(PREVIEW_SIZES)),
  keys: z
    .string()
    .transform((list) => list.split(','))
    .pipe(z.array(z.string()).max(PREVIEWS_A_REQUEST)),
});

/** Gives the caller, if they may read every one of `keys`, or write it when `isWriting`. */
async function admit(idToken, keys, { isWriting } = {}) {
  const caller = await identifyCaller(idToken && (await auth.verifyIdToken(idToken).catch(() => null)));
  for (const place of keys.map(placeOfFile)) {
    if (!place) throw new Refusal(t('files.gone'), { reason: 'gone' });
    const isOwnToUse = caller.id === place.memberId && (!isWriting || FILE_FOLDERS[place.folder].memberWrites);
    if (caller.role !== 'staff' && !isOwnToUse) throw new Refusal(t('files.notAllowed'), { reason: 'not-allowed' });
  }
  return caller;
}

/** For a request to `/{key}`, with an ID token as the bearer. */
const aboutOneFile = (answer) => async (request, response) => {
  const key = request.path.slice(1);
  const [, idToken] = /^Bearer (.+)$/.exec(request.get('Authorization')) ?? [];
  const caller = await admit(idToken, [key], { isWriting: request.method !== 'GET' });
  await answer({ key, caller, bytes: request.rawBody ?? Buffer.alloc(0) }, response);
};

const METHODS = {
  GET: aboutOneFile(async ({ key }, response) => {
    const { type, bytes } = await loadFile(key);
    response.set({ 'Content-Type': type, 'Content-Length': bytes.length }).end(bytes);
  }),
  PUT: aboutOneFile(async ({ key, caller, bytes }, response) => {
    await db.runTransaction((transaction) => spendAllowance(transaction, caller.id, 'uploads'));
    await storeFile(key, bytes);
    response.status(204).end();
  }),
  DELETE: aboutOneFile(async ({ key }, response) => {
    const isGone = await removeFile(key, { isKept: isAttached });
    if (!isGone) throw new Refusal(t('files.inUse'), { reason: 'conflict' });
    response.status(204).end();
  }),
  /** Several previews, as data URIs or nulls. The token is a field of the form, which spares a browser its preflight. */
  async POST(request, response) {
    const { data: form } = previewsSchema.safeParse(request.body);
    if (!form) throw new Refusal(t('input.invalid'), { reason: 'invalid' });
    await admit(form.idToken, form.keys);
    const toDataUri = (bytes) => `data:image/${PREVIEW_SIZES[form.size].format};base64,${bytes.toString('base64')}`;
    const uris = (await readPreviews(form.keys, form.size)).map((bytes) => (bytes ? toDataUri(bytes) : null));
    // Compression takes back the third that base64 adds.
    response
      .type('json')
      .set('Content-Encoding', 'gzip')
      .end(gzipSync(JSON.stringify(uris)));
  },
};

/** A refusal is `{ message, reason }`, in the request's Accept-Language. */
export async function serveMedia(request, response) {
  const answer = METHODS[request.method];
  response.set(SAFE_HEADERS);
  if (!answer) return void response.status(405).set('Allow', Object.keys(METHODS).join(', ')).end();
  try {
    await speaking(request.get('Accept-Language'), () => answer(request, response));
  } catch (error) {
    const { message, reason } = error;
    if (error instanceof Refusal) response.status(STATUSES[reason]).json({ message, reason });
    else if (error instanceof HttpsError) response.status(error.httpErrorCode.status).json(error.details);
    else throw error;
  }
}
