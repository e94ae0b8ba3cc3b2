import { db } from '../core/admin.js';
import { attemptEach } from '../core/attemptEach.js';
import { requireMember } from '../core/records.js';
import { DAY_MS } from '../shared/days.js';
import { FILE_FOLDERS, MEGABYTE, placeOfFile, requireAcceptableFile } from '../shared/files.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';
import { makePreviews } from './previews.js';
import * as storage from './storage.js';

/** For each folder of a member, so their own uploads can never crowd out a contract. */
export const QUOTA = { bytes: 200 * MEGABYTE, files: 500 };

/** With another MediaStore the bytes never pass through this server. */
const keepsFiles = () => (process.env.KULIS_MEDIA_ADAPTER || 'functionMediaStore').includes('functionMediaStore');

async function requireRoom(manifest, transaction) {
  const used = await storage.measureFolder(manifest, transaction);
  if (used.files < QUOTA.files && used.bytes + manifest.size <= QUOTA.bytes) return;
  const limits = { files: QUOTA.files, megabytes: QUOTA.bytes / MEGABYTE };
  throw new Refusal(t('files.noRoom', limits), { reason: 'too-large' });
}

/** Gives the `manifest` and `previews` of a file that its folder accepts. */
export async function inspectFile(key, bytes) {
  // Loaded here, so that only an upload waits for it.
  const { fileTypeFromBuffer } = await import('file-type');
  const place = placeOfFile(key);
  const file = { type: (await fileTypeFromBuffer(bytes))?.mime, size: bytes.length };
  const { accepts, hasPreviews } = FILE_FOLDERS[place.folder];
  requireAcceptableFile(file, accepts);
  const previews = hasPreviews ? await makePreviews(bytes) : {};
  const manifest = { key, ...place, ...file, digest: storage.digestOf(bytes), checkAt: new Date(Date.now() + DAY_MS) };
  return { manifest, previews };
}

/** Repeatable with the same bytes, which also finishes an upload that was cut short. */
export async function storeFile(key, bytes) {
  const { manifest, previews } = await inspectFile(key, bytes);
  const isStored = await db.runTransaction(async (transaction) => {
    await requireMember(manifest.memberId, transaction);
    const earlier = await storage.readManifest(key, transaction);
    if (!earlier) {
      await requireRoom(manifest, transaction);
      storage.createManifest(manifest, transaction);
    } else if (earlier.digest !== manifest.digest) {
      throw new Refusal(t('files.unchangeable'), { reason: 'conflict' });
    }
    return earlier?.status === 'ready';
  });
  if (!isStored) await storage.writeChunks(manifest, bytes, previews);
}

export async function loadFile(key) {
  const manifest = await storage.readManifest(key);
  const bytes = manifest?.status === 'ready' && (await storage.readChunks(manifest));
  if (!bytes) throw new Refusal(t('files.gone'), { reason: 'gone' });
  return { type: manifest.type, bytes };
}

/** Call before a record takes `key`. Inside that record's `transaction`, the sweep cannot remove the file meanwhile. */
export async function requireFile(key, { memberId, folder }, transaction) {
  const place = placeOfFile(key);
  const isInPlace = place?.memberId === memberId && place.folder === folder;
  if (isInPlace && (!keepsFiles() || (await storage.readManifest(key, transaction))?.status === 'ready')) return;
  throw new Refusal(t('files.didNotArrive'), { reason: 'no-file' });
}

/** Repeatable. `isKept(manifest, transaction)` may spare the file; resolves to whether it is gone. */
export async function removeFile(key, { isKept } = {}) {
  const { manifest, isSpared } = await db.runTransaction(async (transaction) => {
    const found = await storage.readManifest(key, transaction);
    if (found && (await isKept?.(found, transaction))) return { isSpared: true };
    if (found) storage.updateManifest(key, { status: 'removing', checkAt: new Date() }, transaction);
    return { manifest: found };
  });
  if (manifest) await storage.deleteStored(manifest);
  return !isSpared;
}

export async function removeFilesOf(memberId) {
  await attemptEach(await storage.listFilesOf(memberId), ({ key }) => removeFile(key));
}
