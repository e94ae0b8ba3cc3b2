import { randomUUID } from 'expo-crypto';
import { File, Paths } from 'expo-file-system';
import { deleteIfThere, temporaryFile } from '../../src/device/files';
import { defineMediaStore } from '../../src/device/mediaStore';

const fileAt = (key) => new File(Paths.document, 'local-media', key);

/** Keeps files on this device alone: KULIS_MEDIA_ADAPTER=dev/adapters/localMediaStore.js npm start */
export default defineMediaStore({
  async put(key, blob) {
    const bytes = new Uint8Array(await blob.arrayBuffer());
    const file = fileAt(key);
    if (file.exists) return;
    file.create({ intermediates: true });
    file.write(bytes);
  },

  async getUrl(key) {
    const copy = temporaryFile(randomUUID());
    await fileAt(key).copy(copy);
    return copy.uri;
  },

  remove: (key) => deleteIfThere(fileAt(key)),
});
