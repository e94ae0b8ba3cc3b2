import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { Touchable } from './Touchable';

/** Filters for a list that already sits under `Segments`, whose props it takes. */
export function Chips({ label, options, value, onChange }) {
  return (
    <View role="tablist" aria-label={label} style={styles.chips}>
      {Object.entries(options).map(([option, name]) => {
        const isChosen = option === value;
        return (
          <Touchable
            key={option}
            role="tab"
            aria-selected={isChosen}
            onPress={() => onChange(option)}
            style={styles.target}
          >
            <View style={[styles.chip, isChosen && styles.chosen]}>
              <Text tone={isChosen ? 'strong' : 'hint'}>{name}</Text>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.sm },
  target: { justifyContent: 'center', paddingVertical: space.xs },
  chip: {
    paddingHorizontal: space.md,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.raised,
  },
  chosen: { backgroundColor: colors.tint, borderColor: colors.accent },
});
