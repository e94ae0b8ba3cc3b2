import { StyleSheet, View } from 'react-native';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';

export function PrivacyNote({ isOwn }) {
  return (
    <View style={styles.note}>
      <Icon name="lock-closed-outline" tone="hint" size={14} />
      <Text variant="hint">
        {isOwn
          ? 'Only you and agency staff can see your measurements.'
          : 'Only the member and agency staff can see these.'}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  note: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
