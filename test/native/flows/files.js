import { randomUUID } from 'node:crypto';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform } from 'react-native';
import Pdf from 'react-native-pdf';
import { ScreenStackItem } from 'react-native-screens';
import functionMediaStore from '../../../adapters/functionMediaStore';
import localMediaStore from '../../../dev/adapters/localMediaStore';
import { adoptFile, readAsBlob } from '../../../src/device/files';
import { openSavedFile, wipeSavedFiles } from '../../../src/device/savedFiles';
import { shareTextAsFile } from '../../../src/device/share';
import { endSignIn, signInWithPassword } from '../../../src/firebase/auth';
import { dropAllReads } from '../../../src/storage/liveReads';
import { safeFileName } from '../../../utils/fileNames';
import { openApp, sees, tap, visit } from '../support/app';
import { backend } from '../support/backend';
import { emptyDisk, fileOf, filesIn } from '../support/disk';

const PDF = '%PDF-1.4 a setcard';

const newKey = ({ id }, folder) => `members/${id}/${folder}/${randomUUID()}`;
const picking = (content) => ({ canceled: false, assets: [{ uri: fileOf(content).uri, name: 'picked' }] });

beforeEach(emptyDisk);

describe.each([
  ['function-backed', functionMediaStore],
  ['device-local', localMediaStore],
])('the MediaStore contract, %s', (_, store) => {
  let key;
  let otherKey;
  const put = async (at, content) => store.put(at, await readAsBlob(fileOf(content).uri));
  const read = async (at) => new File(await store.getUrl(at)).text();

  beforeEach(async () => {
    const staff = await backend.addStaff();
    await signInWithPassword(staff.signInEmail, staff.password);
    [key, otherKey] = [newKey(staff, 'setcard'), newKey(staff, 'setcard')];
    await put(key, PDF);
  });

  test('each key gives its own bytes, as a copy that the caller may discard', async () => {
    await put(otherKey, `${PDF}, another`);
    new File(await store.getUrl(key)).delete();
    expect([await read(key), await read(otherKey)]).toEqual([PDF, `${PDF}, another`]);
  });

  test('a put can be repeated, and never changes a stored file', async () => {
    await put(key, PDF);
    await Promise.allSettled([put(key, `${PDF}, altered`)]);
    expect(await read(key)).toBe(PDF);
  });

  test('a removed or unknown file has no URL, and removing it again succeeds', async () => {
    for (const missing of [key, key, otherKey]) {
      await store.remove(missing);
      await expect(store.getUrl(missing)).rejects.toMatchObject({ name: 'Refusal' });
    }
  });
});

test('staff upload a PDF setcard; the member views it, shares it and keeps it until sign-out', async () => {
  const [member, staff] = [await backend.addPerson(), await backend.addStaff()];
  const shownPdf = () => waitFor(() => screen.UNSAFE_getByType(Pdf));
  await openApp(staff);
  await visit(`members/${member.id}/setcard`);
  getDocumentAsync.mockResolvedValue(picking(PDF));
  await tap('Upload setcard');
  await sees('Setcard saved');
  const temporaryUri = (await shownPdf()).props.source.uri;
  expect(screen.UNSAFE_getAllByType(ScreenStackItem).at(-1).props.fullScreenSwipeEnabled).toBe(false);
  expect([filesIn(Paths.document), filesIn(Paths.cache)]).toEqual([[], [temporaryUri]]);
  dropAllReads();
  await waitFor(() => expect(filesIn(Paths.cache)).toEqual([]));
  await endSignIn();
  screen.unmount();

  await openApp(member);
  await visit('setcard');
  const viewer = await shownPdf();
  const { source, trustAllCerts } = viewer.props;
  expect([await new File(source.uri).text(), trustAllCerts]).toEqual([PDF, false]);
  const reportNatively = (message) =>
    fireEvent(screen.getByLabelText('Setcard'), 'change', { nativeEvent: { message } });
  reportNatively('loadComplete|2|595|842|[]');
  reportNatively('pageChanged|2|2');
  await sees('Page 2 of 2');
  reportNatively('error|Password required or incorrect password.');
  await sees('This file cannot be shown');

  const shared = new Promise((resolve) =>
    shareAsync.mockImplementationOnce(async (uri, { mimeType }) =>
      resolve([new File(uri).name, new File(uri).textSync(), mimeType]),
    ),
  );
  await tap('Share');
  expect(await shared).toEqual(['İpek Işık setcard.pdf', PDF, 'application/pdf']);

  const { setcardKey } = await backend.readRecord(`members/${member.id}`);
  await act(async () => dropAllReads());
  const download = jest.fn();
  expect(await openSavedFile(setcardKey, download)).toMatchObject({ uri: source.uri, type: 'application/pdf' });
  expect(download).not.toHaveBeenCalled();

  await endSignIn();
  await waitFor(() => expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([]));
});

test('a download that ends after a wipe is not kept', async () => {
  let finish;
  const opening = openSavedFile(newKey({ id: 'ipek' }, 'contract'), () => new Promise((resolve) => (finish = resolve)));
  await waitFor(() => expect(finish).toBeDefined());
  await wipeSavedFiles();
  finish(await adoptFile(fileOf(PDF).uri));
  await expect(opening).rejects.toThrow('session ended');
  expect([...filesIn(Paths.document), ...filesIn(Paths.cache)]).toEqual([]);
});

test('a shared file is deleted once the other app has had time to read it', async () => {
  jest.useFakeTimers();
  await shareTextAsFile({ text: 'Name;Height', type: 'text/csv', name: 'Roster.csv' });
  const justAfter = filesIn(Paths.cache);
  jest.runOnlyPendingTimers();
  jest.useRealTimers();
  expect(justAfter).toHaveLength(Platform.OS === 'android' ? 1 : 0);
  expect(filesIn(Paths.cache)).toEqual([]);
});

test.each([
  ['Sözleşme 2026/27: "yeni"', 'application/pdf', 'Sözleşme 2026 27 yeni.pdf'],
  ['../scan.PDF', 'image/png', 'scan.png'],
  ['???.ics', 'text/calendar', 'File.ics'],
  [`${'ş'.repeat(200)}.csv`, 'text/csv', `${'ş'.repeat(60)}.csv`],
])('a file is shared under a safe name (%#)', (name, type, safe) => {
  expect(safeFileName(name, type)).toBe(safe);
});
