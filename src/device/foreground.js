import { AppState } from 'react-native';

export const isInBackground = () => AppState.currentState === 'background';

/** Reports each move of the app to the front or the back, until the function that this gives is called. */
export function watchAppState(onChange) {
  const changes = AppState.addEventListener('change', onChange);
  return () => changes.remove();
}

/** The same, for its returns to the front alone. */
export const watchForeground = (onReturn) => watchAppState((state) => state === 'active' && onReturn());
