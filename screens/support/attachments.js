import { Image, StyleSheet } from 'react-native';
import { FileViewerPage } from '../../components/FileViewerPage';
import { IconButton } from '../../components/IconButton';
import { Row } from '../../components/Row';
import { radius, TOUCH_SIZE } from '../../components/theme';
import { useToast } from '../../contexts/ToastContext';
import { t } from '../../functions/shared/language.js';
import { pickPhoto } from '../../src/device/picker';
import { describeFailure } from '../../src/firebase/failures';
import { useUpload } from '../../src/hooks/useUpload';

/** The optional image of a message in `memberId`'s thread. It is stored as theirs, whoever sends it. */
export function useAttachment(memberId) {
  const showToast = useToast();
  const upload = useUpload();
  return {
    pick: (onPicked) =>
      pickPhoto({ square: false }).then(
        (image) => image && onPicked(image),
        (error) => showToast(describeFailure(error), { tone: 'danger' }),
      ),
    store: (image, unlessDiscarded) => image && unlessDiscarded(upload(image, { memberId, folder: 'support' })),
  };
}

export function AttachedImage({ image, onRemove }) {
  return (
    <Row
      leading={<Image aria-hidden source={{ uri: image.uri }} style={styles.preview} />}
      title={t('support.image.attached')}
      trailing={<IconButton icon="close" label={t('support.image.remove')} tone="strong" onPress={onRemove} />}
    />
  );
}

export function SupportImageScreen({ route }) {
  return (
    <FileViewerPage title={t('support.image.title')} fileKey={route.params.id} fileName={t('support.image.fileName')} />
  );
}

const styles = StyleSheet.create({
  preview: { width: TOUCH_SIZE, height: TOUCH_SIZE, borderRadius: radius.small },
});
