import { memo } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, fontSize, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';

const NARROWEST_TILE = 98;
// "104.5 cm" is too wide for a tile at full size.
const LONGEST_AT_FULL_SIZE = 6;
const LONGEST_NOTE = 15;

const Tile = memo(function Tile({ field, label, shown, beside, onPress }) {
  const minWidth = NARROWEST_TILE * useWindowDimensions().fontScale;
  return (
    <Touchable onPress={() => onPress(field)} style={[styles.tile, { minWidth }]}>
      <Text variant="label">{label}</Text>
      <Text
        variant="figure"
        tone={shown ? 'strong' : 'idle'}
        style={[styles.value, shown.length > LONGEST_AT_FULL_SIZE && styles.long]}
      >
        {shown || '–'}
      </Text>
      <Text variant="hint">{beside.length > LONGEST_NOTE ? beside.replace(' · ', '\n') : beside}</Text>
    </Touchable>
  );
});

/** `tiles` are described measurements. Three stand in a row, or fewer on a narrow phone or with large text. */
export function SizeTiles({ tiles, onPress }) {
  return (
    <View style={styles.grid}>
      {tiles.map((tile) => (
        <Tile key={tile.field} {...tile} onPress={onPress} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
  tile: {
    flexGrow: 1,
    flexBasis: '30%',
    gap: 2,
    paddingVertical: space.sm,
    paddingLeft: 12,
    paddingRight: space.xs,
    backgroundColor: colors.surface,
    borderRadius: radius.medium,
  },
  value: { lineHeight: 27 },
  long: { fontSize: fontSize.heading },
});
