import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Badge } from '../../components/Badge';
import { Button, ButtonRow } from '../../components/Button';
import { LoadedPage } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { colors, space } from '../../components/theme';
import { Touchable } from '../../components/Touchable';
import { findDueSlots, isStaleSince } from '../../functions/shared/freshness.js';
import { t } from '../../functions/shared/language.js';
import { POLAROID_SLOTS } from '../../functions/shared/polaroids.js';
import { freshnessRequestsSource } from '../../src/firebase/measurements';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';
import { useProfile } from '../../src/hooks/useProfile';
import { describeDate } from './dating';
import { frameLook, SlotPicture } from './SlotPicture';
import { usePolaroids } from './usePolaroids';

const SLOTS = Object.keys(POLAROID_SLOTS);

export function PolaroidsScreen({ route }) {
  const { memberId, slot } = route.params ?? {};
  const profile = useProfile(memberId);
  return (
    <LoadedPage title={t('polaroids.title')} live={profile}>
      {(member) => <PolaroidsPage key={`${member.id}/${slot}`} profile={profile} firstSlot={slot} />}
    </LoadedPage>
  );
}

function PolaroidsPage({ profile, firstSlot }) {
  const navigation = useNavigation();
  const now = useNow();
  const { data: member, isOwn } = profile;
  const dueSlots = findDueSlots(useLive(freshnessRequestsSource(member.id)).data, member, now);
  const [slot, setSlot] = useState(SLOTS.includes(firstSlot) ? firstSlot : (dueSlots[0] ?? SLOTS[0]));
  const replacements = usePolaroids(profile);
  const { choose, clear, unsaved, isBusy } = replacements[slot];
  const unsent = Object.values(replacements).filter((each) => each.unsaved && !each.isBusy);
  const sending = Object.values(replacements).filter((each) => each.unsaved && each.isBusy);
  const stored = member.polaroids ?? {};
  const isStale = Boolean(stored[slot]) && isStaleSince(stored[slot].takenAt, member, now, 'polaroids');
  const isDue = (name) => dueSlots.includes(name) && !replacements[name].unsaved;

  async function take(options) {
    const next = isDue(slot) && SLOTS.slice(SLOTS.indexOf(slot) + 1).find(isDue);
    if ((await choose(options)) && next) setSlot((current) => (current === slot ? next : current));
  }

  const picture = <SlotPicture member={member} slot={slot} replacement={replacements[slot]} />;
  const footer = (
    <ButtonRow minWidth={130}>
      <Button label={t('polaroids.library')} onPress={take} disabled={isBusy} />
      <Button
        variant="primary"
        label={stored[slot] ? t('polaroids.cameraAgain') : t('polaroids.camera')}
        onPress={() => take({ fromCamera: true })}
        disabled={isBusy}
      />
    </ButtonRow>
  );
  const removal = stored[slot] && {
    icon: 'trash-outline',
    label: t('polaroids.remove'),
    onPress: clear,
    disabled: isBusy,
  };

  return (
    <Page title={isOwn ? t('polaroids.title') : member.fullName} action={removal} footer={footer}>
      <SlotStrip member={member} replacements={replacements} chosen={slot} onChoose={setSlot} />
      {sending.length > 0 && (
        <Notice icon="cloud-upload-outline" message={t('polaroids.sending', { count: sending.length })} />
      )}
      {unsent.length > 0 && (
        <Notice
          icon="alert-circle-outline"
          message={t('polaroids.notSent', { count: unsent.length })}
          action={{ label: t('polaroids.sendAgain'), onPress: () => unsent.forEach(({ retry }) => retry()) }}
        />
      )}
      <View style={styles.caption}>
        <Text variant="heading" role="heading" aria-level={2}>
          {POLAROID_SLOTS[slot]}
        </Text>
        {!unsaved && <Text variant="hint">{describeDate(stored[slot])}</Text>}
        {!unsaved && isStale && <Badge label={t('polaroids.outdated')} />}
      </View>
      <Text variant="strong">{t(`polaroids.advice.${slot}`)}</Text>
      {stored[slot] && !unsaved ? (
        <Touchable
          aria-label={t('polaroids.enlarge')}
          onPress={() => navigation.navigate('Polaroid', { memberId: isOwn ? undefined : member.id, slot })}
          style={[frameLook, styles.stage]}
        >
          {picture}
        </Touchable>
      ) : (
        <View style={[frameLook, styles.stage]}>{picture}</View>
      )}
      <Text>{t('polaroids.setting')}</Text>
      {isOwn && <Text variant="hint">{t('polaroids.privacy')}</Text>}
    </Page>
  );
}

function SlotStrip({ member, replacements, chosen, onChoose }) {
  return (
    <View role="tablist" aria-label={t('polaroids.title')} style={styles.strip}>
      {Object.entries(POLAROID_SLOTS).map(([slot, label]) => (
        <Touchable
          key={slot}
          role="tab"
          aria-label={member.polaroids?.[slot] ? label : t('polaroids.emptySlot', { slot: label })}
          aria-selected={slot === chosen}
          onPress={() => onChoose(slot)}
          style={[frameLook, styles.tab, slot === chosen && styles.chosen]}
        >
          <SlotPicture member={member} slot={slot} replacement={replacements[slot]} isSmall />
        </Touchable>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  strip: { flexDirection: 'row', gap: space.xs },
  tab: { flex: 1, aspectRatio: 3 / 4, borderWidth: 2, borderColor: colors.canvas },
  chosen: { borderColor: colors.accent },
  caption: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: space.sm },
  stage: { flexGrow: 1, minHeight: 220 },
});
