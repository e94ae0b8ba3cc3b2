// The phone holds the last link until it is cleared. So a link waits for sign-in, and is then followed only once:
// not again after a crash, nor for the next person to sign in.
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

export function takeLaunchLink() {
  const link = getLinkingURL();
  clearInitialURL();
  return link;
}

export function watchLinks(follow) {
  const links = addEventListener('url', ({ url }) => {
    clearInitialURL();
    follow(url);
  });
  return () => links.remove();
}
