import { StyleSheet, View } from 'react-native';
import { Gradually } from '../../components/Gradually';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { useNow } from '../../src/hooks/useNow';
import { localDay, showDay } from '../../utils/dates';
import { firstNameOf } from '../../utils/words';
import { PendingOfferCards } from '../contracts/PendingOfferCards';
import { EventCards } from '../events/EventCards';
import { FreshnessCards } from '../freshness/FreshnessCards';
import { ProfileGapsCard } from '../freshness/ProfileGapsCard';
import { NotificationBell } from '../notifications/NotificationBell';
import { BalanceCard } from '../payments/BalanceCard';
import { NextShootCard } from '../shoots/NextShootCard';

export function MemberHomeScreen() {
  const { member } = useSession();
  const today = localDay(useNow());
  return (
    <Page>
      <View style={styles.header}>
        <View style={styles.greeting}>
          <Text variant="title" role="heading">
            {t('kit.greeting', { name: firstNameOf(member.fullName) })}
          </Text>
          <Text variant="hint">{showDay(today, { weekday: true })}</Text>
        </View>
        <Gradually>
          <NotificationBell />
        </Gradually>
      </View>
      <NextShootCard />
      <Gradually>
        <FreshnessCards />
        <ProfileGapsCard />
        <PendingOfferCards />
        <EventCards />
        <BalanceCard />
      </Gradually>
    </Page>
  );
}

const styles = StyleSheet.create({
  header: { flexDirection: 'row', alignItems: 'center', gap: space.sm, paddingTop: space.lg, paddingBottom: space.xs },
  greeting: { flex: 1 },
});
