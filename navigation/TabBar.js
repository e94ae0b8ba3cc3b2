import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { colors, SYSTEM_FONT } from '../components/theme';
import { t } from '../functions/shared/language.js';
import { useLanguage } from '../src/hooks/useLanguage';
import { layOutTab } from './screenLayouts';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 60;

const nameTab = (name) => t(`kit.tabs.${name}`);

/**
 * `badges` maps a tab's name to the `count` on it, and the `params` with which the tab shows what is counted.
 * A tab's `badgeWords` say what that is, if not unread news.
 */
export function TabBar({ tabs, badges = {} }) {
  useLanguage();
  const { bottom } = useSafeAreaInsets();
  const look = {
    headerShown: false,
    tabBarActiveTintColor: colors.accent,
    tabBarInactiveTintColor: colors.idle,
    tabBarAllowFontScaling: false,
    tabBarLabelPosition: 'below-icon',
    tabBarLabelStyle: styles.label,
    tabBarBadgeStyle: styles.badge,
    tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
  };
  const followBadge = ({ navigation, route: { name } }) => ({
    tabPress(press) {
      if (!badges[name]) return;
      press.preventDefault();
      navigation.navigate(name, badges[name].params);
    },
  });
  return (
    <Tabs.Navigator screenOptions={look} screenListeners={followBadge} screenLayout={layOutTab}>
      {Object.entries(tabs).map(([name, { icon, screen, badgeWords = 'kit.unreadTab' }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={screen}
          options={{
            title: nameTab(name),
            tabBarAccessibilityLabel: badges[name]
              ? t(badgeWords, { tab: nameTab(name), badge: badges[name].count })
              : nameTab(name),
            tabBarBadge: badges[name]?.count,
            tabBarIcon: ({ focused }) => (
              <Icon name={focused ? icon : `${icon}-outline`} tone={focused ? 'accent' : 'idle'} size={24} />
            ),
          }}
        />
      ))}
    </Tabs.Navigator>
  );
}

const styles = StyleSheet.create({
  bar: { backgroundColor: colors.surface, borderTopWidth: 0, paddingTop: 3 },
  badge: {
    backgroundColor: colors.danger,
    color: colors.onBright,
    fontFamily: SYSTEM_FONT,
    fontSize: 11,
    fontWeight: 'bold',
  },
  label: { fontFamily: SYSTEM_FONT, fontSize: 11, lineHeight: 15 },
});
