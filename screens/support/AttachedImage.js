import { Image, StyleSheet } from 'react-native';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { radius, TOUCH_SIZE } from '../../components/theme';

export function AttachedImage({ image, onRemove }) {
  return (
    <Row
      leading={<Image aria-hidden source={{ uri: image.uri }} style={styles.preview} />}
      title="Image attached"
      trailing={<IconButton icon="close" label="Remove the image" tone="strong" onPress={onRemove} />}
    />
  );
}

const styles = StyleSheet.create({
  preview: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.small },
});
