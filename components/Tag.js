import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { Touchable } from './Touchable';

/** A small pill to add, remove or tick one thing. Its touch area is taller than it looks. */
export function Tag({ label, icon, isOn, ...control }) {
  return (
    <Touchable style={styles.target} {...control}>
      <View style={[styles.pill, isOn && styles.on]}>
        <Text variant={isOn ? 'strong' : 'body'}>{label}</Text>
        {Boolean(icon) && <Icon name={icon} size={16} />}
      </View>
    </Touchable>
  );
}

/** Tags wrap, so that none is out of sight. */
export function TagRow(props) {
  return <View style={styles.row} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  target: { justifyContent: 'center', maxWidth: '100%', paddingVertical: 4 },
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    paddingHorizontal: 12,
    paddingVertical: 7,
    backgroundColor: colors.raised,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.raised,
  },
  on: { backgroundColor: colors.tint, borderColor: colors.accent },
});
