import { StyleSheet, View } from 'react-native';
import { Button } from './Button';
import { Icon } from './Icon';
import { Text } from './Text';
import { space } from './theme';

/** Says why there is nothing, and what to do next. `action` is `{ label, onPress }`. */
export function EmptyState({ icon, title, message, action }) {
  return (
    <View style={styles.state}>
      <Icon name={icon} size={44} />
      {Boolean(title) && (
        <Text variant="heading" centered>
          {title}
        </Text>
      )}
      {Boolean(message) && (
        <Text tone="hint" centered>
          {message}
        </Text>
      )}
      {Boolean(action) && (
        <View style={styles.action}>
          <Button {...action} />
        </View>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingVertical: space.xl,
    paddingHorizontal: space.md,
  },
  action: { minWidth: 180, maxWidth: '100%', marginTop: space.xs },
});
