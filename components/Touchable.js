import { Pressable, StyleSheet } from 'react-native';
import { pressedLook, TOUCH_SIZE } from './theme';

// As on a phone, a press leaves the caret where it is. An error shown on blur would move the control mid-click.
const keepFocus = (event) => event.preventDefault();

/** The base of every control: a thumb's size, and a look that answers the press. */
export function Touchable({ role = 'button', style, onPress, ...props }) {
  return (
    <Pressable
      role={role}
      onPress={() => onPress()}
      onMouseDown={keepFocus}
      style={({ pressed }) => [styles.target, style, pressed && pressedLook]}
      {...props}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: TOUCH_SIZE, minWidth: TOUCH_SIZE },
});
