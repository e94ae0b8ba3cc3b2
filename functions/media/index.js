import { onRequest } from 'firebase-functions/https';
import { attachSetcard } from './attachSetcard.js';
import { dropUnusedFiles } from './dropUnusedFiles.js';
import { removeFilesOf } from './files.js';
import { serveMedia } from './serveMedia.js';

// A request holds its whole file in memory. Any origin may ask, since the token travels with each request, not a cookie.
export const media = onRequest({ cors: true, memory: '1GiB', concurrency: 16, timeoutSeconds: 300 }, serveMedia);

export default {
  staffActions: { attachSetcard },
  sweepSteps: [dropUnusedFiles],
  // An export finds the files by the keys in the other records.
  memberData: [{ name: 'files', erase: removeFilesOf }],
};
