import { useLayoutEffect } from 'react';
import { KeyboardAvoidingView, Modal, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TapShield, useTapShield } from './TapShield';
import { colors, MAX_PAGE_WIDTH, radius, space } from './theme';

/**
 * What a dialog and a sheet share: a scrim that closes it, and a surface with a gold hairline.
 * A double tap that opens it does not answer it, and one that closes it does not reach the page.
 */
export function Overlay({ label, onClose, isAtBottom, isTall, children }) {
  const insets = useSafeAreaInsets();
  const shieldTaps = useTapShield();
  useLayoutEffect(() => shieldTaps, [shieldTaps]);
  const shape = isAtBottom ? [styles.sheet, { paddingBottom: insets.bottom + space.md }] : styles.dialog;
  return (
    <Modal transparent statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, isAtBottom && styles.bottom, { paddingTop: insets.top + space.lg }]}
      >
        <Pressable aria-hidden tabIndex={-1} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.surface, shape, isTall && styles.tall]}>{children}</View>
        <TapShield />
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  scrim: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  bottom: { justifyContent: 'flex-end' },
  surface: {
    flexShrink: 1,
    gap: space.md,
    padding: space.lg,
    backgroundColor: colors.surface,
    borderColor: colors.accent,
  },
  dialog: {
    width: '88%',
    maxWidth: 400,
    marginBottom: space.lg,
    borderRadius: radius.large,
    borderWidth: StyleSheet.hairlineWidth,
  },
  sheet: {
    width: '100%',
    maxWidth: MAX_PAGE_WIDTH,
    paddingTop: space.sm,
    borderTopLeftRadius: radius.large,
    borderTopRightRadius: radius.large,
    borderTopWidth: StyleSheet.hairlineWidth,
  },
  tall: { flex: 1 },
});
