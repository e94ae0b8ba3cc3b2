import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../contexts/ConnectionContext';
import { useMediaFile } from '../src/hooks/useMediaFile';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, space } from './theme';

/** A stored image that fills the box `style` gives it. It holds no control, so it can sit in one that opens the viewer. */
export function MediaImage({ fileKey, label, style }) {
  const { data, error } = useMediaFile(fileKey);
  const isOffline = useIsOffline();
  return (
    <View style={[styles.box, style]}>
      {data && (
        <Image accessible accessibilityLabel={label} source={{ uri: data.uri }} style={StyleSheet.absoluteFill} />
      )}
      {!data && !error && <ActivityIndicator aria-label="Loading the image" color={colors.accent} />}
      {error && (
        <>
          <Icon name={isOffline ? 'cloud-offline-outline' : 'image-outline'} tone="hint" />
          <Text variant="hint" centered>
            {isOffline ? 'Image not saved on this phone' : 'The image could not be loaded'}
          </Text>
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
    overflow: 'hidden',
    backgroundColor: colors.surface,
  },
});
