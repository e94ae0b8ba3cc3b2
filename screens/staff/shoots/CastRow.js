import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Portrait } from '../../../components/Avatar';
import { Badge } from '../../../components/Badge';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { colors, radius, space, TOUCH_SIZE } from '../../../components/theme';
import { Touchable } from '../../../components/Touchable';
import { t } from '../../../functions/shared/language.js';
import { showKeySizes } from '../../../functions/shared/measurements/show.js';
import { showPhone } from '../../../functions/shared/phone.js';
import { describeCommitment } from '../../../functions/shared/shoots/clashes.js';
import { callOf } from '../../../functions/shared/shoots/schedule.js';
import { useOpenLink } from '../../../src/hooks/handOver';
import { useNow } from '../../../src/hooks/useNow';
import { useUnits } from '../../../src/hooks/usePreference';
import { joinFacts } from '../../../utils/words';
import { statusBadge } from '../../shoots/wording';
import { accountBadge } from '../accounts/accountBadge';
import { AnswerLine } from './answers';

/** The photo ticks the person, the words open their page, and the receiver rings them. */
export function CastRow({ booking, member, clash, isTicked, onTick }) {
  const navigation = useNavigation();
  const { openInApp } = useOpenLink();
  const [units] = useUnits();
  const isOpen = booking.closesAt > useNow();
  const { shoot, memberId, isCast } = booking;
  const name = member?.fullName ?? '…';
  const phone = member?.phone ?? member?.guardian?.phone;
  const { time } = callOf(shoot, memberId);
  const ownCall = time !== shoot.callTime && `${t('booking.row.ownCall')} ${time}`;
  const facts = isCast && joinFacts(ownCall, member && showKeySizes(member, units));
  const account = member && accountBadge(member);
  const photo = <Portrait member={member ?? { fullName: name }} style={styles.photo} />;
  return (
    <View style={[styles.row, isTicked && styles.ticked]}>
      {onTick ? (
        <Touchable role="checkbox" aria-checked={isTicked} aria-label={name} onPress={onTick}>
          {photo}
          <View style={styles.tick}>
            <Icon name={isTicked ? 'checkmark-circle' : 'ellipse-outline'} size={20} />
          </View>
        </Touchable>
      ) : (
        photo
      )}
      <Touchable
        style={styles.words}
        onPress={() => navigation.navigate('MemberFile', { id: memberId }, { pop: true })}
      >
        <View style={styles.heading}>
          <Text variant="strong">{name}</Text>
          <Badge {...statusBadge(shoot)} />
          {account && <Badge {...account} />}
        </View>
        {Boolean(facts) && <Text variant="hint">{facts}</Text>}
        {isOpen && <AnswerLine booking={booking} />}
        {isOpen && booking.needsAttention && Boolean(phone) && <Text variant="hint">{showPhone(phone)}</Text>}
        {clash && (
          <Text variant="hint" tone="info">
            {describeCommitment(clash)}
          </Text>
        )}
      </Touchable>
      {Boolean(phone) && (
        <IconButton
          icon="call-outline"
          label={t('booking.cast.ring', { name })}
          onPress={() => openInApp(`tel:${phone}`)}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingVertical: space.sm,
    paddingLeft: space.sm,
    backgroundColor: colors.surface,
    borderRadius: radius.medium,
    borderWidth: 1,
    borderColor: colors.surface,
  },
  ticked: { borderColor: colors.accent },
  photo: { width: TOUCH_SIZE },
  tick: { position: 'absolute', top: -6, left: -6, backgroundColor: colors.surface, borderRadius: radius.pill },
  words: { flex: 1, justifyContent: 'center', gap: 2, paddingLeft: space.sm, paddingRight: space.xs },
  heading: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.xs, rowGap: 2 },
});
