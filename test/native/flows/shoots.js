import { screen } from '@testing-library/react-native';
import browser from 'expo-web-browser/build/ExpoWebBrowser';
import { Linking, Platform, Share } from 'react-native';
import { openApp, sees, tap } from '../support/app';
import { backend } from '../support/backend';

test("a call sheet is answered, and reaches the phone's maps, dialler, browser and share sheet", async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.sharedAction });
  const member = await backend.addPerson();
  await backend.addShoot(await backend.addStaff(), {
    memberIds: [member.id],
    location: 'Studio 4',
    contactPhone: '0501 234 56 01',
    prepNotes: '- Dry hair',
    photoLinks: [{ url: 'photos.example.com/set/7', label: 'Finals' }],
  });
  await openApp(member);
  await tap('See the booking');
  await tap("Got it, I'll be there");
  await sees('The agency knows you have seen this');
  await tap('Dry hair', 'checkbox');
  await screen.findByRole('checkbox', { checked: true });

  await tap('Directions');
  await tap('Call set');
  const maps = Platform.OS === 'android' ? 'geo:0,0?q=Studio%204' : 'https://maps.apple.com/?q=Studio%204';
  expect(Linking.openURL.mock.calls).toEqual([[maps], ['tel:+905012345601']]);
  await tap(/Finals/, 'link');
  expect(browser.openBrowserAsync.mock.calls[0][0]).toBe('https://photos.example.com/set/7');
  await tap('Share details');
  expect(share.mock.calls[0][0].message).toContain('call 09:00 Istanbul time');
});
