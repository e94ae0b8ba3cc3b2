import { ScrollView, StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { Touchable } from './Touchable';

/** `options` maps each value to its label. The track scrolls sideways when they do not fit. */
export function Segments({ label, options, value, onChange }) {
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <View role="tablist" aria-label={label} style={styles.fill}>
          {Object.entries(options).map(([option, name]) => {
            const isChosen = option === value;
            return (
              <Touchable
                key={option}
                role="tab"
                aria-selected={isChosen}
                onPress={() => onChange(option)}
                style={[styles.segment, isChosen && styles.chosen]}
              >
                <Text tone={isChosen ? 'onBright' : 'hint'} bold={isChosen}>
                  {name}
                </Text>
              </Touchable>
            );
          })}
        </View>
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.surface, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: space.sm,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accent },
});
