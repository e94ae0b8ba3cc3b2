import { StyleSheet, View } from 'react-native';
import { Card } from '../../components/Card';
import { Text } from '../../components/Text';
import { colors, radius, space } from '../../components/theme';
import { callOf, timelineOf } from '../../functions/shared/shoots/schedule.js';
import { zoneNote } from '../../utils/zones';
import { nameDayShift } from './wording';

export function ScheduleCard({ shoot, memberId }) {
  if (shoot.schedule.length === 0) return null;
  const call = callOf(shoot, memberId);
  const zone = zoneNote(shoot);
  const callLabel = memberId ? 'Your call' : 'General call';
  return (
    <Card>
      {timelineOf(shoot, memberId).map(({ time, label = callLabel, dayShift, isCall }, place) => (
        <View key={place} accessible style={styles.line}>
          <Text bold tone={isCall ? 'accent' : 'body'} style={styles.time}>
            {time}
          </Text>
          <View style={[styles.dot, isCall && styles.callDot]} />
          <Text tone={isCall ? 'accent' : 'body'}>
            {label}
            {dayShift !== call.dayShift && <Text variant="hint"> · {nameDayShift(dayShift - call.dayShift)}</Text>}
          </Text>
        </View>
      ))}
      {zone && <Text variant="hint">All times are {zone}.</Text>}
    </Card>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', gap: space.sm },
  time: { flexShrink: 0, fontVariant: ['tabular-nums'], marginRight: space.xs },
  dot: { width: 9, height: 9, borderRadius: radius.pill, borderWidth: 1, borderColor: colors.hint },
  callDot: { backgroundColor: colors.accent, borderColor: colors.accent },
});
