import { FILE_TYPES } from '../functions/shared/files.js';

const STEM_LENGTH = 60;
/** All but letters of any script, digits and mild punctuation. */
const UNSAFE = /[^\w(),.\u00c0-\u1fff\u3040-\ud7ff-]+/g;

/** A name that any file system takes. An image or PDF ends in the extension of its real `type`; other files keep their own. */
export function safeFileName(name, type) {
  const known = FILE_TYPES[type];
  const [ending = ''] = (known ? /\.(jpe?g|png|pdf)$/i : /\.\w{1,5}$/).exec(name) ?? [];
  const words = name.slice(0, name.length - ending.length).replace(UNSAFE, ' ');
  const stem = words.slice(0, STEM_LENGTH).replace(/^[. ]+|[. ]+$/g, '');
  return `${stem || 'File'}${known ? `.${known.extension}` : ending}`;
}
