import { render, screen } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import App from '../../../App';
import { endSignIn } from '../../../src/firebase/auth';
import * as unread from '../../../src/hooks/useUnreadCount';
import { sees, signIn, tap, type } from '../support/app';
import { backend } from '../support/backend';
import { takeComplaints } from '../support/complaints';

test('the signed-out and forced-change screens render with no warning', async () => {
  const member = await backend.addPerson({ mustChangePassword: true });
  render(<App />);
  await tap(/^Forgot/);
  await type('Email', member.signInEmail);
  await tap(/^Send/);
  await tap(/sign in$/);
  await signIn(member);
  await sees(/^Welcome\. Replace the temporary password/);
});

test('a link that started the app waits for sign-in, and is followed only once', async () => {
  let held = 'kulis://settings';
  getLinkingURL.mockImplementation(() => held);
  clearInitialURL.mockImplementation(() => (held = null));
  const member = await backend.addPerson();
  render(<App />);
  await signIn(member);
  await sees('Sign out');

  await endSignIn();
  await signIn(member);
  await screen.findByLabelText('Work');
  expect(screen.queryByText('Sign out')).toBeNull();
});

test('a crash is reported once, and the app starts again', async () => {
  const fault = jest.spyOn(unread, 'useUnreadCount').mockImplementation(() => {
    throw new Error('A fault on Home');
  });
  render(<App />);
  await signIn(await backend.addPerson());
  await sees('Kulis ran into a problem');
  fault.mockRestore();
  await tap('Start again');
  await screen.findByLabelText('Work');
  expect(takeComplaints()).toEqual([expect.stringContaining('A fault on Home')]);
});
