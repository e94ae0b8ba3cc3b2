import { useNavigation } from '@react-navigation/native';
import { LiveList } from '../../components/LiveList';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SegmentedPage } from '../../components/SegmentedPage';
import { useSession } from '../../contexts/SessionContext';
import { PERK_GROUPS } from '../../functions/shared/perks.js';
import { perksSource } from '../../src/firebase/perks';
import { useNow } from '../../src/hooks/useNow';
import { usePagedLive } from '../../src/hooks/usePagedLive';
import { describeValidity } from './validity';

const ICONS = { service: 'sparkles-outline', partner: 'pricetag-outline' };

const WHEN_EMPTY = {
  active: { title: 'No perks right now', message: "The agency's services and partner perks appear here once added." },
  expired: { title: 'No expired perks', message: "After its last day, a perk leaves the members' list for this one." },
};

export function PerksScreen({ navigation }) {
  if (!useSession().isStaff) {
    return (
      <Page title="Perks" scrolls={false}>
        <PerkList />
      </Page>
    );
  }
  const action = { icon: 'add', label: 'New perk', onPress: () => navigation.navigate('EditPerk') };
  const parts = {
    current: { label: 'Current', List: PerkList, action },
    expired: { label: 'Expired', List: ExpiredPerkList, action },
  };
  return <SegmentedPage title="Perks" parts={parts} />;
}

const ExpiredPerkList = () => <PerkList status="expired" />;

function PerkList({ status = 'active' }) {
  const navigation = useNavigation();
  const { isStaff } = useSession();
  const now = useNow();
  const add = { label: 'Add a perk', onPress: () => navigation.navigate('EditPerk') };
  return (
    <LiveList
      live={usePagedLive((count) => perksSource(status, count))}
      groupOf={({ group }) => PERK_GROUPS[group]}
      empty={{ icon: 'gift-outline', ...WHEN_EMPTY[status], action: isStaff && status === 'active' && add }}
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
