import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius, space } from './theme';

/** The one card that leads a screen is `outlined`. */
export function Card({ title, outlined, style, children }) {
  return (
    <View style={[styles.card, outlined && styles.outlined, style]}>
      {Boolean(title) && (
        <Text variant="strong" bold role="heading" aria-level={2}>
          {title}
        </Text>
      )}
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  card: { backgroundColor: colors.surface, borderRadius: radius.medium, padding: space.md, gap: space.sm },
  outlined: { borderWidth: 1, borderColor: colors.accent },
});
