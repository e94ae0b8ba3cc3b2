import { createContext, use } from 'react';
import { ActivityIndicator, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, disabledLook, radius, space } from './theme';
import { Touchable } from './Touchable';

const LABEL_TONES = { primary: 'onBright', outline: 'accent', danger: 'danger', link: 'body' };
const InRowContext = createContext(false);

/** A screen has one `primary` button. `spokenLabel` replaces `label` for screen readers when the label alone is unclear. */
export function Button({
  label,
  spokenLabel = label,
  onPress,
  variant = 'outline',
  icon,
  isBusy = false,
  disabled = false,
  compact,
}) {
  if (!spokenLabel) throw new Error('A button needs a label.');
  const isInRow = use(InRowContext);
  const tone = LABEL_TONES[variant];
  return (
    <Touchable
      aria-label={spokenLabel}
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      onPress={onPress}
      style={[
        styles.button,
        styles[variant],
        compact && styles.compact,
        isInRow && styles.asTallAsRow,
        disabled && disabledLook,
      ]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[tone]} />}
      {icon && !isBusy && <Icon name={icon} tone={tone} size={18} />}
      <Text
        variant={compact || variant === 'link' ? 'body' : 'large'}
        bold={variant !== 'link'}
        centered
        tone={tone}
        style={variant === 'link' && styles.underlined}
      >
        {label}
      </Text>
    </Touchable>
  );
}

/** Buttons side by side, in equal parts, stacking when they no longer fit. */
export function ButtonRow({ children, minWidth = 110 }) {
  const part = { flexGrow: 1, flexShrink: 1, flexBasis: minWidth * useWindowDimensions().fontScale };
  return (
    <View style={styles.row}>
      {[children].flat().map(
        (button, place) =>
          Boolean(button) && (
            <View key={place} style={part}>
              <InRowContext value>{button}</InRowContext>
            </View>
          ),
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 48,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.medium,
  },
  primary: { backgroundColor: colors.accent },
  outline: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.accent },
  danger: { backgroundColor: colors.surface, borderWidth: 1, borderColor: colors.danger },
  link: { alignSelf: 'center' },
  compact: { minHeight: 44 },
  asTallAsRow: { flexGrow: 1 },
  underlined: { textDecorationLine: 'underline' },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: space.sm },
});
