import { useNavigation, useNavigationState, useRoute } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { t } from '../functions/shared/language.js';
import { IconButton } from './IconButton';
import { Text } from './Text';
import { space, TOUCH_SIZE } from './theme';

export function PageHeader({ title, action }) {
  const navigation = useNavigation();
  const { key } = useRoute();
  const isPushed = useNavigationState(({ type, routes }) => type === 'stack' && routes[0].key !== key);
  return (
    <View style={styles.header}>
      <View style={styles.side}>
        {isPushed && <IconButton icon="arrow-back" label={t('kit.back')} tone="strong" onPress={navigation.goBack} />}
      </View>
      <Text variant="title" role="heading" centered numberOfLines={2} style={styles.title}>
        {title}
      </Text>
      <View style={styles.side}>{Boolean(action) && <IconButton {...action} />}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    minHeight: 60,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: space.sm,
    paddingTop: space.xs,
  },
  side: { width: TOUCH_SIZE },
  title: { flex: 1, marginVertical: space.xs },
});
