import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { callOf } from '../../functions/shared/shoots/schedule.js';
import { isCalledOff } from '../../functions/shared/shoots/terms.js';
import { zoneNote } from '../../utils/zones';

export function CallCaption({ caption, badge }) {
  return (
    <View style={styles.top}>
      <Text variant="label">{caption}</Text>
      {badge && <Badge {...badge} />}
    </View>
  );
}

/** The call time, large, under a `caption` and `badge`. `aside` stands next to the time. */
export function CallHeadline({ shoot, memberId, caption, badge, aside, children }) {
  const zone = zoneNote(shoot);
  return (
    <View style={styles.headline}>
      <CallCaption caption={caption} badge={badge} />
      <View style={styles.time}>
        <Text variant="display" style={isCalledOff(shoot) && styles.struck}>
          {callOf(shoot, memberId).time}
        </Text>
        {zone && <Text variant="strong">{zone}</Text>}
        {aside}
      </View>
      <Text variant="large">{shoot.projectTitle}</Text>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  headline: { gap: space.xs },
  top: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', justifyContent: 'space-between', gap: space.xs },
  time: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'baseline', columnGap: space.sm },
  struck: { textDecorationLine: 'line-through' },
});
