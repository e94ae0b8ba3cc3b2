import { StyleSheet, View } from 'react-native';
import { Text } from './Text';

/** A labelled value inside a card. An empty one is left out. */
export function Detail({ label, value }) {
  if (!value) return null;
  return (
    <View style={styles.detail}>
      <Text variant="label">{label}</Text>
      <Text variant="strong" selectable>
        {value}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  detail: { gap: 2, flexShrink: 1 },
});
