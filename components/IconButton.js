import { StyleSheet } from 'react-native';
import { Icon } from './Icon';
import { disabledLook } from './theme';
import { Touchable } from './Touchable';

export function IconButton({ icon, label, onPress, tone, disabled = false }) {
  if (!label) throw new Error('An icon button needs a label.');
  return (
    <Touchable
      aria-label={label}
      onPress={onPress}
      disabled={disabled}
      style={[styles.button, disabled && disabledLook]}
    >
      <Icon name={icon} tone={tone} size={24} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center' },
});
