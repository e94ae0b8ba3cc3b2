import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '../components/Icon';
import { colors } from '../components/theme';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 60;

/** `unread` maps a tab's name to the count on its badge. */
export function TabBar({ tabs, unread = {} }) {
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
  return (
    <Tabs.Navigator screenOptions={look}>
      {Object.entries(tabs).map(([name, { icon, screen }]) => (
        <Tabs.Screen
          key={name}
          name={name}
          getComponent={screen}
          options={{
            tabBarAccessibilityLabel: unread[name] ? `${name}, ${unread[name]} unread` : name,
            tabBarBadge: unread[name],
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
    fontFamily: 'System',
    fontSize: 11,
    fontWeight: 'bold',
  },
  label: { fontFamily: 'System', fontSize: 11, lineHeight: 15 },
});
