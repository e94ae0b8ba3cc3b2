import { StyleSheet, View } from 'react-native';
import { t } from '../functions/shared/language.js';
import { Text } from './Text';
import { colors, radius } from './theme';

/** `tone` is accent, success, danger, info, or raised for a state that asks nothing. An unknown state is raised too. */
export function Badge({ label, tone: asked = 'accent' }) {
  const tone = label && Object.hasOwn(colors, asked) ? asked : 'raised';
  return (
    <View style={[styles.badge, { backgroundColor: colors[tone] }]}>
      <Text variant="label" tone={tone === 'raised' ? 'body' : 'onBright'}>
        {label ?? t('common.unknown')}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  badge: { borderRadius: radius.small, paddingHorizontal: 8, paddingVertical: 4, maxWidth: '100%' },
});
