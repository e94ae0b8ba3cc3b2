import { act, screen, waitFor } from '@testing-library/react-native';
import { File } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { DeviceEventEmitter, Platform, Share } from 'react-native';
import { openApp, sees, tap, type } from '../support/app';
import { backend } from '../support/backend';

const SEARCH = 'Search by name, or paste a brief';

test('a pasted brief keeps its lines, and its result goes to the share sheet as a workbook and as text', async () => {
  await backend.addPerson({ gender: 'female', heightCm: 178 });
  await openApp(await backend.addStaff());
  await sees('İpek Işık');
  expect(screen.getByLabelText(SEARCH).props).toMatchObject({ multiline: true, submitBehavior: 'blurAndSubmit' });
  await type(SEARCH, 'Kadın\nBoy: 175-180');
  await tap('Find who fits');
  await sees('Height 175–180 cm');

  let workbook;
  shareAsync.mockImplementationOnce(async (uri) => (workbook = { uri, bytes: await new File(uri).bytes() }));
  await tap('Export, import and invite');
  await tap('Export for Excel');
  await waitFor(() => expect(workbook?.uri).toMatch(/members-[\d-]+\.xlsx$/));
  expect(String.fromCharCode(...workbook.bytes.slice(0, 2))).toBe('PK');
  await tap('Done');

  const share = jest.spyOn(Share, 'share').mockResolvedValueOnce({});
  await tap('Tick İpek Işık', 'checkbox');
  await tap('Review');
  await sees('Ticked');
  if (Platform.OS === 'android') await act(async () => DeviceEventEmitter.emit('hardwareBackPress'));
  else await tap('Back to the results');
  await sees('Height 175–180 cm');
  await tap('Send to client');
  await sees(/^The agency.s phone and email are not set/);
  await tap('Share as text');
  expect(share).toHaveBeenLastCalledWith({ message: expect.stringMatching(/^Shortlist\n\n1\. İpek Işık\n178\n/) });
});
