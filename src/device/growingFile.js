import { randomUUID } from 'expo-crypto';
import { FileMode } from 'expo-file-system';
import { temporaryFile } from './files';

/** A temporary file that is written piece by piece, so it need not fit in memory. `close` gives its URI. */
export function openGrowingFile() {
  const file = temporaryFile(randomUUID());
  file.create();
  const handle = file.open(FileMode.WriteOnly);
  return {
    append: (bytes) => handle.writeBytes(bytes),
    close() {
      handle.close();
      return file.uri;
    },
  };
}
