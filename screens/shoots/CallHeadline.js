import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';
import { callOf } from '../../functions/shared/shoots/schedule.js';
import { isCalledOff } from '../../functions/shared/shoots/terms.js';
import { zoneNote } from '../../utils/zones';

/** The first line of a card: a small `caption` or a `heading`, and a `badge` across from it. */
export function CardTop({ caption, heading, badge }) {
  return (
    <View style={styles.top}>
      {heading ? (
        <Text variant="strong" bold role="heading" aria-level={2}>
          {heading}
        </Text>
      ) : (
        <Text variant="label">{caption}</Text>
      )}
      {Boolean(badge) && <Badge {...badge} />}
    </View>
  );
}

/** The call time, large, under a `caption` and `badge`. `aside` stands next to the time. */
export function CallHeadline({ shoot, memberId, caption, badge, aside, children }) {
  const { time } = callOf(shoot, memberId);
  const zone = time && zoneNote(shoot);
  return (
    <View style={styles.headline}>
      <CardTop caption={caption} badge={badge} />
      <View style={styles.time}>
        <Text variant={time ? 'display' : 'figure'} style={isCalledOff(shoot) && styles.struck}>
          {time ?? t('callSheet.noTime')}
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
