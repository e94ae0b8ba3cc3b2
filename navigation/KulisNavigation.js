import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { colors } from '../components/theme';
import { useSession } from '../contexts/SessionContext';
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
  // A new container for each area, so no screen of one is left under another.
  return useMemo(() => session.isReady && <AreaNavigation key={area.name} area={area} />, [session.isReady, area]);
}

function AreaNavigation({ area }) {
  return (
    <NavigationContainer theme={THEME} linking={linkingOf(area)} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, presentation: covering.presentation }}
        screenLayout={covering.screenLayout}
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
