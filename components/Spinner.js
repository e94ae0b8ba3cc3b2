import { ActivityIndicator, StyleSheet } from 'react-native';
import { t } from '../functions/shared/language.js';
import { colors, space } from './theme';

export function Spinner() {
  return (
    <ActivityIndicator
      aria-label={t('kit.reading.loading')}
      size="large"
      color={colors.accent}
      style={styles.spinner}
    />
  );
}

const styles = StyleSheet.create({
  spinner: { flexGrow: 1, padding: space.lg },
});
