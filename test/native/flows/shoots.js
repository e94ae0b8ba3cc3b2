import { screen } from '@testing-library/react-native';
import browser from 'expo-web-browser/build/ExpoWebBrowser';
import { Linking, Platform, Share } from 'react-native';
import { openApp, sees, tap, type, visit } from '../support/app';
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
  await tap("I'll be there");
  await sees('The agency knows you are coming');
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

test('on the day, a member says she is late, rings the agency, and then cannot make it', async () => {
  const [staff, member] = [await backend.addStaff(), await backend.addPerson()];
  await backend.actAs(staff, 'saveAgencyContact', { changes: { phone: '0501 234 56 00' } });
  const shoot = await backend.addShoot(staff, { ...(await backend.callIn(60)), memberIds: [member.id] });
  await backend.answer(member, shoot);
  await openApp(member);
  await tap('Running late');
  await tap('Call agency');
  expect(Linking.openURL.mock.calls).toEqual([['tel:+905012345600']]);
  await tap('20 min', 'tab');
  await tap('Tell the agency');
  await sees('The agency knows you will be 20 minutes late');

  await tap('Open call sheet');
  await tap("I can't make it");
  await type('Reason', 'The ferries are off');
  await tap('Tell the agency');
  await screen.findByRole('button', { name: 'I can make it after all' });
  expect(await backend.bookingOf(member, shoot)).toMatchObject({ answer: 'no', reason: 'The ferries are off' });
});

test('a tap on a free day and Save mark it as unavailable', async () => {
  await openApp(await backend.addPerson());
  await visit('work');
  await tap('Next month');
  await tap(/^\w+ 15 /);
  await tap('Save');
  await screen.findByRole('button', { name: /^\w+ 15 .*, Unavailable$/ });
  const [{ firstDay, lastDay }] = await backend.readAll('daysOff');
  expect([firstDay.slice(8), lastDay]).toEqual(['15', firstDay]);
});
