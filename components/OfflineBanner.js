import { StyleSheet, View } from 'react-native';
import { useIsOffline } from '../contexts/ConnectionContext';
import { showAgo } from '../utils/dates';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, space } from './theme';

export function OfflineBanner() {
  if (!useIsOffline()) return null;
  return (
    <View style={styles.banner}>
      <Icon name="cloud-offline-outline" size={16} />
      <Text variant="label" tone="strong" role="status">
        Offline
      </Text>
    </View>
  );
}

/** Offline, says how old the data of a live read is. */
export function CopyAge({ live }) {
  if (!useIsOffline() || !live.savedAt) return null;
  return (
    <Text variant="hint" centered>
      Last updated {showAgo(live.savedAt)}
    </Text>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    padding: space.xs,
    backgroundColor: colors.tint,
  },
});
