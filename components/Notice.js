import { StyleSheet, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './theme';
import { Touchable } from './Touchable';

/** A tinted banner. `action` is `{ label, onPress }`. */
export function Notice({ message, icon = 'information-circle-outline', action }) {
  return (
    <View style={styles.notice}>
      <View style={styles.message}>
        <Icon name={icon} size={20} />
        <Text variant="strong" role="alert">
          {message}
        </Text>
      </View>
      {Boolean(action) && (
        <Touchable onPress={action.onPress} style={styles.action}>
          <Text variant="strong" bold style={styles.underlined}>
            {action.label}
          </Text>
        </Touchable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    columnGap: space.sm,
    paddingHorizontal: space.md,
    backgroundColor: colors.tint,
    borderRadius: radius.medium,
  },
  message: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 180,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: 12,
  },
  action: { justifyContent: 'center', flexShrink: 1 },
  underlined: { textDecorationLine: 'underline' },
});
