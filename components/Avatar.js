import { Image, StyleSheet, Text, View } from 'react-native';
import { avatarKeyOf, portraitKeyOf } from '../functions/shared/polaroids.js';
import { useMediaFile } from '../src/hooks/useMediaFile';
import { initialsOf } from '../utils/words';
import { colors, fontSize, radius } from './theme';

/** Initials, which the thumbnail covers once it is on the phone. */
function Likeness({ fullName, fileKey, initialsSize, style, framing }) {
  const uri = useMediaFile(fileKey, 'thumbnail').data?.uri;
  return (
    <View aria-hidden style={[styles.frame, style]}>
      <Text allowFontScaling={false} style={{ color: colors.accent, fontSize: initialsSize }}>
        {initialsOf(fullName)}
      </Text>
      {/* The key keeps a recycled list row from showing the last person's face. */}
      {uri && <Image key={fileKey} source={{ uri }} style={[StyleSheet.absoluteFill, framing]} />}
    </View>
  );
}

export function Avatar({ member, size = 120 }) {
  return (
    <Likeness
      fullName={member.fullName}
      fileKey={avatarKeyOf(member)}
      initialsSize={size / 3}
      style={[styles.ring, { width: size, height: size }]}
      framing={!member.photoKey && styles.fromTop}
    />
  );
}

/** An upright tile, as wide as `style` makes it. */
export function Portrait({ member, style }) {
  return (
    <Likeness
      fullName={member.fullName}
      fileKey={portraitKeyOf(member)}
      initialsSize={fontSize.large}
      style={[styles.tile, style]}
    />
  );
}

const styles = StyleSheet.create({
  frame: { alignItems: 'center', justifyContent: 'center', overflow: 'hidden' },
  ring: { backgroundColor: colors.surface, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.accent },
  // A polaroid is taller than a circle, and has the head at its top.
  fromTop: { height: '125%' },
  tile: { aspectRatio: 3 / 4, backgroundColor: colors.divider, borderRadius: radius.small },
});
