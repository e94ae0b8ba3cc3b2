import { useImperativeHandle, useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useBringIntoView } from '../pageScroll';
import { Text } from '../Text';
import { colors, fontSize, radius, space } from '../theme';

/**
 * The label, outlined box, and hint or error that every field has.
 * A field with no caret passes the form's `ref` here, so that the form can still move to its error.
 */
export function FieldFrame({ ref, label, hint, error, isFocused, children }) {
  const frame = useRef(null);
  const bringIntoView = useBringIntoView();
  useImperativeHandle(ref, () => ({
    focus() {
      Keyboard.dismiss();
      bringIntoView(frame.current);
    },
  }));

  return (
    <View ref={frame} collapsable={false} style={styles.field}>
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
