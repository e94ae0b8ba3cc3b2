// The only module that knows how bytes are kept: a manifest in `files`, over its previews and its chunks, which
// each fit a document.
import { createHash } from 'node:crypto';
import { AggregateField } from 'firebase-admin/firestore';
import { db } from '../core/admin.js';
import { PREVIEW_SIZES } from '../shared/files.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';

const CHUNK_BYTES = 900 * 1024;
const CHUNKS_A_COMMIT = 4;

const manifests = db.collection('files');
const manifestRef = (key) => manifests.doc(key.replaceAll('/', ':'));
const previewRef = (key, size) => manifestRef(key).collection('previews').doc(size);
const listManifests = async (query) => (await query.get()).docs.map((manifest) => manifest.data());

function chunkRefs({ key, size }) {
  const chunks = manifestRef(key).collection('chunks');
  return Array.from({ length: Math.ceil(size / CHUNK_BYTES) }, (_, place) => chunks.doc(String(place)));
}

export const digestOf = (bytes) => createHash('sha256').update(bytes).digest('hex');

/** `{ key, memberId, folder, type, size, digest, status: 'uploading' | 'ready' | 'removing', checkAt }`, if there is one. */
export async function readManifest(key, transaction) {
  return (await (transaction ? transaction.get(manifestRef(key)) : manifestRef(key).get())).data();
}

export const listFilesOf = (memberId) => listManifests(manifests.where('memberId', '==', memberId));

export const listFilesToCheck = (now, count) => listManifests(manifests.where('checkAt', '<=', now).limit(count));

export async function measureFolder({ memberId, folder }, transaction) {
  const totals = manifests
    .where('memberId', '==', memberId)
    .where('folder', '==', folder)
    .aggregate({ files: AggregateField.count(), bytes: AggregateField.sum('size') });
  return (await transaction.get(totals)).data();
}

export function createManifest(manifest, transaction) {
  transaction.create(manifestRef(manifest.key), { ...manifest, status: 'uploading' });
}

export function updateManifest(key, changes, transaction) {
  transaction.update(manifestRef(key), changes);
}

/** `previews` maps a size to its bytes. */
export function writePreviews({ key, memberId }, previews, transaction) {
  for (const [size, bytes] of Object.entries(previews)) transaction.set(previewRef(key, size), { memberId, bytes });
}

/** The bytes for each of `keys`, or undefined where there are none. One round trip, with no manifest read. */
export async function readPreviews(keys, size) {
  return (await db.getAll(...keys.map((key) => previewRef(key, size)))).map((preview) => preview.get('bytes'));
}

/** Writes the chunks of one commit, from the `first`. The last commit marks the file ready. */
export function writePart(manifest, bytes, previews, transaction, first = 0) {
  const refs = chunkRefs(manifest);
  for (const ref of refs.slice(first, first + CHUNKS_A_COMMIT)) {
    const start = Number(ref.id) * CHUNK_BYTES;
    transaction.set(ref, { memberId: manifest.memberId, bytes: bytes.subarray(start, start + CHUNK_BYTES) });
  }
  if (first + CHUNKS_A_COMMIT < refs.length) return;
  writePreviews(manifest, previews, transaction);
  updateManifest(manifest.key, { status: 'ready' }, transaction);
}

/** Each commit reads the manifest, so no chunk lands after a removal has begun. */
export async function writeChunks(manifest, bytes, previews) {
  for (let first = 0; first < chunkRefs(manifest).length; first += CHUNKS_A_COMMIT) {
    await db.runTransaction(async (transaction) => {
      const current = await readManifest(manifest.key, transaction);
      if (current?.digest !== manifest.digest || current.status === 'removing') {
        throw new Refusal(t('files.removedOnTheWay'), { reason: 'gone' });
      }
      writePart(manifest, bytes, previews, transaction, first);
    });
  }
}

/** Null if the file was removed meanwhile. */
export async function readChunks(manifest) {
  const chunks = await db.getAll(...chunkRefs(manifest));
  return chunks.every(({ exists }) => exists) ? Buffer.concat(chunks.map((chunk) => chunk.get('bytes'))) : null;
}

/** Not one batch, because deleted bytes count towards a commit's size. The manifest goes last, so this can be resumed. */
export async function deleteStored(manifest) {
  const previews = Object.keys(PREVIEW_SIZES).map((size) => previewRef(manifest.key, size));
  await Promise.all([...previews, ...chunkRefs(manifest)].map((ref) => ref.delete()));
  await manifestRef(manifest.key).delete();
}
