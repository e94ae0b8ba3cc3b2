import { StyleSheet, View } from 'react-native';
import { Text } from './Text';
import { colors, radius } from './theme';

/** `tone` is accent, success, danger, info, or raised for a state that asks nothing. */
export function Badge({ label, tone = 'accent' }) {
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <Text variant="label" tone={tone === 'raised' ? 'body' : 'onBright'}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.small, paddingHorizontal: 8, paddingVertical: 4, maxWidth: '100%' },
});
