import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { useSession } from '../../contexts/SessionContext';
import { t } from '../../functions/shared/language.js';
import { Button, ButtonRow } from '../Button';
import { LanguageChoice } from '../LanguageSwitch';
import { Notice } from '../Notice';
import { Text } from '../Text';
import { space } from '../theme';
import { listAgencyContacts } from './template';
import { useShareLanguage } from './useSharing';

export function ShareLanguage() {
  const [language, setLanguage] = useShareLanguage();
  return (
    <View style={styles.language}>
      <Text variant="label" aria-hidden>
        {t('print.language')}
      </Text>
      <View style={styles.choice}>
        <LanguageChoice label={t('print.language')} value={language} onChange={setLanguage} />
      </View>
    </View>
  );
}

/** Tells staff when a client would have no way to answer. */
export function NoContactNotice({ sharing: { agency } }) {
  const navigation = useNavigation();
  const { isStaff } = useSession();
  if (!isStaff || agency.contact === undefined || listAgencyContacts(agency).length > 0) return null;
  const action = { label: t('print.addContact'), onPress: () => navigation.navigate('EditAgencyContact') };
  return <Notice message={t('print.noContact')} action={action} />;
}

/** The footer of a page that shares through `useSharing`. */
export function ShareButtons({ sharing: { isBusy, progress, cancel }, onText, onPdf }) {
  return (
    <>
      {progress && (
        <Notice
          icon="images-outline"
          message={t('print.progress', progress)}
          action={{ label: t('common.cancel'), onPress: cancel }}
        />
      )}
      <ButtonRow>
        <Button label={t('print.shareText')} onPress={onText} disabled={isBusy} />
        <Button variant="primary" label={t('print.sharePdf')} onPress={onPdf} isBusy={isBusy} />
      </ButtonRow>
    </>
  );
}

const styles = StyleSheet.create({
  language: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: space.sm },
  choice: { flexGrow: 1, flexBasis: 170 },
});
