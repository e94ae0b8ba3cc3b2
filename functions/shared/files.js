import { LIMITS } from './limits.js';
import { Refusal } from './refusal.js';

export const MEGABYTE = 1024 * 1024;
export const PDF_TYPE = 'application/pdf';

export const FILE_TYPES = {
  'image/jpeg': { extension: 'jpg', signature: [0xff, 0xd8, 0xff] },
  'image/png': { extension: 'png', signature: [0x89, 0x50, 0x4e, 0x47] },
  [PDF_TYPE]: { extension: 'pdf', signature: [0x25, 0x50, 0x44, 0x46] },
};

export const IMAGE_FILES = { types: ['image/jpeg', 'image/png'], label: 'JPEG or PNG' };
export const DOCUMENT_FILES = { types: Object.keys(FILE_TYPES), label: 'JPEG, PNG or PDF' };

/** A folder that `holdsOne` has one current file, which the next replaces. */
export const FILE_FOLDERS = {
  photo: { accepts: IMAGE_FILES, memberWrites: true, holdsOne: true },
  setcard: { accepts: DOCUMENT_FILES, memberWrites: false, holdsOne: true },
  contract: { accepts: DOCUMENT_FILES, memberWrites: false, holdsOne: false },
  support: { accepts: IMAGE_FILES, memberWrites: true, holdsOne: false },
};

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

export function requireAcceptableFile({ type, size }, { types, label }) {
  if (size === 0) throw new Refusal('This file is empty. Choose another.', { reason: 'wrong-type' });
  if (size > LIMITS.fileBytes) {
    const megabytes = Math.ceil((size / MEGABYTE) * 10) / 10;
    throw new Refusal(`This file is ${megabytes} MB. Choose one of at most ${LIMITS.fileBytes / MEGABYTE} MB.`, {
      reason: 'too-large',
    });
  }
  if (!types.includes(type))
    throw new Refusal(`This file is not a ${label}. Choose another.`, { reason: 'wrong-type' });
}
