import { useState } from 'react';
import { Platform, StyleSheet, TextInput } from 'react-native';
import { t } from '../../functions/shared/language.js';
import { IconButton } from '../IconButton';
import { Text } from '../Text';
import { colors, space } from '../theme';
import { controlLook, FieldFrame } from './FieldFrame';

const VERBATIM = { autoCapitalize: 'none', autoCorrect: false };
const CODE = { autoCapitalize: 'characters', autoCorrect: false };

const KEYBOARDS = {
  text: {},
  name: { autoCapitalize: 'words', autoCorrect: false },
  // iOS lifts a box above the keyboard only if the box does not scroll itself.
  note: { multiline: true, scrollEnabled: false },
  code: CODE,
  // Checked by eye, so it wraps rather than hide its end. React Native for web knows only `blurOnSubmit`.
  longCode: { ...CODE, multiline: true, scrollEnabled: false, submitBehavior: 'blurAndSubmit', blurOnSubmit: true },
  email: { ...VERBATIM, inputMode: 'email' },
  link: { ...VERBATIM, inputMode: 'url' },
  password: VERBATIM,
  // These pads have no return key on iOS. Naming one puts a Done button above them.
  phone: { inputMode: 'tel', returnKeyType: 'done' },
  number: { inputMode: 'decimal', returnKeyType: 'done' },
  search: { ...VERBATIM, inputMode: 'search' },
};

/** A text box outside a form. `kind` picks the keyboard; `suffix` is a unit or note inside the box. */
export function Input({ label, hidesLabel, hint, error, suffix, kind = 'text', onBlur, style, ...props }) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  return (
    <FieldFrame label={hidesLabel ? null : label} hint={hint} error={error} isFocused={isFocused}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        keyboardAppearance="dark"
        inputAccessoryViewButtonLabel={KEYBOARDS[kind].returnKeyType && t('common.done')}
        placeholderTextColor={colors.idle}
        // Android paints the selection opaque, behind white text.
        selectionColor={Platform.OS === 'android' ? colors.tint : colors.accent}
        cursorColor={colors.accent}
        selectionHandleColor={colors.accent}
        secureTextEntry={kind === 'password' && !isRevealed}
        onFocus={() => setIsFocused(true)}
        onBlur={() => {
          setIsFocused(false);
          onBlur?.();
        }}
        style={[styles.input, styles[kind], style]}
        {...KEYBOARDS[kind]}
        {...props}
      />
      {Boolean(suffix) && (
        <Text variant="hint" style={styles.suffix}>
          {suffix}
        </Text>
      )}
      {kind === 'password' && (
        <IconButton
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? t('kit.fields.hideTyped') : t('kit.fields.showTyped')}
          tone="hint"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  // The frame shows the focus.
  input: { ...controlLook, outlineWidth: 0, outlineStyle: 'solid' },
  note: { minHeight: 110, paddingVertical: 12, textAlignVertical: 'top' },
  longCode: { paddingVertical: 14, fieldSizing: 'content' },
  suffix: { maxWidth: '50%', paddingRight: space.md, textAlign: 'right' },
});
