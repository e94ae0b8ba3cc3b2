import { act, screen, waitFor } from '@testing-library/react-native';
import * as Notifications from 'expo-notifications';
import { Platform } from 'react-native';
import mediaStore from '../../../adapters/functionMediaStore';
import noPush from '../../../adapters/noPush';
import * as AdaptersContext from '../../../contexts/AdaptersContext';
import { openApp, sees, tap, visit } from '../support/app';
import { backend } from '../support/backend';

const tokenOf = async ({ id }) => (await backend.readRecord(`members/${id}`)).pushToken;

test('push asks for permission, shows a banner that opens its target, and can be turned off', async () => {
  const member = await backend.addPerson();
  const staff = await backend.addStaff();
  await openApp(member);
  await visit('settings');
  expect(Notifications.setNotificationHandler).not.toHaveBeenCalled();

  Notifications.requestPermissionsAsync.mockResolvedValueOnce({ granted: false });
  await tap(/Push notifications/, 'switch');
  await sees('Open Settings');
  expect(await tokenOf(member)).toBeUndefined();

  await tap(/Push notifications/, 'switch');
  await sees('On for this phone');
  expect(await tokenOf(member)).toMatch(/^local:/);
  expect(Notifications.setNotificationChannelAsync).toHaveBeenCalledTimes(Platform.OS === 'android' ? 2 : 0);

  await waitFor(() => expect(Notifications.addNotificationResponseReceivedListener).toHaveBeenCalled());
  await backend.actAs(staff, 'askForFresh', { topic: 'sizes', memberIds: [member.id] });
  await waitFor(() => expect(Notifications.scheduleNotificationAsync).toHaveBeenCalledTimes(1));
  const [request] = Notifications.scheduleNotificationAsync.mock.lastCall;
  expect(request.content.title).toBe('The agency asks you to check your sizes');
  expect(Object.values(request.content.data).every((value) => typeof value === 'string')).toBe(true);

  const [onResponse] = Notifications.addNotificationResponseReceivedListener.mock.lastCall;
  await act(async () => onResponse({ notification: { request } }));
  await sees('The agency needs your sizes');
  await screen.findByLabelText('Notifications');

  await visit('settings');
  await tap(/Push notifications/, 'switch');
  await sees('Off for this phone');
  expect(await tokenOf(member)).toBeNull();
  expect(Notifications.setNotificationHandler).toHaveBeenLastCalledWith(null);
});

test('with no adapter, the toggle says that push is not set up', async () => {
  const adapters = jest.spyOn(AdaptersContext, 'useAdapters').mockReturnValue({ mediaStore, pushService: noPush });
  await openApp(await backend.addPerson());
  await visit('settings');
  await sees(/^Push is not set up/);
  expect(screen.getByRole('switch', { name: /Push notifications/ })).toBeDisabled();
  adapters.mockRestore();
});
