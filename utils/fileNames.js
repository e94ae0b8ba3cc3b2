import { FILE_TYPES } from '../functions/shared/files.js';

const STEM_LENGTH = 60;

/** A name that any file system takes. An image or PDF ends in the extension of its real `type`; other files keep their own. */
export function safeFileName(name, type) {
  const known = FILE_TYPES[type];
  const [ending = ''] = (known ? /\.(jpe?g|png|pdf)$/i : /\.\w{1,5}$/).exec(name) ?? [];
  const words = name.slice(0, name.length - ending.length).replace(/[^\p{L}\p{M}\p{N}_(),.-]+/gu, ' ');
  const stem = [...words]
    .slice(0, STEM_LENGTH)
    .join('')
    .replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'File'}${known ? `.${known.extension}` : ending}`;
}
