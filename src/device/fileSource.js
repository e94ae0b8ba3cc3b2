import { DOCUMENT_FILES, placeOfFile } from '../../functions/shared/files.js';
import { acceptFile } from './acceptFile';
import { downloadInTurn, leaveQueue } from './downloadQueue';
import { closeFile, openSavedFile } from './savedFiles';

/** A stored file as a source for `useLive`. Unless it `isSaved`, it leaves the phone when the read ends. */
export function fileSource(key, { mediaStore, isSaved }) {
  const fetchCopy = async () => acceptFile(await mediaStore.getUrl(key), DOCUMENT_FILES);
  const download = () => downloadInTurn(key, fetchCopy);

  async function open() {
    // A key may come from a link, and becomes part of a path and an address.
    if (!placeOfFile(key)) return null;
    return isSaved ? openSavedFile(key, download) : download();
  }

  return {
    key: `files/${key}`,
    listen(onData, onError) {
      const opening = open();
      opening.then(onData, onError);
      return () => {
        leaveQueue(key);
        opening.then(
          (file) => file && closeFile(file),
          () => {},
        );
      };
    },
  };
}
