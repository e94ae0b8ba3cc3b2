import { Page } from '../../../components/Page';
import { Row } from '../../../components/Row';
import { useSession } from '../../../contexts/SessionContext';
import { t } from '../../../functions/shared/language.js';
import { settings } from '../../../utils/settings';

export function AgencyScreen({ navigation }) {
  const { member } = useSession();
  return (
    <Page title={settings.agencyName}>
      <Row
        icon="card-outline"
        title={t('payments.debtors.title')}
        subtitle={t('payments.debtors.summary')}
        onPress={() => navigation.navigate('Debtors')}
      />
      <Row
        icon="gift-outline"
        title={t('agency.perks')}
        subtitle={t('agency.perksHint')}
        onPress={() => navigation.navigate('Perks')}
      />
      <Row
        icon="call-outline"
        title={t('profile.agencyContact.title')}
        subtitle={t('profile.agencyContact.summary')}
        onPress={() => navigation.navigate('EditAgencyContact')}
      />
      <Row
        icon="business-outline"
        title={t('agency.bank')}
        subtitle={t('agency.bankHint')}
        onPress={() => navigation.navigate('EditBankDetails')}
      />
      <Row
        icon="mail-outline"
        title={t('mail.title')}
        subtitle={t('mail.subtitle')}
        onPress={() => navigation.navigate('MailStatus')}
      />
      <Row
        icon="settings-outline"
        title={t('agency.settings')}
        subtitle={t('agency.settingsHint', { name: member.fullName })}
        onPress={() => navigation.navigate('Settings')}
      />
    </Page>
  );
}
