import { useNavigation } from '@react-navigation/native';
import { LiveList } from '../../components/LiveList';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { labelOf, t } from '../../functions/shared/language.js';
import { PERK_GROUPS } from '../../functions/shared/perks.js';
import { perksSource } from '../../src/firebase/perks';
import { useNow } from '../../src/hooks/useNow';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { statusAt } from '../../utils/expiry';
import { describeValidity } from './PerkScreen';

const ICONS = { service: 'sparkles-outline', partner: 'pricetag-outline' };

export function PerksScreen() {
  return (
    <Page title={t('perks.title')} scrolls={false}>
      <PerkList />
    </Page>
  );
}

export function PerkList({ status = 'active', emptyAction }) {
  const navigation = useNavigation();
  const now = useNow();
  const empty = {
    title: t(`perks.list.${status}.empty`),
    message: t(`perks.list.${status}.emptyMessage`),
    action: emptyAction,
  };
  return (
    <LiveList
      live={usePagedLive((count) => perksSource(status, count))}
      arrange={(perks) => perks.filter((perk) => statusAt(perk, now) === status)}
      groupOf={({ group }) => labelOf(PERK_GROUPS, group)}
      empty={{ icon: 'gift-outline', ...empty }}
      renderRow={(perk) => (
        <Row
          icon={ICONS[perk.group]}
          title={perk.title}
          subtitle={describeValidity(perk, now)}
          onPress={() => navigation.navigate('Perk', { id: perk.id })}
        />
      )}
    />
  );
}
