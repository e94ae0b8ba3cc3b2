import { Icon } from '../../components/Icon';
import { Page } from '../../components/Page';
import { Row } from '../../components/Row';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useConfirm } from '../../contexts/DialogContext';
import { useSession } from '../../contexts/SessionContext';
import { useOpenLink } from '../../src/hooks/useOpenLink';
import { settings } from '../../utils/settings';
import { DeleteAccountRow } from '../deletion/DeleteAccountRow';
import { UnitsSwitch } from '../measurements/UnitsSwitch';
import { PushToggle } from '../notifications/PushToggle';

const SIGN_OUT = {
  title: 'Sign out?',
  message: 'What is saved on this phone for offline use will be removed.',
  confirmLabel: 'Sign out',
};

export function AppSettingsScreen({ navigation }) {
  const { member, signOut } = useSession();
  const confirm = useConfirm();
  const { openWebPage } = useOpenLink();
  return (
    <Page title="Settings">
      <PushToggle />
      <SectionTitle title="Units" />
      <UnitsSwitch />
      <SectionTitle title="Account" note={member.signInEmail} />
      <Row icon="key-outline" title="Change password" onPress={() => navigation.navigate('ChangePassword')} />
      <Row
        icon="shield-checkmark-outline"
        title="Privacy notice"
        role="link"
        trailing={<Icon name="open-outline" tone="hint" size={18} />}
        onPress={() => openWebPage(settings.privacyUrl)}
      />
      <Row icon="log-out-outline" title="Sign out" onPress={async () => (await confirm(SIGN_OUT)) && signOut()} />
      <DeleteAccountRow />
      <Text variant="hint" centered>
        Kulis {settings.version} · {settings.agencyName}
      </Text>
    </Page>
  );
}
