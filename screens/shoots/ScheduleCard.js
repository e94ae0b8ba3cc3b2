import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';
import { describeTimeline, nameOwnCall } from '../../functions/shared/shoots/timeline.js';
import { zoneNote } from '../../utils/zones';

export function ScheduleCard({ shoot, memberId }) {
  // A member's call and end are in the card that leads their screen.
  if (!shoot.schedule?.length && (memberId || !shoot.endTime)) return null;
  const zone = zoneNote(shoot);
  const lines = describeTimeline(shoot, memberId, memberId ? nameOwnCall(shoot) : t('callSheet.generalCall'));
  return (
    <Card>
      {lines.map(({ time, label, otherDay, isCall }, place) => (
        <View key={place} accessible style={styles.line}>
          <Text bold tone={isCall ? 'accent' : 'body'} style={styles.time}>
            {time}
          </Text>
          <View style={[styles.dot, isCall && styles.callDot]} />
          <Text tone={isCall ? 'accent' : 'body'}>
            {label}
            {otherDay && <Text variant="hint"> · {otherDay}</Text>}
          </Text>
        </View>
      ))}
      {zone && <Text variant="hint">{t('callSheet.allTimes', { zone })}</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'], marginRight: space.xs },
  dot: { width: 9, height: 9, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.hint },
  callDot: { backgroundColor: colors.accent, borderColor: colors.accent },
});
