// The phone holds the last link until it is cleared. So a link waits for sign-in, and is then followed only once:
// not again after a crash, nor for the next person to sign in.
import { addEventListener, clearInitialURL, getLinkingURL } from 'expo-linking';

let launchLink = null;

/** It clears nothing, since React may throw a first drawing away and begin again. */
export const readLaunchLink = () => (launchLink = getLinkingURL());

export function watchLinks(follow) {
  function take(url) {
    clearInitialURL();
    if (url) follow(url);
  }
  // Another may have come while the first screen was being drawn.
  const held = getLinkingURL();
  take(held !== launchLink && held);
  const links = addEventListener('url', ({ url }) => take(url));
  return () => links.remove();
}
