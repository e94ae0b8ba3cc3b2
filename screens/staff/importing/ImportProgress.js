import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Text } from '../../../components/Text';
import { colors, radius } from '../../../components/theme';
import { labelOf, labelsOf, t } from '../../../functions/shared/language.js';
import { showMoment } from '../../../utils/dates';

const STATUSES = labelsOf('importing.status', ['running', 'done', 'stopped']);
const OUTCOMES = ['created', 'updated', 'unchanged', 'refused'];

/** The import that is running, or else how the last one ended. */
export function ImportProgress({ job: { status, counts, total, startedAt } }) {
  const navigation = useNavigation();
  const done = OUTCOMES.reduce((sum, outcome) => sum + counts[outcome], 0);
  const progress = t('importing.progress', { done, total });

  if (status === 'running') {
    return (
      <Card outlined title={STATUSES.running}>
        <View
          role="progressbar"
          aria-label={progress}
          aria-valuemin={0}
          aria-valuenow={done}
          aria-valuemax={total}
          style={styles.track}
        >
          <View style={[styles.reached, { width: `${(100 * done) / total}%` }]} />
        </View>
        <Text variant="strong">{progress}</Text>
        <Text variant="hint">{t('importing.mayClose')}</Text>
      </Card>
    );
  }
  return (
    <Card outlined title={labelOf(STATUSES, status)}>
      <Text variant="hint">{showMoment(startedAt)}</Text>
      {OUTCOMES.filter((outcome) => counts[outcome] > 0).map((outcome) => (
        <Text key={outcome} variant="strong">
          {t(`importing.outcome.${outcome}`, { count: counts[outcome] })}
        </Text>
      ))}
      {status === 'stopped' && <Text>{t('importing.chooseAgain')}</Text>}
      {counts.created > 0 && (
        <Button
          variant="primary"
          label={t('importing.toInvitations')}
          onPress={() => navigation.navigate('Invitations')}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  track: { height: 8, borderRadius: radius.pill, backgroundColor: colors.raised, overflow: 'hidden' },
  reached: { height: '100%', backgroundColor: colors.accent },
});
