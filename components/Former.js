import { StyleSheet } from 'react-native';
import { t } from '../functions/shared/language.js';
import { Text } from './Text';

/** What a changed value was before, struck through. Without `words` it draws nothing. */
export function Former({ words }) {
  if (!words) return null;
  return (
    <Text variant="hint">
      {t('callSheet.former')}{' '}
      <Text variant="hint" style={styles.struck}>
        {words}
      </Text>
    </Text>
  );
}

const styles = StyleSheet.create({
  struck: { textDecorationLine: 'line-through' },
});
