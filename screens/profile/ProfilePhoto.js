import { useState } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Avatar } from '../../components/Avatar';
import { Button } from '../../components/Button';
import { Icon } from '../../components/Icon';
import { Sheet } from '../../components/Sheet';
import { colors, radius } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { t } from '../../functions/shared/language.js';
import { pickPhoto } from '../../src/device/picker';
import { useFileReplacement } from '../../src/hooks/useFileReplacement';

/** The avatar of a `useProfile`, which opens the ways to change it. */
export function ProfilePhoto({ profile }) {
  const { data: member, save } = profile;
  const [isOpen, setIsOpen] = useState(false);
  const { choose, clear, isBusy } = useFileReplacement({
    currentKey: member.photoKey,
    place: { memberId: member.id, folder: 'photo' },
    // The sheet closes afterwards: iOS cannot show a picker over one that is closing.
    pick: (options) => pickPhoto({ ...options, square: true }).finally(() => setIsOpen(false)),
    attach: ({ key }) => save({ photoKey: key }),
    success: (key) => (key ? t('profile.photo.saved') : t('profile.photo.removed')),
  });

  function remove() {
    setIsOpen(false);
    clear();
  }

  return (
    <>
      <View>
        <Avatar member={member} size={76} />
        {/* Over the picture and not around it, whose initials would pass for the button's label. */}
        <Touchable
          style={StyleSheet.absoluteFill}
          aria-label={t('profile.photo.change')}
          aria-busy={isBusy}
          disabled={isBusy}
          onPress={() => setIsOpen(true)}
        >
          <View style={styles.disc}>
            {isBusy ? (
              <ActivityIndicator aria-hidden color={colors.onBright} />
            ) : (
              <Icon name="camera" tone="onBright" size={14} />
            )}
          </View>
        </Touchable>
      </View>
      {isOpen && (
        <Sheet
          title={t('profile.photo.title')}
          onClose={() => setIsOpen(false)}
          doneLabel={t('polaroids.library')}
          onDone={() => isBusy || choose()}
        >
          {Boolean(member.photoKey) && (
            <Button variant="danger" label={t('profile.photo.remove')} onPress={remove} disabled={isBusy} />
          )}
          <Button label={t('polaroids.camera')} onPress={() => choose({ fromCamera: true })} disabled={isBusy} />
        </Sheet>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  disc: {
    position: 'absolute',
    right: -2,
    bottom: -2,
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.pill,
    backgroundColor: colors.accent,
  },
});
