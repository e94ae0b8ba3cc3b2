import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Avatar } from '../../../components/Avatar';
import { IconButton } from '../../../components/IconButton';
import { LiveList } from '../../../components/LiveList';
import { Page } from '../../../components/Page';
import { Text } from '../../../components/Text';
import { colors, radius, space } from '../../../components/theme';
import { labelsOf, t } from '../../../functions/shared/language.js';
import { callTermsOf } from '../../../functions/shared/shoots/terms.js';
import { memberSource } from '../../../src/firebase/members';
import { useOpenLink } from '../../../src/hooks/handOver';
import { useLive } from '../../../src/hooks/useLive';
import { useRouteChoice } from '../../../src/hooks/useRouteChoice';
import { showDay } from '../../../utils/dates';
import { joinFacts } from '../../../utils/words';
import { ShootRow } from '../../shoots/ShootRow';
import { showCallTime } from '../../shoots/wording';
import { AnswerLine } from '../shoots/answers';
import { useFollowUps } from './useFollowUps';

const ROWS = { absences: PersonRow, unanswered: PersonRow, options: OptionRow, photos: PhotolessRow };
const TITLES = labelsOf('today.list', Object.keys(ROWS));

export function FollowUpsScreen() {
  const [list] = useRouteChoice('list', ROWS);
  const ListedRow = ROWS[list];
  return (
    <Page title={TITLES[list]} scrolls={false}>
      <LiveList
        live={useFollowUps()}
        arrange={(lists) => lists[list]}
        header={<Text variant="hint">{t(`today.about.${list}`)}</Text>}
        renderRow={(record) => <ListedRow record={record} />}
        empty={{ icon: 'checkmark-circle-outline', title: t('today.clear') }}
      />
    </Page>
  );
}

/** A row with an icon button beside it, if there is an `action`. */
function WithAction({ action, children }) {
  return (
    <View style={styles.pair}>
      <View style={styles.row}>{children}</View>
      {Boolean(action) && <IconButton {...action} />}
    </View>
  );
}

function PersonRow({ record: booking }) {
  const { openInApp } = useOpenLink();
  const { shoot, memberId } = booking;
  const member = useLive(memberSource(memberId)).data ?? { fullName: '…' };
  const phone = member.phone ?? member.guardian?.phone;
  const ring = phone && {
    icon: 'call-outline',
    label: t('booking.cast.ring', { name: member.fullName }),
    onPress: () => openInApp(`tel:${phone}`),
  };
  return (
    <WithAction action={ring}>
      <ShootRow
        booking={booking}
        leading={<Avatar member={member} size={40} />}
        title={member.fullName}
        subtitle={joinFacts(
          showDay(callTermsOf(shoot, memberId).date),
          showCallTime(shoot, memberId),
          shoot.projectTitle,
        )}
        badge={null}
        trailing={false}
      >
        <AnswerLine booking={booking} />
      </ShootRow>
    </WithAction>
  );
}

function OptionRow({ record: shoot }) {
  const count = shoot.optionIds.length;
  const badge = { label: joinFacts(t('shoots.status.option'), t('common.people', { count })), tone: 'info' };
  return <ShootRow shoot={shoot} badge={badge} showsDay />;
}

function PhotolessRow({ record: shoot }) {
  const navigation = useNavigation();
  const add = {
    icon: 'add-circle-outline',
    label: `${t('booking.add.photoLinks')}: ${shoot.projectTitle}`,
    onPress: () => navigation.navigate('AddPhotoLink', { id: shoot.id }),
  };
  return (
    <WithAction action={add}>
      <ShootRow shoot={shoot} trailing={false} showsDay />
    </WithAction>
  );
}

const styles = StyleSheet.create({
  pair: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: space.xs,
    backgroundColor: colors.surface,
    borderRadius: radius.medium,
  },
  row: { flex: 1 },
});
