import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Icon } from '../../components/Icon';
import { colors, radius, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { pickPhoto } from '../../src/device/picker';
import { saveOwnProfile } from '../../src/firebase/members';
import { useFileReplacement } from '../../src/hooks/useFileReplacement';

const REMOVAL = {
  title: 'Remove your photo?',
  message: 'The agency will see your initials until you add another.',
  confirmLabel: 'Remove',
  isDestructive: true,
};

export function ProfilePhoto({ member }) {
  const { choose, clear, isBusy } = useFileReplacement({
    currentKey: member.photoKey,
    place: { memberId: member.id, folder: 'photo' },
    pick: () => pickPhoto({ square: true }),
    attach: (photoKey) => saveOwnProfile(member.id, { photoKey }),
    confirm: (picked) => !picked && REMOVAL,
    success: (photoKey) => (photoKey ? 'Photo saved' : 'Photo removed'),
  });

  return (
    <View style={styles.frame}>
      <Avatar member={member} />
      <Touchable
        aria-label="Change photo"
        aria-busy={isBusy}
        disabled={isBusy}
        onPress={choose}
        style={[styles.corner, styles.right]}
      >
        <View style={styles.disc}>
          {isBusy ? (
            <ActivityIndicator aria-hidden color={colors.onBright} />
          ) : (
            <Icon name="camera" tone="onBright" size={16} />
          )}
        </View>
      </Touchable>
      {Boolean(member.photoKey) && !isBusy && (
        <Touchable aria-label="Remove photo" onPress={clear} style={[styles.corner, styles.left]}>
          <View style={[styles.disc, styles.quiet]}>
            <Icon name="trash-outline" tone="strong" size={16} />
          </View>
        </Touchable>
      )}
    </View>
  );
}

const centred = { alignItems: 'center', justifyContent: 'center' };

const styles = StyleSheet.create({
  frame: { paddingHorizontal: space.sm },
  corner: { ...centred, position: 'absolute', bottom: 0 },
  left: { left: 0 },
  right: { right: 0 },
  disc: { ...centred, width: 32, height: 32, borderRadius: radius.pill, backgroundColor: colors.accent },
  quiet: { backgroundColor: colors.raised },
});
