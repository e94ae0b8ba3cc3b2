import { Icon } from '../../components/Icon';
import { LanguageSwitch } from '../../components/LanguageSwitch';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useConfirm } from '../../contexts/DialogContext';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { useOpenLink } from '../../src/hooks/handOver';
import { settings } from '../../utils/settings';
import { DeleteAccountRow, DownloadDataRow } from '../deletion/rows';
import { UnitsSwitch } from '../measurements/UnitsSwitch';
import { PushToggle } from '../notifications/PushToggle';

export function AppSettingsScreen({ navigation }) {
  const { member, signOut } = useSession();
  const confirm = useConfirm();
  const { openWebPage } = useOpenLink();

  async function askToSignOut() {
    const question = {
      title: t('accounts.settings.signOutTitle'),
      message: t('accounts.settings.signOutMessage'),
      confirmLabel: t('accounts.signOut'),
    };
    if (await confirm(question)) await signOut();
  }

  return (
    <Page title={t('accounts.settings.title')}>
      <PushToggle />
      <SectionTitle title={t('common.language')} />
      <LanguageSwitch />
      <SectionTitle title={t('accounts.settings.units')} />
      <UnitsSwitch />
      <SectionTitle title={t('accounts.account.title')} note={member.signInEmail} />
      <Row
        icon="key-outline"
        title={t('accounts.change.title')}
        onPress={() => navigation.navigate('ChangePassword')}
      />
      <Row
        icon="shield-checkmark-outline"
        title={t('accounts.privacy')}
        role="link"
        trailing={<Icon name="open-outline" tone="hint" size={18} />}
        onPress={() => openWebPage(settings.privacyUrl)}
      />
      <Row icon="log-out-outline" title={t('accounts.signOut')} onPress={askToSignOut} />
      <DownloadDataRow />
      <DeleteAccountRow />
      <Text variant="hint" centered>
        Kulis {settings.version} · {settings.agencyName}
      </Text>
    </Page>
  );
}
