import { useIsFocused } from '@react-navigation/native';
import { Platform, StyleSheet, View } from 'react-native';
import { CrashBoundary, CrashedScreen } from '../components/CrashBoundary';
import { useLanguage } from '../src/hooks/useLanguage';

// On web a covered screen keeps its layout: under the stack's own display: none, a list would mount every row.
const IS_WEB = Platform.OS === 'web';
export const PRESENTATION = IS_WEB ? 'transparentModal' : 'card';

function HiddenWhenCovered({ children }) {
  return <View style={[styles.screen, !useIsFocused() && styles.hidden]}>{children}</View>;
}

/** Keeps a crash to its screen. A new language draws the screen anew, and leaves the stack as it is. */
function StackScreen({ children }) {
  const screen = (
    <CrashBoundary key={useLanguage()} Fallback={CrashedScreen}>
      {children}
    </CrashBoundary>
  );
  return IS_WEB ? <HiddenWhenCovered>{screen}</HiddenWhenCovered> : screen;
}

export const layOutScreen = ({ children }) => <StackScreen>{children}</StackScreen>;
export const layOutTab = ({ children }) => <CrashBoundary Fallback={CrashedScreen}>{children}</CrashBoundary>;

const styles = StyleSheet.create({
  screen: { flex: 1 },
  hidden: { visibility: 'hidden' },
});
