import { Pressable, StyleSheet } from 'react-native';
import { pressedLook, TOUCH_SIZE } from './theme';

/** The base of every control: a thumb's size, and a look that answers the press. */
export function Touchable({ role = 'button', style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      style={({ pressed }) => [styles.target, style, pressed && pressedLook]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
});
