// expo-file-system brings its own in-memory disk. Its transfers go through Node's fetch here, and so reach the emulators.
import { File } from 'expo-file-system';

jest.spyOn(File, 'downloadFileAsync').mockImplementation(async (url, file, { headers }) => {
  const response = await fetch(url, { headers });
  if (!response.ok) throw new Error(`Unable to download a file: response has status ${response.status}`);
  file.write(new Uint8Array(await response.arrayBuffer()));
  return file;
});

jest.spyOn(File.prototype, 'upload').mockImplementation(async function upload(url, { httpMethod, headers }) {
  const response = await fetch(url, { method: httpMethod, headers, body: await this.bytes() });
  return { status: response.status, body: await response.text(), headers: Object.fromEntries(response.headers) };
});

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  launchCameraAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(async () => ({ granted: true })),
}));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn(async () => {}) }));
