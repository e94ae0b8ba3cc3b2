import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToastStage } from '../contexts/ToastContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './theme';

// eslint-disable-next-line no-restricted-syntax -- `success` is a tone here
const ICONS = { success: 'checkmark-circle', info: 'information-circle', danger: 'alert-circle' };

/** Floats at the foot of its parent, clear of the title, the main button and the keyboard. Taps go through it. */
function Toast({ message, tone, action, dismiss }) {
  function act() {
    dismiss();
    action.onPress();
  }
  return (
    <View role="alert" style={styles.toast}>
      <View style={styles.message}>
        <Icon name={ICONS[tone]} tone={tone} />
        <Text variant="strong">{message}</Text>
      </View>
      {action && <Button compact label={action.label} onPress={act} />}
    </View>
  );
}

const WhileFocused = ({ children }) => useIsFocused() && children;

export function PageToastHost() {
  const { toast, topSheet } = useToastStage();
  if (!toast || topSheet) return null;
  return (
    <WhileFocused>
      <Toast {...toast} />
    </WhileFocused>
  );
}

export function SheetToastHost() {
  const { toast, topSheet, setSheets } = useToastStage();
  const id = useId();
  useEffect(() => {
    setSheets((open) => [...open, id]);
    return () => setSheets((open) => open.filter((other) => other !== id));
  }, [id, setSheets]);
  return toast && topSheet === id && <Toast {...toast} />;
}

const styles = StyleSheet.create({
  toast: {
    position: 'absolute',
    left: space.sm,
    right: space.sm,
    bottom: space.sm,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: space.sm,
    backgroundColor: colors.raised,
    borderRadius: radius.medium,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.accent,
    pointerEvents: 'box-none',
  },
  message: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, pointerEvents: 'none' },
});
