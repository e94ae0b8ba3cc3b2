import { ScrollView, StyleSheet, View } from 'react-native';
import { Tag, TagRow } from './Tag';
import { Text } from './Text';
import { colors, radius } from './theme';
import { Touchable } from './Touchable';

/** One `Tab` for each of `options`, which maps a value to its label. */
function TabChoices({ Tab, options, value, onChange }) {
  return Object.entries(options).map(([option, label]) => (
    <Tab
      key={option}
      role="tab"
      label={label}
      isOn={option === value}
      aria-selected={option === value}
      onPress={() => onChange(option)}
    />
  ));
}

/** `TabChoices` on a track, which scrolls sideways when they do not fit. */
export function Segments({ label, ...choices }) {
  return (
    <View style={styles.track}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.fill}
      >
        <View role="tablist" aria-label={label} style={styles.fill}>
          <TabChoices Tab={Segment} {...choices} />
        </View>
      </ScrollView>
    </View>
  );
}

function Segment({ label, isOn, ...control }) {
  return (
    <Touchable style={[styles.segment, isOn && styles.chosen]} {...control}>
      <Text tone={isOn ? 'onBright' : 'hint'} bold={isOn}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Filters for a list that already sits under `Segments`, whose props it takes. */
export function Chips({ label, ...choices }) {
  return (
    <TagRow role="tablist" aria-label={label}>
      <TabChoices Tab={Tag} {...choices} />
    </TagRow>
  );
}

const styles = StyleSheet.create({
  track: { backgroundColor: colors.surface, borderRadius: radius.pill, overflow: 'hidden' },
  fill: { flexGrow: 1, flexDirection: 'row' },
  segment: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 3,
    borderRadius: radius.pill,
    borderWidth: 4,
    borderColor: colors.surface,
  },
  chosen: { backgroundColor: colors.accent },
});
