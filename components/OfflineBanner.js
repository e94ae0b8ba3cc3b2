import { StyleSheet, View } from 'react-native';
import { useIsClockWrong, useIsOffline } from '../contexts/ConnectionContext';
import { t } from '../functions/shared/language.js';
import { showAgo } from '../utils/dates';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, space } from './theme';

/** Says why the page may mislead: there is no connection, or the phone's clock is wrong. */
export function OfflineBanner() {
  const [isOffline, isClockWrong] = [useIsOffline(), useIsClockWrong()];
  if (!isOffline && !isClockWrong) return null;
  return (
    <View style={styles.banner}>
      <Icon name={isOffline ? 'cloud-offline-outline' : 'time-outline'} size={16} />
      <Text variant="label" tone="strong" role="status">
        {isOffline ? t('kit.offline') : t('kit.wrongClock')}
      </Text>
    </View>
  );
}

/** Offline, says how old the data of a live read is. */
export function CopyAge({ live }) {
  if (!useIsOffline() || !live.savedAt) return null;
  return (
    <Text variant="hint" centered>
      {t('kit.reading.lastUpdated', { ago: showAgo(live.savedAt) })}
    </Text>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    paddingVertical: space.xs,
    paddingHorizontal: space.lg,
    backgroundColor: colors.tint,
  },
});
