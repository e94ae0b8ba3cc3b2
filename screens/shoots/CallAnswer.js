import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../components/Button';
import { Former } from '../../components/Former';
import { Icon } from '../../components/Icon';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { t } from '../../functions/shared/language.js';
import { answeredTogether, answerStateOf, canRunLate } from '../../functions/shared/shoots/bookings.js';
import { callTermsOf, isCalledOff, isOn } from '../../functions/shared/shoots/terms.js';
import { answerBookings } from '../../src/firebase/bookings';
import { useSubmit } from '../../src/hooks/useSubmit';
import { joinFacts } from '../../utils/words';
import { RunningLateButton } from './RunningLate';
import { listChanges, nameUnusualDay, showCallTime, showPickup, showWeekday } from './wording';

export const useAnswer = (bookings, answer, reason) =>
  useSubmit(() => answerBookings(bookings, answer, reason), { success: t('callSheet.answer.sent') });

/** What the member can say about a booking that is not over, or what they have said. */
export function CallAnswer({ booking, upcoming, now }) {
  const navigation = useNavigation();
  const { shoot, isWaiting } = booking;
  const days = answeredTogether(booking, upcoming);
  const answer = useAnswer(days, isCalledOff(shoot) ? 'seen' : 'yes');
  const declining = {
    label: t('callSheet.answer.decline'),
    onPress: () => navigation.navigate('DeclineShoot', { id: shoot.id }),
  };

  if (!isOn(shoot) && !isCalledOff(shoot)) return <Notice message={t('callSheet.unknownStatus')} />;
  if (answerStateOf(booking) === 'declined') return <Declined booking={booking} />;
  // The key keeps its sheet open when the answer changes under it.
  const late = canRunLate(booking, now) && <RunningLateButton key="late" booking={booking} />;
  if (!isWaiting) {
    return (
      <>
        <KnownAnswer booking={booking} />
        {late}
        {isOn(shoot) && <Button compact variant="link" {...declining} />}
      </>
    );
  }
  const yes =
    shoot.status === 'option' ? t('callSheet.answer.holding', { count: days.length }) : t('callSheet.answer.coming');
  return (
    <>
      {days.length > 1 && <CoveredDays bookings={days.filter((day) => day !== booking)} />}
      <ButtonRow minWidth={118}>
        {isOn(shoot) && <Button {...declining} disabled={answer.isBusy} />}
        <Button
          variant="primary"
          label={isOn(shoot) ? yes : t('callSheet.answer.cancelled')}
          onPress={answer.submit}
          isBusy={answer.isBusy}
        />
      </ButtonRow>
      <KnownAnswer booking={booking} />
      {late}
    </>
  );
}

/** A no holds through a change, but the change still wants an answer, which may be no again. */
function Declined({ booking }) {
  const yes = useAnswer([booking], 'yes');
  const no = useAnswer([booking], 'no', booking.reason);
  return (
    <>
      <Notice message={`${t('callSheet.answer.declined')} ${t('callSheet.answer.stands')}`} />
      {Boolean(booking.reason) && <Text variant="hint">“{booking.reason}”</Text>}
      <Button label={t('callSheet.answer.afterAll')} onPress={yes.submit} isBusy={yes.isBusy} disabled={no.isBusy} />
      {booking.isWaiting && (
        <Button label={t('callSheet.answer.stillNot')} onPress={no.submit} isBusy={no.isBusy} disabled={yes.isBusy} />
      )}
    </>
  );
}

/** An answer agrees to the terms of each of these days, so each shows them, with whatever has changed. */
function CoveredDays({ bookings }) {
  return (
    <View style={styles.covered}>
      <Text variant="label">{t('callSheet.answer.covers')}</Text>
      {bookings.map((booking) => {
        const { id, shoot, memberId } = booking;
        // They all have the status that the card already shows.
        const changes = listChanges(booking).filter(({ field }) => field !== 'status');
        return (
          <View key={id} accessible>
            <Text variant="strong">
              {joinFacts(showWeekday(callTermsOf(shoot, memberId).date), showCallTime(shoot, memberId))}
            </Text>
            <Text variant="hint">{joinFacts(nameUnusualDay(shoot), shoot.location, showPickup(shoot, memberId))}</Text>
            {changes.map(({ field, label, from, to }) => (
              <Text key={field} variant="hint" tone="accent">
                {label}: {to} <Former words={from} />
              </Text>
            ))}
          </View>
        );
      })}
    </View>
  );
}

/** Tells the member what the agency has heard from them, if that settles anything. */
export function KnownAnswer({ booking }) {
  const state = answerStateOf(booking);
  if (!state || state === 'waiting' || state === 'declined') return null;
  const [icon, tone] = state === 'late' ? ['time', 'accent'] : ['checkmark-circle', 'success'];
  return (
    <View style={styles.known}>
      <Icon name={icon} tone={tone} size={18} />
      <Text variant="hint">{t(`callSheet.known.${state}`, { minutes: booking.lateMinutes })}</Text>
    </View>
  );
}

const styles = StyleSheet.create({
  covered: { gap: space.xs, paddingTop: space.sm, borderTopWidth: 1, borderColor: colors.divider },
  known: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
});
