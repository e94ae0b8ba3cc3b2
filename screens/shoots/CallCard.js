import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Former } from '../../components/Former';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { showList, t } from '../../functions/shared/language.js';
import { NOTE_FIELDS } from '../../functions/shared/shoots/bookings.js';
import { callTermsOf, isCalledOff } from '../../functions/shared/shoots/terms.js';
import { nameOwnCall } from '../../functions/shared/shoots/timeline.js';
import { useNow } from '../../src/hooks/useNow';
import { showMoment } from '../../utils/dates';
import { joinFacts } from '../../utils/words';
import { CallAnswer } from './CallAnswer';
import { CallHeadline } from './CallHeadline';
import { listChanges, showEnd, showPickup, showWeekday, statusBadge } from './wording';

/** Leads the call sheet: the member's own call, what has changed since they last answered, and the answer. */
export function CallCard({ booking, upcoming, news }) {
  const { shoot, memberId, isWaiting, changedAt } = booking;
  const now = useNow();
  const isOpen = booking.closesAt > now;
  const changes = isOpen && isWaiting ? listChanges(booking) : [];
  const timeChange = changes.find(({ field }) => field === 'callTime');
  const aside = isOpen && isWaiting && Boolean(changedAt) && (
    <Text variant="hint">
      <Former words={timeChange?.from} />
      {Boolean(timeChange?.from) && ' · '}
      {t(changes.length > 0 ? 'callSheet.changed' : 'callSheet.undone', { moment: showMoment(changedAt) })}
    </Text>
  );
  const span = joinFacts(showPickup(shoot, memberId), showEnd(shoot, memberId));
  const updated = NOTE_FIELDS.filter((field) => news.includes(field)).map((field) => t(`shoots.field.${field}`));

  return (
    <Card outlined>
      <CallHeadline
        shoot={shoot}
        memberId={memberId}
        caption={joinFacts(nameOwnCall(shoot), showWeekday(callTermsOf(shoot, memberId).date))}
        badge={statusBadge(shoot)}
        aside={aside}
      >
        {Boolean(span) && !isCalledOff(shoot) && <Text variant="hint">{span}</Text>}
        {updated.length > 0 && (
          <Text variant="hint" tone="accent">
            {t('callSheet.updatedParts', { parts: showList(updated) })}
          </Text>
        )}
      </CallHeadline>
      {changes.map((change) => change !== timeChange && <Change key={change.field} {...change} />)}
      {isOpen && <CallAnswer booking={booking} upcoming={upcoming} now={now} />}
    </Card>
  );
}

function Change({ label, from, to }) {
  return (
    <View style={styles.change}>
      <Text variant="label">{label}</Text>
      <View style={styles.values}>
        <Text variant="strong">{to}</Text>
        <Former words={from} />
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  change: { gap: 2, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  values: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
});
