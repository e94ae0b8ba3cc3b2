import { Picker } from '@react-native-picker/picker';
import { fireEvent, screen } from '@testing-library/react-native';
import { NativeModules, Platform } from 'react-native';
import { openApp, sees, tap, type, visit } from '../support/app';
import { backend } from '../support/backend';

test('a member signs in and saves a measurement', async () => {
  const member = await backend.addPerson();
  await openApp(member);
  fireEvent.press(screen.getByLabelText('Profile'));
  await tap('Edit measurements');
  await type('Waist', '60,5');
  await tap('Save');
  await sees('Saved');
  expect(await backend.readRecord(`members/${member.id}`)).toMatchObject({ waistCm: 60.5, measuredBy: 'member' });
});

test('the date picker and the picker save a birth date and a gender', async () => {
  const member = await backend.addPerson();
  const justAfterMidnight = new Date(2002, 2, 31, 0, 5);
  await openApp(member);
  await visit('profile/edit/personal');

  if (Platform.OS === 'android') {
    NativeModules.RNCDatePicker.open.mockResolvedValue({
      action: 'dateSetAction',
      timestamp: justAfterMidnight.getTime(),
    });
    await tap(/^Birth date/);
  } else {
    await tap(/^Birth date/);
    fireEvent(screen.UNSAFE_getByProps({ display: 'spinner' }), 'valueChange', {}, justAfterMidnight);
    await tap('Done');
    await tap(/^Gender/);
  }
  fireEvent(screen.UNSAFE_getByType(Picker), 'valueChange', 'female');
  if (Platform.OS === 'ios') await tap('Done');

  await tap('Save');
  await sees('Saved');
  expect(await backend.readRecord(`members/${member.id}`)).toMatchObject({ birthDate: '2002-03-31', gender: 'female' });
});

test("staff save a child's guardian and talents, a note, and the agency's phone", async () => {
  const { id } = await backend.addPerson({ birthDate: `${new Date().getFullYear() - 9}-01-01` });
  await openApp(await backend.addStaff());
  await visit(`members/${id}`);
  await tap('Add a guardian');
  await type('Phone', '0501 234 56 00');
  await tap('Save');
  await tap('Edit work and skills');
  await tap('Actor', 'checkbox');
  await tap('Save');
  await tap('Add a note');
  await type('Note', 'Weekends only.');
  await tap('Save');
  await sees('Weekends only.');
  expect(await backend.readRecord(`members/${id}`)).toMatchObject({
    guardian: { phone: '+905012345600' },
    talents: ['actor'],
  });

  await visit('agency/contact');
  await type('Phone', '0212 234 56 78');
  await tap('Save');
  await sees('Weekends only.');
  expect(await backend.readRecord('agency/contact')).toMatchObject({ phone: '+902122345678' });
});
