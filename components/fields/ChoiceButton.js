import { Keyboard, StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { controlLook } from './FieldFrame';

/** Fills a field's box when the value is chosen elsewhere, in a sheet or a system dialog. */
export function ChoiceButton({ label, shown, placeholder, icon = 'chevron-down', onPress }) {
  function open() {
    Keyboard.dismiss();
    onPress();
  }
  return (
    <Touchable aria-label={`${label}: ${shown || placeholder}`} onPress={open} style={styles.button}>
      <Text variant="large" tone={shown ? 'strong' : 'idle'}>
        {shown || placeholder}
      </Text>
      <Icon name={icon} size={18} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: { ...controlLook, flexDirection: 'row', alignItems: 'center', justifyContent: 'space-between' },
});
