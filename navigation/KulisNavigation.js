import { DarkTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { Gradually } from '../components/Gradually';
import { colors } from '../components/theme';
import { useSession } from '../contexts/SessionContext';
import { useLanguage, useReportedLanguage } from '../src/hooks/useLanguage';
import { chooseArea, linkingOf } from './areas';
import { layOutScreen, PRESENTATION } from './screenLayouts';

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
  return useMemo(
    () =>
      isReady && (
        <Gradually>
          <AreaNavigation key={area.name} area={area} />
        </Gradually>
      ),
    [isReady, area],
  );
}

const recordIdOf = ({ params }) => params?.id ?? params?.memberId;

/**
 * A link, banner or tap to a record that is open further down goes back to it. The router would lift it to the top,
 * and a reordered native stack stops taking touches on Android.
 */
const withoutReordering = (router) => ({
  getStateForAction(state, action, options) {
    const opensRecord = action.type === 'NAVIGATE' && recordIdOf(action.payload) !== undefined;
    const payload = opensRecord ? { ...action.payload, pop: true } : action.payload;
    return router.getStateForAction(state, { ...action, payload }, options);
  },
});

function AreaNavigation({ area }) {
  return (
    <NavigationContainer theme={THEME} linking={linkingOf(area)} documentTitle={DOCUMENT_TITLE}>
      <Stack.Navigator
        screenOptions={{ headerShown: false, presentation: PRESENTATION }}
        screenLayout={layOutScreen}
        UNSTABLE_router={withoutReordering}
      >
        {Object.entries(area.routes).map(([name, { screen }]) => (
          <Stack.Screen key={name} name={name} getComponent={screen} getId={recordIdOf} />
        ))}
      </Stack.Navigator>
    </NavigationContainer>
  );
}
