import { detectFileType } from '../../functions/shared/files.js';

export const discardFile = (uri) => URL.revokeObjectURL(uri);

export const readAsBlob = async (uri) => (await fetch(uri)).blob();

export async function adoptFile(uri) {
  const blob = await readAsBlob(uri);
  discardFile(uri);
  const type = detectFileType(new Uint8Array(await blob.slice(0, 4).arrayBuffer()));
  // A browser treats a blob by its declared type, so that has to be the real one.
  return { uri: URL.createObjectURL(blob.slice(0, blob.size, type)), type, size: blob.size };
}

export async function readAsDataUri({ uri }) {
  const reader = new FileReader();
  reader.readAsDataURL(await readAsBlob(uri));
  return new Promise((resolve, reject) => {
    reader.onload = () => resolve(reader.result);
    reader.onerror = () => reject(reader.error);
  });
}

export async function uploadBlob(url, blob, headers) {
  const response = await fetch(url, { method: 'PUT', headers, body: blob });
  return { status: response.status, body: await response.text() };
}

export async function downloadFile(url, headers) {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`The download failed with status ${response.status}.`);
  return URL.createObjectURL(await response.blob());
}
