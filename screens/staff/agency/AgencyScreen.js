import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { useSession } from '../../../contexts/SessionContext';
import { settings } from '../../../utils/settings';

export function AgencyScreen({ navigation }) {
  const { member } = useSession();
  return (
    <Page title={settings.agencyName}>
      <Row
        icon="gift-outline"
        title="Perks"
        subtitle="Services and partner offers for members"
        onPress={() => navigation.navigate('Perks')}
      />
      <Row
        icon="business-outline"
        title="Bank details"
        subtitle="Where members send transfers"
        onPress={() => navigation.navigate('EditBankDetails')}
      />
      <Row
        icon="settings-outline"
        title="Settings"
        subtitle={`Signed in as ${member.fullName}`}
        onPress={() => navigation.navigate('Settings')}
      />
    </Page>
  );
}
