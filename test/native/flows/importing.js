import { getDocumentAsync } from 'expo-document-picker';
import { openApp, sees, tap, visit } from '../support/app';
import { backend } from '../support/backend';
import { fileOf } from '../support/disk';

test('staff import a picked sheet, mend a row, and no copy of the file stays on the phone', async () => {
  const staff = await backend.addStaff();
  const file = fileOf(`Ad Soyad;E-posta;Boy\nGökçe Sağır;gokce.${staff.id}@example.com;17`);
  await openApp(staff);
  await visit('import');
  getDocumentAsync.mockResolvedValue({ canceled: false, assets: [{ uri: file.uri, name: 'liste.csv' }] });
  await tap('Choose a file');
  await tap(/^Gökçe Sağır/);
  expect(file.exists).toBe(false);
  await tap('Leave empty');
  await tap('Done');
  await tap('Import 1 person');
  await sees('1 member added');
});
