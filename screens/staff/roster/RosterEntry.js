import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { BusyNote } from '../../../components/BusyNote';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { ageOn, isMinor } from '../../../functions/shared/days.js';
import { FRESHNESS_STATES, freshnessOf, isBookable } from '../../../functions/shared/freshness.js';
import { t } from '../../../functions/shared/language.js';
import { bindSizes, showKeySizes, summariseSizes } from '../../../functions/shared/measurements/show.js';
import { explainNearMatch } from '../../../functions/shared/roster/search.js';
import { useUnits } from '../../../src/hooks/usePreference';
import { showAgo } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';
import { accountBadge } from '../accounts/accountBadge';

function TickBox({ member, isTicked, onTick, style }) {
  return (
    <Touchable
      role="checkbox"
      aria-label={t('shortlist.tick', { name: member.fullName })}
      aria-checked={isTicked}
      style={[styles.tickArea, style]}
      onPress={() => onTick(member.id)}
    >
      <View style={[styles.tick, isTicked && styles.ticked]}>
        {isTicked && <Icon name="checkmark" tone="onBright" size={18} />}
      </View>
    </Touchable>
  );
}

/** A tile has room only for a warning. */
function SizesAge({ member, now, isTile }) {
  const freshness = freshnessOf(member, now);
  const values = { state: FRESHNESS_STATES[freshness], ago: member.measuredAt && showAgo(member.measuredAt, now) };
  if (freshness === 'fresh') return !isTile && <Text variant="hint">{t('roster.confirmed', values)}</Text>;
  return (
    <Text variant="hint" tone="accent">
      {freshness === 'stale' && !isTile ? t('roster.staleSince', values) : values.state}
    </Text>
  );
}

function Facts({ member, isTile, clock: { now, today } }) {
  const [units] = useUnits();
  const sizes = isBookable(member) && bindSizes((isTile ? summariseSizes : showKeySizes)(member, units));
  const about = !isTile && joinFacts(member.birthDate && ageOn(member.birthDate, today), member.address?.city);
  return (
    <>
      {Boolean(about) && <Text variant="hint">{about}</Text>}
      {Boolean(sizes) && <Text variant={isTile ? 'hint' : undefined}>{sizes}</Text>}
      {isBookable(member) && <SizesAge member={member} now={now} isTile={isTile} />}
    </>
  );
}

/** One account, as a row or a tile. A change to one member redraws one entry: the others keep their identity. */
export const RosterEntry = memo(function RosterEntry({ member, isTile, nearTo, clock, isTicked, onTick }) {
  const navigation = useNavigation();
  const badges = [isMinor(member, clock.today) && { label: t('roster.minor'), tone: 'info' }, accountBadge(member)];
  return (
    <View style={isTile ? styles.tile : styles.row}>
      <Touchable
        style={isTile ? styles.inTile : styles.inRow}
        onPress={() => navigation.navigate('MemberFile', { id: member.id })}
      >
        <Portrait member={member} style={isTile ? [styles.large, isTicked && styles.framed] : styles.small} />
        <View style={!isTile && styles.words}>
          <Text variant="strong">{member.fullName}</Text>
          <Facts member={member} isTile={isTile} clock={clock} />
          {nearTo && (
            <Text variant="hint" tone="accent">
              {explainNearMatch(member, nearTo, clock).join('\n')}
            </Text>
          )}
          <BusyNote commitments={clock.commitments?.get(member.id)} numberOfLines={3} />
          <View style={styles.badges}>
            {badges.filter(Boolean).map((badge) => (
              <View key={badge.label} style={styles.badge}>
                <Badge {...badge} />
              </View>
            ))}
          </View>
        </View>
      </Touchable>
      {isBookable(member) && (
        <TickBox member={member} isTicked={isTicked} onTick={onTick} style={isTile && styles.onPhoto} />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  tile: { flex: 1, minWidth: 0 },
  inTile: { gap: space.xs },
  large: { width: '100%' },
  framed: { borderWidth: 2, borderColor: colors.accent },
  onPhoto: { position: 'absolute', top: 0, right: 0 },
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.surface, borderRadius: radius.medium },
  inRow: { flex: 1, flexDirection: 'row', alignItems: 'center', gap: space.sm, padding: space.sm, paddingRight: 0 },
  small: { width: 48 },
  words: { flex: 1 },
  badges: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.xs },
  badge: { marginTop: 3, maxWidth: '100%' },
  tickArea: { alignItems: 'center', justifyContent: 'center' },
  tick: {
    width: 26,
    height: 26,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.scrim,
    borderRadius: radius.pill,
    borderWidth: 2,
    borderColor: colors.strong,
  },
  ticked: { backgroundColor: colors.accent, borderColor: colors.onBright },
});
