import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Fragment, useMemo } from 'react';
import { colors } from '../components/theme';
import { useSession } from '../contexts/SessionContext';
import { useLanguage, useReportedLanguage } from '../src/hooks/useLanguage';
import { chooseArea, linkingOf } from './areas';
import { covering } from './covering';

const Stack = createNativeStackNavigator();

const THEME = {
  ...DarkTheme,
  colors: { ...DarkTheme.colors, primary: colors.accent, background: colors.canvas, card: colors.surface },
};
const DOCUMENT_TITLE = { formatter: () => 'Kulis' };

export function KulisNavigation() {
  const session = useSession();
  const area = chooseArea(session);
  const isReady = Boolean(useLanguage()) && session.isReady;
  useReportedLanguage();
  // A new container for each area, so no screen of one is left under another.
  return useMemo(() => isReady && <AreaNavigation key={area.name} area={area} />, [isReady, area]);
}

/** Draws a screen anew when the language changes, and leaves the stack as it is. */
function InAppLanguage({ children }) {
  return <Fragment key={useLanguage()}>{children}</Fragment>;
}

function layOutScreen({ children }) {
  const screen = <InAppLanguage>{children}</InAppLanguage>;
  return covering.screenLayout?.({ children: screen }) ?? screen;
}

function AreaNavigation({ area }) {
  return (
    <NavigationContainer theme={THEME} linking={linkingOf(area)} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, presentation: covering.presentation }}
        screenLayout={layOutScreen}
      >
        {Object.entries(area.routes).map(([name, { screen }]) => (
          <Stack.Screen
            key={name}
            name={name}
            getComponent={screen}
            getId={({ params }) => params?.id ?? params?.memberId}
          />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
