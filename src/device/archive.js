import { strToU8, Zip, ZipPassThrough } from 'fflate';
import { discardFile, readAsBlob } from './files';
import { openGrowingFile } from './growingFile';
import { shareFile } from './share';

const ZIP_TYPE = 'application/zip';

/** Shares a zip of what `fill` adds. Nothing is compressed, since pictures and PDFs already are. */
export async function shareArchive(name, fill) {
  const file = openGrowingFile(ZIP_TYPE);
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    file.append(bytes);
  });
  function add(path, bytes) {
    const entry = new ZipPassThrough(path);
    zip.add(entry);
    entry.push(bytes, true);
  }

  let uri;
  try {
    await fill({
      addText: (path, text) => add(path, strToU8(text)),
      addFile: async (path, from) => add(path, new Uint8Array(await (await readAsBlob(from)).arrayBuffer())),
    });
    zip.end();
    uri = file.close();
    await shareFile({ uri, type: ZIP_TYPE, name: `${name}.zip` });
  } finally {
    discardFile(uri ?? file.close());
  }
}
