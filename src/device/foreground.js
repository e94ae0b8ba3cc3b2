import { AppState } from 'react-native';

/** Reports each return of the app to the front, until the function that this gives is called. */
export function watchForeground(onReturn) {
  const changes = AppState.addEventListener('change', (state) => state === 'active' && onReturn());
  return () => changes.remove();
}
