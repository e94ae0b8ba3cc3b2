import { DOCUMENT_FILES, requireAcceptableFile } from '../../functions/shared/files.js';
import { downloadInTurn, leaveQueue } from './downloadQueue';
import { adoptFile } from './files';
import { closeFile, openSavedFile } from './savedFiles';

/** A stored file as a source for `useLive`. Unless it `isSaved`, it leaves the phone when the read ends. */
export function fileSource(key, { mediaStore, isSaved }) {
  async function fetchCopy() {
    const file = await adoptFile(await mediaStore.getUrl(key));
    requireAcceptableFile(file, DOCUMENT_FILES);
    return file;
  }
  const download = () => downloadInTurn(key, fetchCopy);

  return {
    key: `files/${key}`,
    listen(onData, onError) {
      const opening = isSaved ? openSavedFile(key, download) : download();
      opening.then(onData, onError);
      return () => {
        leaveQueue(key);
        opening.then(closeFile, () => {});
      };
    },
  };
}
