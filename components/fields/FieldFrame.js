import { StyleSheet, View } from 'react-native';
import { Text } from '../Text';
import { colors, fontSize, radius, space } from '../theme';

/** The label, outlined box, and hint or error that every field has. */
export function FieldFrame({ label, hint, error, isFocused, children }) {
  return (
    <View style={styles.field}>
      {Boolean(label) && (
        <Text variant="label" aria-hidden>
          {label}
        </Text>
      )}
      <View style={[styles.box, isFocused && styles.focused, error && styles.refused]}>{children}</View>
      {Boolean(error) && (
        <Text variant="hint" tone="danger" role="alert">
          {error}
        </Text>
      )}
      {Boolean(hint) && !error && <Text variant="hint">{hint}</Text>}
    </View>
  );
}

/** For whatever fills the box. */
export const controlLook = {
  flex: 1,
  minWidth: 0,
  minHeight: 48,
  paddingLeft: space.md,
  paddingRight: space.md,
  color: colors.strong,
  fontSize: fontSize.large,
  backgroundColor: colors.surface,
  borderWidth: 0,
};

const styles = StyleSheet.create({
  field: { gap: space.xs },
  box: {
    flexDirection: 'row',
    alignItems: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.accent,
  },
  focused: { borderColor: colors.strong },
  refused: { borderColor: colors.danger },
});
