import { saying, t } from './language.js';
import { LIMITS } from './limits.js';
import { Refusal } from './refusal.js';

export const MEGABYTE = 1024 * 1024;
export const PDF_TYPE = 'application/pdf';

export const FILE_TYPES = {
  'image/jpeg': { extension: 'jpg', signature: [0xff, 0xd8, 0xff] },
  'image/png': { extension: 'png', signature: [0x89, 0x50, 0x4e, 0x47] },
  [PDF_TYPE]: { extension: 'pdf', signature: [0x25, 0x50, 0x44, 0x46] },
};

export const IMAGE_FILES = { types: ['image/jpeg', 'image/png'], whenOther: saying('files.notImage') };
export const DOCUMENT_FILES = {
  types: Object.keys(FILE_TYPES),
  whenOther: saying('files.notDocument'),
  get label() {
    return t('files.documentTypes');
  },
};

export const FILE_FOLDERS = {
  photo: { accepts: IMAGE_FILES, memberWrites: true, hasPreviews: true },
  polaroid: { accepts: IMAGE_FILES, memberWrites: true, hasPreviews: true },
  setcard: { accepts: DOCUMENT_FILES, memberWrites: false, hasPreviews: false },
  contract: { accepts: DOCUMENT_FILES, memberWrites: false, hasPreviews: false },
  support: { accepts: IMAGE_FILES, memberWrites: true, hasPreviews: false },
};

/**
 * The smaller copies of a picture, uncropped: at most `side` pixels each way and `bytes` long.
 * Nine thumbnails cross a 1.6 Mbit/s line in a quarter of a second, and 150 prints fit a PDF of 5 MB.
 */
export const PREVIEW_SIZES = {
  thumbnail: { side: 320, bytes: 5000, format: 'webp' },
  print: { side: 800, bytes: 30_000, format: 'jpeg' },
};

/** A screenful of the roster's grid. */
export const PREVIEWS_A_REQUEST = 9;

const KEY = new RegExp(
  `^members/([a-zA-Z\\d][\\w-]{0,127})/(${Object.keys(FILE_FOLDERS).join('|')})/[a-zA-Z\\d-]{16,64}$`,
);

export const buildFileKey = ({ memberId, folder }, randomName) => `members/${memberId}/${folder}/${randomName}`;

/** Gives `{ memberId, folder }`, or null for anything that is not a file's key. */
export function placeOfFile(key) {
  const [, memberId, folder] = KEY.exec(key) ?? [];
  return memberId ? { memberId, folder } : null;
}

/** A file's name and declared type can be wrong; its first bytes tell. */
export function detectFileType(firstBytes) {
  return Object.keys(FILE_TYPES).find((type) =>
    FILE_TYPES[type].signature.every((byte, place) => firstBytes[place] === byte),
  );
}

export function requireAcceptableFile({ type, size }, { types, whenOther }) {
  if (size === 0) throw new Refusal(t('files.empty'), { reason: 'wrong-type' });
  if (size > LIMITS.fileBytes) {
    const megabytes = Math.ceil((size / MEGABYTE) * 10) / 10;
    throw new Refusal(t('files.tooLarge', { megabytes, max: LIMITS.fileBytes / MEGABYTE }), { reason: 'too-large' });
  }
  if (!types.includes(type)) throw new Refusal(whenOther(), { reason: 'wrong-type' });
}

export function refuseUnreadablePicture() {
  throw new Refusal(t('files.unreadablePicture'), { reason: 'wrong-type' });
}

export const MAX_SAVED_BYTES = 100 * MEGABYTE;

/** Past the cap these folders give way, in this order. The others hold a few files at most, which a casting needs. */
const GIVING_WAY = ['support', 'contract'];

/** Of a phone's saved `{ key, size }`, oldest first: those that no record names, then those past the cap. */
export function chooseFilesToDrop(files, isNamed) {
  const named = files.filter(({ key }) => isNamed(key));
  const dropped = files.filter((file) => !named.includes(file));
  let excess = named.reduce((sum, { size }) => sum + size, 0) - MAX_SAVED_BYTES;
  for (const file of GIVING_WAY.flatMap((folder) => named.filter(({ key }) => placeOfFile(key)?.folder === folder))) {
    if (excess <= 0) break;
    dropped.push(file);
    excess -= file.size;
  }
  return dropped;
}
