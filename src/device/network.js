import NetInfo from '@react-native-community/netinfo';

/** Reports whether the phone has a network. Unknown counts as yes. */
export function watchNetwork(onChange) {
  // NetInfo would ping a Google address; Firestore already tells us whether our own server answers.
  NetInfo.configure({ reachabilityShouldRun: () => false });
  return NetInfo.addEventListener(({ isConnected }) => onChange(isConnected !== false));
}
