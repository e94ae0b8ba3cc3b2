import { StyleSheet, View } from 'react-native';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { callTermsOf } from '../../functions/shared/shoots/terms.js';
import { acknowledgeShoot } from '../../src/firebase/shootAcks';
import { useNow } from '../../src/hooks/useNow';
import { useSubmit } from '../../src/hooks/useSubmit';
import { showMoment } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { CallHeadline } from './CallHeadline';
import { useWaitingAcks } from './useUpcomingShoots';
import { listChanges, showWeekday, statusBadge } from './wording';

const ANSWERS = {
  confirmed: "Got it, I'll be there",
  option: "Got it, I'll hold the day",
  cancelled: "Got it, it's cancelled",
};

/** Leads the call sheet: the member's own call, what has changed since they last answered, and the answer. */
export function CallCard({ shoot, memberId }) {
  const isUpcoming = shoot.closesAt > useNow();
  const ack = useWaitingAcks(memberId)(shoot);
  const terms = callTermsOf(shoot, memberId);
  const answer = useSubmit(() => acknowledgeShoot(shoot.id, terms), { success: 'Acknowledged' });

  const changes = ack ? listChanges(shoot, ack) : [];
  const timeChange = changes.find(({ field }) => field === 'callTime');
  const aside = ack?.changedAt && (
    <Text variant="hint">
      {timeChange && <Former words={timeChange.from} />}
      {timeChange && ' · '}
      {changes.length > 0 ? 'changed' : 'a change was undone'} {showMoment(ack.changedAt)}
    </Text>
  );

  return (
    <Card outlined>
      <CallHeadline
        shoot={shoot}
        memberId={memberId}
        caption={joinFacts('Your call', showWeekday(terms.date))}
        badge={statusBadge(shoot)}
        aside={aside}
      />
      {changes.map((change) => change !== timeChange && <Change key={change.field} {...change} />)}
      {ack && <Button variant="primary" label={ANSWERS[shoot.status]} onPress={answer.submit} isBusy={answer.isBusy} />}
      {ack === null && isUpcoming && (
        <View style={styles.answered}>
          <Icon name="checkmark-circle" tone="success" size={18} />
          <Text variant="hint">The agency knows you have seen this</Text>
        </View>
      )}
    </Card>
  );
}

function Former({ words }) {
  return (
    <Text variant="hint">
      was{' '}
      <Text variant="hint" style={styles.struck}>
        {words}
      </Text>
    </Text>
  );
}

function Change({ label, from, to }) {
  return (
    <View style={styles.change}>
      <Text variant="label">{label}</Text>
      <View style={styles.values}>
        <Text variant="strong">{to}</Text>
        {Boolean(from) && <Former words={from} />}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  answered: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  struck: { textDecorationLine: 'line-through' },
  change: { gap: 2, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
