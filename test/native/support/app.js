import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../App';
import { endSignIn } from '../../../src/firebase/auth';
import { resetCopy } from '../../../src/storage/savedCopy';
import { backend } from './backend';

beforeEach(async () => {
  // Live data arrives in its own time, outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  await Promise.all([endSignIn(), resetCopy(null)]);
  await backend.resetAgency();
});

export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const sees = (words) => screen.findAllByText(words);

/** Follows a deep link, such as `shoots/abc`. */
export function visit(path) {
  const [, onLink] = Linking.addEventListener.mock.calls.findLast(([event]) => event === 'url');
  return act(async () => onLink({ url: `kulis://${path}` }));
}

export async function signIn({ signInEmail, password }) {
  await type('Email', signInEmail);
  await type('Password', password);
  await tap('Sign in');
}

/** Renders the whole app against the emulators, and signs in through its screen. */
export async function openApp(person) {
  render(<App />);
  await signIn(person);
  await screen.findByLabelText(/^Work(,|$)/);
}
