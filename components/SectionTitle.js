import { StyleSheet, View } from 'react-native';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { space, TOUCH_SIZE } from './theme';

/** `action` is an icon button's `{ icon, label, onPress }`. */
export function SectionTitle({ title, note, action }) {
  return (
    <View style={styles.line}>
      <View style={styles.words}>
        <Text variant="heading" role="heading" aria-level={2}>
          {title}
        </Text>
        {Boolean(note) && <Text variant="hint">{note}</Text>}
      </View>
      {action && <IconButton {...action} />}
    </View>
  );
}

const styles = StyleSheet.create({
  line: { minHeight: TOUCH_SIZE, flexDirection: 'row', alignItems: 'center', marginBottom: -space.xs },
  words: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: space.sm,
    paddingVertical: space.xs,
  },
});
