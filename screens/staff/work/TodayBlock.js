import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Notice } from '../../../components/Notice';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../functions/shared/language.js';
import { useFollowUps } from './useFollowUps';

const TONES = { absences: 'danger', unanswered: 'accent', options: 'info', photos: 'body' };

export function TodayBlock() {
  const navigation = useNavigation();
  const { data, error, retry } = useFollowUps();
  if (!data && !error) return null;
  const lists = Object.entries(data ?? {}).filter(([, records]) => records.length > 0);
  return (
    <Card outlined title={t('today.title')} style={styles.card}>
      {error && (
        <Notice message={t('kit.reading.notRefreshed')} action={{ label: t('common.tryAgain'), onPress: retry }} />
      )}
      {!error && lists.length === 0 && <Text variant="hint">{t('today.clear')}</Text>}
      {lists.map(([list, { length }]) => (
        <Touchable key={list} onPress={() => navigation.navigate('FollowUps', { list })} style={styles.line}>
          <Text variant="heading" tone={TONES[list]} style={styles.count}>
            {length}
          </Text>
          <Text variant="strong" style={styles.name}>
            {t(`today.list.${list}`)}
          </Text>
          <Icon name="chevron-forward" tone="hint" size={18} />
        </Touchable>
      ))}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: 0, paddingBottom: space.sm },
  line: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  count: { minWidth: space.lg, flexShrink: 0 },
  name: { flex: 1 },
});
