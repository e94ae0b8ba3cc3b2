import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useCurrentToast } from '../contexts/ToastContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './theme';

const ICONS = { success: 'checkmark-circle', info: 'information-circle', danger: 'alert-circle' };

/** At the top, where no keyboard covers it. Taps go through to the screen. */
export function ToastHost() {
  const toast = useCurrentToast();
  const insets = useSafeAreaInsets();

  useEffect(() => {
    if (toast) AccessibilityInfo.announceForAccessibility(toast.message);
  }, [toast]);

  if (!toast) return null;
  function act() {
    toast.dismiss();
    toast.action.onPress();
  }
  return (
    <View style={[styles.layer, { top: insets.top + space.sm }]}>
      <View role="alert" style={styles.toast}>
        <View style={styles.message}>
          <Icon name={ICONS[toast.tone]} tone={toast.tone} />
          <Text variant="strong">{toast.message}</Text>
        </View>
        {toast.action && <Button compact label={toast.action.label} onPress={act} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  layer: { position: 'absolute', left: space.sm, right: space.sm, alignItems: 'center', pointerEvents: 'box-none' },
  toast: {
    width: '100%',
    maxWidth: 480,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.surface,
    borderRadius: radius.medium,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.accent,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, pointerEvents: 'none' },
});
