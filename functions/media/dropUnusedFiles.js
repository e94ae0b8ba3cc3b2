import { attemptEach } from '../core/attemptEach.js';
import { DAY_MS } from '../shared/days.js';
import { removeFile } from './files.js';
import { isAttached } from './isAttached.js';
import { listFilesToCheck, updateManifest } from './storage.js';

const FILES_A_SWEEP = 50;
/** Whoever replaces a file removes the old one. This catches the times when that request was lost. */
const RECHECK_DAYS = 30;

export async function dropUnusedFiles(now) {
  const checkAt = new Date(now.getTime() + RECHECK_DAYS * DAY_MS);
  async function isKept(manifest, transaction) {
    if (!(await isAttached(manifest, transaction))) return false;
    updateManifest(manifest.key, { checkAt }, transaction);
    return true;
  }
  await attemptEach(await listFilesToCheck(now, FILES_A_SWEEP), ({ key }) => removeFile(key, { isKept }));
}
