import { requireAcceptableFile } from '../../functions/shared/files.js';
import { adoptFile, discardFile } from './files';

/** Takes over the file at `uri` as `{ uri, type, size }`, or discards it and refuses with the cause. */
export async function acceptFile(uri, kind) {
  const file = await adoptFile(uri);
  try {
    requireAcceptableFile(file, kind);
    return file;
  } catch (refusal) {
    discardFile(file.uri);
    throw refusal;
  }
}
