import { StyleSheet, View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Tag, TagRow } from '../../../components/Tag';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../functions/shared/language.js';
import { describeRosterFilters } from '../../../functions/shared/roster/filters.js';
import { BriefAtHand, nameRole } from './BriefCard';

/** Its words open the filter, and its cross removes it. */
function FilterChip({ words, onChange, onRemove }) {
  return (
    <View style={styles.chip}>
      <View style={styles.pill} />
      <Touchable aria-label={t('roster.filters.change', { words })} style={styles.words} onPress={onChange}>
        <Text variant="strong">{words}</Text>
      </Touchable>
      <Touchable aria-label={t('roster.filters.remove', { words })} style={styles.cross} onPress={onRemove}>
        <Icon name="close" size={16} />
      </Touchable>
    </View>
  );
}

/** The filters in force, under the brief that they came from. `search` is from `useRosterSearch`. */
export function FilterChips({ search: { filters, brief, applyBrief, removeFilter, openFilters, showEveryone } }) {
  const inForce = describeRosterFilters(filters);
  if (!brief && inForce.length === 0) return null;
  return (
    <View style={styles.all}>
      {brief && <BriefAtHand brief={brief} />}
      <TagRow>
        {inForce.map(({ name, words }) => (
          <FilterChip key={name} words={words} onChange={() => openFilters(name)} onRemove={() => removeFilter(name)} />
        ))}
        {brief?.roles.map(
          (_, place) =>
            place !== brief.role && (
              <Tag key={place} label={nameRole(place)} icon="arrow-forward" onPress={() => applyBrief(brief, place)} />
            ),
        )}
        {(brief || inForce.length > 1) && <Tag label={t('roster.filters.clear')} onPress={showEveryone} />}
      </TagRow>
    </View>
  );
}

// The cross's touch area also takes the gap to the next chip.
const GAP = 8;

const styles = StyleSheet.create({
  all: { gap: space.xs },
  chip: { flexDirection: 'row', maxWidth: '100%', marginRight: -GAP },
  pill: {
    position: 'absolute',
    top: 4,
    bottom: 4,
    left: 0,
    right: GAP,
    backgroundColor: colors.tint,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  words: { flexShrink: 1, justifyContent: 'center', paddingLeft: 12, paddingVertical: 12 },
  cross: { justifyContent: 'center', paddingLeft: GAP },
});
