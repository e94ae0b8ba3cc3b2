import { StyleSheet, Text, View } from 'react-native';
import { initialsOf } from '../utils/words';
import { colors, radius } from './theme';

export function Avatar({ member, size = 120 }) {
  return (
    <View aria-hidden style={[styles.ring, { width: size, height: size }]}>
      <Text allowFontScaling={false} style={{ color: colors.accent, fontSize: size / 3 }}>
        {initialsOf(member.fullName)}
      </Text>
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
