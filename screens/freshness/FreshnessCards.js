import { useNavigation } from '@react-navigation/native';
import { Button, ButtonRow } from '../../components/Button';
import { datedAt, findAwaitedParts, freshnessOf, isBookable, isRequestOpen } from '../../functions/shared/freshness.js';
import { t } from '../../functions/shared/language.js';
import { showKeySizes } from '../../functions/shared/measurements/show.js';
import { POLAROID_SLOTS } from '../../functions/shared/polaroids.js';
import { freshnessRequestsSource } from '../../src/firebase/measurements';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { useUnits } from '../../src/hooks/usePreference';
import { useProfile } from '../../src/hooks/useProfile';
import { useSubmit } from '../../src/hooks/useSubmit';
import { showAgo } from '../../utils/dates';
import { describeMissingSizes } from '../measurements/confirmation';
import { PromptCard } from './PromptCard';

export function describeAwaitedPolaroids(requests, member) {
  const slots = findAwaitedParts(requests, member, 'polaroids').map((slot) => POLAROID_SLOTS[slot]);
  return slots.length > 0 && t('freshness.polaroids.awaited', { slots: slots.join(', ') });
}

/** What Home asks of a member whose sizes or polaroids have aged, or whom the agency has asked. */
export function FreshnessCards() {
  const { data: member, save } = useProfile();
  const requests = useLive(freshnessRequestsSource(member.id)).data;
  const now = useNow();
  if (!isBookable(member)) return null;

  function standingOf(topic) {
    const [isOpen, time] = [isRequestOpen(requests, member, topic), datedAt(member, topic)];
    const isAskedByStaff = isOpen && requests[topic].askedBy === 'staff';
    return {
      isDue: isOpen || freshnessOf(member, now, topic) === 'stale',
      asked: isAskedByStaff && t('freshness.agencyAsked', { ago: showAgo(requests[topic].askedAt, now) }),
      ago: time && showAgo(time, now),
    };
  }

  return (
    <>
      <SizesCard member={member} save={save} {...standingOf('sizes')} />
      <PolaroidsCard awaited={describeAwaitedPolaroids(requests, member)} {...standingOf('polaroids')} />
    </>
  );
}

function SizesCard({ member, save, isDue, asked, ago }) {
  const navigation = useNavigation();
  const [units] = useUnits();
  const confirming = useSubmit(() => save({}, { confirmsSizes: true }), {
    success: () => t('freshness.sizes.confirmed'),
  });
  const missing = describeMissingSizes(member);
  // Imported sizes, or ones saved a few at a time, are all there but have never been confirmed.
  if (!isDue && (missing || ago)) return null;

  const sizes = showKeySizes(member, units);
  return (
    <PromptCard
      icon="body-outline"
      title={missing ? t('freshness.sizes.needed') : t('freshness.sizes.question')}
      lines={[sizes, sizes && missing, asked || (ago && t('freshness.sizes.lastConfirmed', { ago }))]}
    >
      <ButtonRow>
        {!missing && (
          <Button label={t('freshness.sizes.stillCorrect')} onPress={confirming.submit} isBusy={confirming.isBusy} />
        )}
        <Button
          label={missing ? t('measurements.section.measureOwn') : t('freshness.sizes.update')}
          onPress={() => navigation.navigate('MeasureMe')}
        />
      </ButtonRow>
    </PromptCard>
  );
}

function PolaroidsCard({ isDue, asked, ago, awaited }) {
  const navigation = useNavigation();
  if (!isDue) return null;
  return (
    <PromptCard
      icon="camera-outline"
      title={asked ? t('freshness.polaroids.needed') : t('freshness.polaroids.due')}
      lines={[awaited, asked || (ago && t('freshness.polaroids.oldest', { ago }))]}
    >
      <Button label={t('freshness.polaroids.take')} onPress={() => navigation.navigate('Polaroids')} />
    </PromptCard>
  );
}
