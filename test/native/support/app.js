import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import App from '../../../App';
import { endSignIn } from '../../../src/firebase/auth';
import { resetCopy } from '../../../src/storage/savedCopy';
import { backend } from './backend';

const complaints = [];

beforeEach(async () => {
  // Live data arrives in its own time, outside act().
  global.IS_REACT_ACT_ENVIRONMENT = false;
  for (const level of ['warn', 'error'])
    jest.spyOn(console, level).mockImplementation((...words) => complaints.push(words.join(' ')));
  await Promise.all([endSignIn(), resetCopy(null)]);
  await backend.resetAgency();
});

afterEach(() => expect(complaints.splice(0)).toEqual([]));

export const tap = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
export const type = async (label, text) => fireEvent.changeText(await screen.findByLabelText(label), text);
export const sees = (words) => screen.findAllByText(words);

/** Follows a deep link, such as `shoots/abc`. */
export function visit(path) {
  const [, onLink] = Linking.addEventListener.mock.calls.findLast(([event]) => event === 'url');
  return act(async () => onLink({ url: `kulis://${path}` }));
}

/** Renders the whole app against the emulators, and signs in through its screen. A warning fails the test. */
export async function openApp({ signInEmail, password }) {
  render(<App />);
  await type('Email', signInEmail);
  await type('Password', password);
  await tap('Sign in');
  await screen.findByLabelText('Work');
}
