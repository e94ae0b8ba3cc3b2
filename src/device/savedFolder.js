// Where saved files lie on a phone. savedFiles.js decides what goes in and out.
import { Directory, File, Paths } from 'expo-file-system';
import { Platform } from 'react-native';
import BlobUtil from 'react-native-blob-util';
import { FILE_TYPES } from '../../functions/shared/files.js';
import { deleteIfThere, temporaryFile, wipeTemporaryFiles } from './files';

// Not the cache, which the system may empty on the way to a casting.
const savedFolder = () => new Directory(Paths.document, 'saved');
const savedFile = (name, extension) => new File(savedFolder(), `${name}.${extension}`);

/** The move is synchronous, so no wipe can come between a caller's check and it, and no file is ever half there. */
async function moveIn(source, file) {
  file.parentDirectory.create({ intermediates: true, idempotent: true });
  source.moveSync(file, { overwrite: true });
  // Android backs up nothing of the app.
  if (Platform.OS === 'ios') await BlobUtil.ios.excludeFromBackupKey(savedFolder().uri.replace('file://', ''));
}

export async function findFile(name) {
  const fileOf = (type) => savedFile(name, FILE_TYPES[type].extension);
  const type = Object.keys(FILE_TYPES).find((candidate) => fileOf(candidate).exists);
  return type && { uri: fileOf(type).uri, type, isSaved: true };
}

export async function keepFile(name, { uri, type }) {
  const file = savedFile(name, FILE_TYPES[type].extension);
  await moveIn(new File(uri), file);
  return { uri: file.uri, type, isSaved: true };
}

export async function findText(name) {
  const file = savedFile(name, 'txt');
  return file.exists ? file.text() : undefined;
}

export async function keepText(name, text) {
  const draft = temporaryFile('draft.txt');
  draft.write(text);
  await moveIn(draft, savedFile(name, 'txt'));
}

const filesUnder = (folder) => folder.list().flatMap((entry) => (entry instanceof File ? entry : filesUnder(entry)));

/** `{ name, size, remove() }` for each, oldest first. */
export async function listFolder() {
  const files = savedFolder().exists ? filesUnder(savedFolder()) : [];
  return files
    .sort((a, b) => a.modificationTime - b.modificationTime)
    .map((file) => ({
      name: file.uri.replace(/^.*\/saved\/|\.\w+$/g, ''),
      size: file.size,
      remove: () => deleteIfThere(file),
    }));
}

export async function emptyFolder() {
  deleteIfThere(savedFolder());
  wipeTemporaryFiles();
}
