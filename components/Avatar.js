import { Image, StyleSheet, Text, View } from 'react-native';
import { useMediaFile } from '../src/hooks/useMediaFile';
import { initialsOf } from '../utils/words';
import { colors, radius } from './theme';

/** Initials, which the photo covers once it is on the phone. */
export function Avatar({ member, size = 120 }) {
  const uri = useMediaFile(member.photoKey).data?.uri;
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Text allowFontScaling={false} style={{ color: colors.accent, fontSize: size / 3 }}>
        {initialsOf(member.fullName)}
      </Text>
      {/* The key keeps a recycled list row from showing the last person's face. */}
      {uri && <Image key={uri} source={{ uri }} resizeMethod="resize" style={StyleSheet.absoluteFill} />}
    </View>
  );
}

const styles = StyleSheet.create({
  ring: {
    alignItems: 'center',
    justifyContent: 'center',
    overflow: 'hidden',
    backgroundColor: colors.surface,
    borderRadius: radius.pill,
    borderWidth: 1,
    borderColor: colors.accent,
  },
});
