import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { Button, ButtonRow } from '../../../components/Button';
import { IconButton } from '../../../components/IconButton';
import { Text } from '../../../components/Text';
import { space } from '../../../components/theme';
import { useConfirm } from '../../../contexts/DialogContext';
import { useToast } from '../../../contexts/ToastContext';
import { t } from '../../../functions/shared/language.js';
import { LIMITS } from '../../../functions/shared/limits.js';
import { writeRosterFilters } from '../../../functions/shared/roster/filters.js';

/** What can be done with the ticked. `days` is the job's `{ from, to }`, if it is known. */
export function ShortlistBar({ shortlist: { members, isOpen, setIsOpen, clear }, days }) {
  const navigation = useNavigation();
  const confirm = useConfirm();
  const showToast = useToast();
  const count = members.length;
  const ids = members.map(({ id }) => id).join();

  const openUpTo = (max, job, route, params) => () => {
    if (count > max) showToast(t(`shortlist.tooMany.${job}`, { max }), { tone: 'danger' });
    else navigation.navigate(route, params);
  };
  const dates = days && { date: days.from, ...(days.to > days.from && { lastDate: days.to }) };
  const option = openUpTo(LIMITS.cast, 'option', 'EditShoot', { status: 'option', cast: ids, ...dates });
  const send = openUpTo(LIMITS.shortlist, 'send', 'SendShortlist', { ids, ...writeRosterFilters({ freeOn: days }) });

  async function untickAll() {
    const question = { title: t('shortlist.untickQuestion'), confirmLabel: t('shortlist.untickAll') };
    if (count === 1 || (await confirm(question))) clear();
  }

  return (
    <View>
      <View style={styles.line}>
        <Text variant="strong" bold role="status" style={styles.count}>
          {t('shortlist.ticked', { count })}
        </Text>
        <Button
          compact
          variant="link"
          label={isOpen ? t('shortlist.showResults') : t('shortlist.showTicked')}
          onPress={() => setIsOpen(!isOpen)}
        />
        <IconButton icon="close" tone="hint" label={t('shortlist.untickAll')} onPress={untickAll} />
      </View>
      <ButtonRow>
        <Button compact label={t('shortlist.option')} onPress={option} />
        <Button compact variant="primary" label={t('shortlist.send')} onPress={send} />
      </ButtonRow>
    </View>
  );
}

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center', marginTop: -space.sm, marginRight: -space.sm },
  count: { flex: 1 },
});
