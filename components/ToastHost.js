import { useIsFocused } from '@react-navigation/native';
import { useEffect, useId, useRef } from 'react';
import { StyleSheet, View } from 'react-native';
import { useToastStage } from '../contexts/ToastContext';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, radius, space } from './theme';

// eslint-disable-next-line no-restricted-syntax -- `success` is a tone here
const ICONS = { success: 'checkmark-circle', info: 'information-circle', danger: 'alert-circle' };

/** Floats at the foot of its parent, clear of the title, the main button and the keyboard. Taps go through it. */
function Toast({ message, tone, action, dismiss, isInline }) {
  function act() {
    dismiss();
    action.onPress();
  }
  return (
    <View role="alert" style={[styles.toast, !isInline && styles.floating]}>
      <View style={styles.message}>
        <Icon name={ICONS[tone]} tone={tone} />
        <Text variant="strong">{message}</Text>
      </View>
      {action && <Button compact label={action.label} onPress={act} />}
    </View>
  );
}

function PageToast({ toast }) {
  const isFocused = useIsFocused();
  const lastShown = useRef(null);
  // A "Saved" that followed its reader to the next form would seem to speak of that form.
  useEffect(() => {
    if (isFocused) lastShown.current = toast;
    else if (lastShown.current === toast && toast.tone === 'success') toast.dismiss();
  }, [isFocused, toast]);
  return isFocused && <Toast {...toast} />;
}

export function PageToastHost() {
  const { toast, topHost } = useToastStage();
  return toast && !topHost && <PageToast toast={toast} />;
}

function InnerHost({ isInline }) {
  const { toast, topHost, setHosts } = useToastStage();
  const id = useId();
  useEffect(() => {
    setHosts((open) => [...open, id]);
    return () => setHosts((open) => open.filter((other) => other !== id));
  }, [id, setHosts]);
  return toast && topHost === id && <Toast {...toast} isInline={isInline} />;
}

export const SheetToastHost = () => <InnerHost />;

/** For a page whose newest content is at its foot: there a toast takes room of its own, and covers nothing. */
export const InlineToastHost = () => useIsFocused() && <InnerHost isInline />;

const styles = StyleSheet.create({
  floating: { position: 'absolute', left: space.sm, right: space.sm, bottom: space.sm },
  toast: {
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
