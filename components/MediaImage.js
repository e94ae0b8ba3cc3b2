import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { useIsOffline } from '../contexts/ConnectionContext';
import { t } from '../functions/shared/language.js';
import { useMediaFile } from '../src/hooks/useMediaFile';
import { Icon } from './Icon';
import { Text } from './Text';
import { colors, space } from './theme';

/**
 * A stored image that fills the box `style` gives it, or fits inside it when `isUncropped`. `size` asks for a preview.
 * It holds no control, so it can sit in one that opens the viewer.
 */
export function MediaImage({ fileKey, size, label, isUncropped, isSmall, style }) {
  const { data, error } = useMediaFile(fileKey, size);
  const isOffline = useIsOffline();
  const hasFailed = Boolean(error) || data === null;
  return (
    <View style={[styles.box, style]}>
      {data && (
        <Image
          key={fileKey}
          accessible
          accessibilityLabel={label}
          source={{ uri: data.uri }}
          resizeMode={isUncropped ? 'contain' : 'cover'}
          style={[StyleSheet.absoluteFill, data.type === 'image/png' && styles.paper]}
        />
      )}
      {!data && !hasFailed && <ActivityIndicator aria-label={t('files.imageLoading')} color={colors.accent} />}
      {hasFailed && <Icon name={isOffline ? 'cloud-offline-outline' : 'image-outline'} tone="hint" />}
      {hasFailed && !isSmall && (
        <Text variant="hint" centered>
          {isOffline ? t('files.imageNotSaved') : t('files.imageFailed')}
        </Text>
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
  // What is transparent was drawn for a white page.
  paper: { backgroundColor: colors.strong },
});
