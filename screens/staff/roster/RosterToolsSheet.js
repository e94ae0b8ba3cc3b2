import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useToast } from '../../../contexts/ToastContext';
import { t } from '../../../functions/shared/language.js';
import { Refusal } from '../../../functions/shared/refusal.js';
import { shareServerFile } from '../../../src/device/share';
import { exportRoster } from '../../../src/firebase/roster';

function ExportButton({ members, format, icon }) {
  const showToast = useToast();
  const [isBusy, setIsBusy] = useState(false);
  // Nothing is written, so a failure must not speak of saving as `useSubmit` would.
  async function share() {
    setIsBusy(true);
    showToast(null);
    try {
      await shareServerFile(await exportRoster(members, format));
    } catch (error) {
      showToast(error instanceof Refusal ? error.message : t('roster.export.failed'), { tone: 'danger' });
    }
    setIsBusy(false);
  }
  const label = t(`roster.tools.format.${format}`);
  return <Button icon={icon} label={label} disabled={members.length === 0} isBusy={isBusy} onPress={share} />;
}

/** The roster's rarer jobs. `members` are those to export. */
export function RosterToolsSheet({ members, note, onClose }) {
  const navigation = useNavigation();
  const open = (route) => () => {
    onClose();
    navigation.navigate(route);
  };
  return (
    <Sheet title={t('roster.tools.title')} onClose={onClose}>
      <ScrollView contentContainerStyle={styles.tools}>
        <Button icon="cloud-upload-outline" label={t('roster.tools.import')} onPress={open('ImportMembers')} />
        <Button icon="mail-outline" label={t('roster.tools.invitations')} onPress={open('Invitations')} />
        <ExportButton members={members} format="xlsx" icon="download-outline" />
        <ExportButton members={members} format="csv" icon="document-text-outline" />
        <Text variant="hint">{note}</Text>
      </ScrollView>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  tools: { gap: space.sm },
});
