import { Linking } from 'react-native';

let isTaken = false;

/** Gives the link that started the app, once. The phone would repeat it after a crash, and to the next to sign in. */
export function takeLaunchLink() {
  if (isTaken) return null;
  isTaken = true;
  return Linking.getInitialURL();
}
