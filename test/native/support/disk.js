import { randomUUID } from 'node:crypto';
import { File, Paths } from 'expo-file-system';

export const filesIn = (folder) =>
  folder.list().flatMap((entry) => (entry instanceof File ? entry.uri : filesIn(entry)));

export function fileOf(content) {
  const file = new File(Paths.cache, randomUUID());
  file.write(content);
  return file;
}

export function emptyDisk() {
  for (const folder of [Paths.cache, Paths.document]) folder.list().forEach((entry) => entry.delete());
}
