import { BottomTabBar, createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { StyleSheet, Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Gradually } from '../components/Gradually';
import { Icon } from '../components/Icon';
import { colors, radius } from '../components/theme';
import { t } from '../functions/shared/language.js';
import { useLanguage } from '../src/hooks/useLanguage';
import { layOutTab } from './screenLayouts';

const Tabs = createBottomTabNavigator();
const BAR_HEIGHT = 60;

const nameTab = (name) => t(`kit.tabs.${name}`);

/** The count follows the word, as in the tab's spoken name. The navigator's own badge would come before it. */
function TabLabel({ name, color, count }) {
  return (
    <>
      <Text allowFontScaling={false} numberOfLines={1} style={[styles.label, { color }]}>
        {nameTab(name)}
      </Text>
      {Boolean(count) && (
        <Text allowFontScaling={false} style={styles.badge}>
          {count}
        </Text>
      )}
    </>
  );
}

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
    tabBarLabelPosition: 'below-icon',
    tabBarStyle: [styles.bar, { height: BAR_HEIGHT + bottom }],
  };
  const followBadge = ({ navigation, route: { name } }) => ({
    tabPress(press) {
      if (!badges[name]) return;
      press.preventDefault();
      navigation.navigate(name, badges[name].params);
    },
  });
  // The bar's room is kept, and its tabs follow the first screen.
  const renderBar = (bar) => (
    <View style={[styles.room, { height: BAR_HEIGHT + bottom }]}>
      <Gradually>
        <BottomTabBar {...bar} />
      </Gradually>
    </View>
  );
  return (
    <Tabs.Navigator tabBar={renderBar} screenOptions={look} screenListeners={followBadge} screenLayout={layOutTab}>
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
            tabBarLabel: ({ color }) => <TabLabel name={name} color={color} count={badges[name]?.count} />,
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
  room: { backgroundColor: colors.surface },
  bar: { backgroundColor: colors.surface, borderTopWidth: 0, paddingTop: 3 },
  badge: {
    position: 'absolute',
    top: 2,
    left: '50%',
    marginLeft: 2,
    minWidth: 18,
    paddingHorizontal: 4,
    borderRadius: radius.pill,
    overflow: 'hidden',
    backgroundColor: colors.danger,
    color: colors.onBright,
    fontSize: 11,
    lineHeight: 18,
    textAlign: 'center',
    fontWeight: 'bold',
  },
  label: { fontWeight: '500', fontSize: 11, lineHeight: 15 },
});
