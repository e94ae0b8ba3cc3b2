import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Badge } from '../../components/Badge';
import { Icon } from '../../components/Icon';
import { space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { t } from '../../functions/shared/language.js';
import { useUnreadCount } from '../../src/hooks/useUnreadCount';

export function NotificationBell() {
  const navigation = useNavigation();
  const unread = useUnreadCount();
  return (
    <Touchable
      aria-label={unread ? t('notifications.bellUnread', { unread }) : t('notifications.title')}
      onPress={() => navigation.navigate('Notifications')}
      style={styles.bell}
    >
      <Icon name="notifications-outline" size={26} />
      {unread && <Badge label={unread} tone="danger" />}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  bell: { flexDirection: 'row', alignItems: 'center', justifyContent: 'flex-end', gap: space.xs },
});
