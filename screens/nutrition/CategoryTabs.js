import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { t } from '../../functions/shared/language.js';
import { NUTRITION_CATEGORIES } from '../../functions/shared/nutrition.js';

const ICONS = {
  breakfast: 'cafe-outline',
  lunch: 'restaurant-outline',
  dinner: 'moon-outline',
  snack: 'nutrition-outline',
  hydration: 'water-outline',
};

/** In the order of the card's pages. */
export const listCategories = () =>
  Object.entries(NUTRITION_CATEGORIES).map(([category, label]) => ({ category, label, icon: ICONS[category] }));

/** Five `Segments` would overflow a phone, and a swipe could then choose one that is out of sight. */
export function CategoryTabs({ position, onChange }) {
  return (
    <View role="tablist" aria-label={t('nutrition.categories')} style={styles.track}>
      {listCategories().map(({ label, icon }, place) => {
        const isChosen = place === position;
        return (
          <Touchable
            key={label}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(place)}
            style={[styles.tab, isChosen && styles.chosen]}
          >
            <Icon name={icon} tone={isChosen ? 'onBright' : 'accent'} size={20} />
            <Text variant="hint" tone={isChosen ? 'onBright' : 'hint'}>
              {label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  track: { flexDirection: 'row', flexWrap: 'wrap', backgroundColor: colors.surface, borderRadius: radius.medium },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingHorizontal: 2,
    borderRadius: radius.medium,
  },
  chosen: { backgroundColor: colors.accent },
});
