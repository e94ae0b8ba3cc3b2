import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';
import { bindSizes } from '../../functions/shared/measurements/show.js';

const NAME_WIDTH = 88;

/** Described measurements as a table: the name, then the value with the other system beside it. */
export function SizeLines({ lines }) {
  const width = NAME_WIDTH * Math.min(useWindowDimensions().fontScale, 2);
  return lines.map(({ field, label, shown, beside }, place) => (
    <View key={field} accessible style={[styles.line, place > 0 && styles.ruled]}>
      <Text variant="label" style={[styles.name, { width }]}>
        {label}
      </Text>
      <View style={styles.values}>
        <Text variant={shown ? 'heading' : 'body'} tone={shown ? 'strong' : 'hint'} selectable>
          {shown || t('measurements.notSet')}
        </Text>
        {Boolean(beside) && <Text variant="hint">{bindSizes(beside)}</Text>}
      </View>
    </View>
  ));
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'baseline', gap: space.sm },
  ruled: { paddingTop: space.sm, borderTopWidth: 1, borderTopColor: colors.divider },
  name: { flexShrink: 0 },
  values: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    justifyContent: 'space-between',
    columnGap: space.sm,
  },
});
