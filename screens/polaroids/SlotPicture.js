import { ActivityIndicator, Image, StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { MediaImage } from '../../components/MediaImage';
import { colors, radius } from '../../components/theme';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { POLAROID_SLOTS } from '../../functions/shared/polaroids.js';
import { PoseOutline } from './PoseOutline';

export const frameLook = { overflow: 'hidden', backgroundColor: colors.surface, borderRadius: radius.small };

/** What fills a slot's frame: the picture on its way (from `useFileReplacement`), the stored one, or the pose. */
export function SlotPicture({ member, slot, replacement, isSmall }) {
  const { isStaff } = useSession();
  const label = POLAROID_SLOTS[slot];
  const key = member.polaroids?.[slot]?.key;

  if (replacement?.unsaved) {
    return (
      <>
        <Image
          aria-hidden
          source={{ uri: replacement.unsaved.uri }}
          resizeMode="contain"
          resizeMethod="resize"
          style={StyleSheet.absoluteFill}
        />
        <View style={[StyleSheet.absoluteFill, styles.veil]}>
          {replacement.isBusy ? (
            <ActivityIndicator aria-label={t('polaroids.uploading')} color={colors.strong} />
          ) : (
            <Icon name="alert-circle" tone="danger" size={isSmall ? 22 : 44} />
          )}
        </View>
      </>
    );
  }
  if (!key) return <PoseOutline slot={slot} strokeWidth={isSmall ? 7 : 2.5} />;
  // A member's phone keeps the prints, so that their card can be shared with no signal.
  const size = isSmall && isStaff ? 'thumbnail' : 'print';
  return (
    <MediaImage fileKey={key} size={size} label={label} isUncropped isSmall={isSmall} style={StyleSheet.absoluteFill} />
  );
}

const styles = StyleSheet.create({
  veil: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
});
