import { makePreviews } from '../../functions/media/previews.js';
import { readChunks, readPreviews, writePreviews } from '../../functions/media/storage.js';
import { FILE_FOLDERS } from '../../functions/shared/files.js';
import { Refusal } from '../../functions/shared/refusal.js';
import { rewrite } from './rewrite.js';

/** A picture that cannot be read keeps its file, and its member shows initials. */
function leaveUnreadable(error) {
  if (!(error instanceof Refusal)) throw error;
  return {};
}

const previewProfilePhotos = () =>
  rewrite('files', async (manifest, transaction) => {
    if (manifest.status !== 'ready' || !FILE_FOLDERS[manifest.folder].hasPreviews) return;
    const [thumbnail] = await readPreviews([manifest.key], 'thumbnail');
    const bytes = !thumbnail && (await readChunks(manifest));
    if (bytes) writePreviews(manifest, await makePreviews(bytes).catch(leaveUnreadable), transaction);
  });

export default [previewProfilePhotos];
