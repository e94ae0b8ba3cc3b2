import { StyleSheet } from 'react-native';
import { Text } from '../Text';
import { space } from '../theme';

export function Caption({ text = 'Pinch or double-tap to zoom' }) {
  return (
    <Text variant="hint" centered style={styles.caption}>
      {text}
    </Text>
  );
}

const styles = StyleSheet.create({
  caption: { paddingBottom: space.sm },
});
