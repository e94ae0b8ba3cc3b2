import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary, CrashedScreen } from '../components/CrashBoundary';
import { ReadMarker } from '../screens/notifications/ReadMarker';
import { useLanguage } from '../src/hooks/useLanguage';

// On web a covered screen keeps its layout: under the stack's own display: none, a list would mount every row.
const IS_WEB = Platform.OS === 'web';
export const PRESENTATION = IS_WEB ? 'transparentModal' : 'card';

function HiddenWhenCovered({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.hidden]}>{children}</View>;
}

/** These follow the language by themselves, and so keep the chosen tab and what was typed. */
const KEEPS_STATE = ['Tabs', 'SignIn'];

/** Keeps a crash to its screen. A new language draws the screen anew, and leaves the stack as it is. */
function Contained({ route, children }) {
  const language = useLanguage();
  return (
    <CrashBoundary key={KEEPS_STATE.includes(route.name) ? route.name : language} Fallback={CrashedScreen}>
      <ReadMarker route={route}>{children}</ReadMarker>
    </CrashBoundary>
  );
}

export const layOutTab = ({ route, children }) => <Contained route={route}>{children}</Contained>;
export const layOutScreen = (screen) =>
  IS_WEB ? <HiddenWhenCovered>{layOutTab(screen)}</HiddenWhenCovered> : layOutTab(screen);

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
