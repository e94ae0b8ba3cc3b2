import { render, screen } from '@testing-library/react-native';
import { clearInitialURL, getLinkingURL } from 'expo-linking';
import App from '../../../App';
import { readLaunchLink, watchLinks } from '../../../src/device/launchLink';
import { endSignIn } from '../../../src/firebase/auth';
import * as unread from '../../../src/hooks/useUnreadCount';
import { openApp, sees, signIn, tap, type, visit } from '../support/app';
import { backend } from '../support/backend';
import { takeComplaints } from '../support/complaints';

function holdLink(link) {
  getLinkingURL.mockReturnValue(link);
  clearInitialURL.mockImplementation(() => getLinkingURL.mockReturnValue(null));
}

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
  holdLink('kulis://settings');
  const member = await backend.addPerson();
  render(<App />);
  await signIn(member);
  await sees('Sign out');

  await endSignIn();
  await signIn(member);
  await screen.findByLabelText('Work');
  expect(screen.queryByText('Sign out')).toBeNull();
});

test('a link outlasts a first drawing that begins again, and one that comes during it is followed', () => {
  holdLink('kulis://settings');
  expect([readLaunchLink(), readLaunchLink()]).toEqual(['kulis://settings', 'kulis://settings']);
  holdLink('kulis://work');
  const follow = jest.fn();
  watchLinks(follow)();
  expect([follow.mock.calls, readLaunchLink()]).toEqual([[['kulis://work']], null]);
});

test('a link to a record that is open further down goes back to it, and reorders nothing', async () => {
  const [first, second] = await backend.addMembers([{ fullName: 'Ada Aksu' }, { fullName: 'Can Demir' }]);
  await openApp(await backend.addStaff());
  for (const { id, email } of [first, second, first]) {
    await visit(`members/${id}`);
    await sees(email);
  }
  expect(screen.queryByText(second.email, { includeHiddenElements: true })).toBeNull();
});

test('a crash is reported once and stays in its tab, which can be tried again', async () => {
  const fault = jest.spyOn(unread, 'useUnreadCount').mockImplementation(() => {
    throw new Error('A fault on Home');
  });
  await openApp(await backend.addPerson());
  await sees('This page could not open');
  fault.mockRestore();
  await tap('Try again');
  await sees('Hello, İpek');
  expect(takeComplaints()).toEqual([expect.stringContaining('A fault on Home')]);
});
