import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { Button } from '../../components/Button';
import { Spinner } from '../../components/Loaded';
import { CopyAge } from '../../components/OfflineBanner';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { space } from '../../components/theme';
import { useIsOffline } from '../../contexts/ConnectionContext';
import { useSession } from '../../contexts/SessionContext';
import { itemsOn, monthOf } from '../../functions/shared/agenda.js';
import { t } from '../../functions/shared/language.js';
import { useNow } from '../../src/hooks/useNow';
import { localDay } from '../../utils/dates';
import { AgendaGaps, AgendaRow, useOpenItem } from './AgendaRow';
import { MonthGrid } from './MonthGrid';
import { useAgenda } from './useAgenda';

/** This month lists all that is still to come, so that no shoot is a month's turn away. Any other lists its own. */
function splitAgenda(agenda, month, today) {
  const inMonth = agenda.filter(({ days }) => days.some((day) => monthOf(day) === month));
  if (month !== monthOf(today)) return { listed: inMonth, later: [] };
  // A booking's own clock decides: on a phone further east, a shoot that is still running may be dated yesterday.
  const coming = agenda.filter(({ days, booking }) => days.at(-1) >= today || booking?.closesAt > Date.now());
  const isLater = ({ days }) => monthOf(days[0]) > month;
  return { listed: coming.filter((item) => !isLater(item)), later: coming.filter(isLater) };
}

/** The member's month. A day with one thing on it opens that, and a free day can be marked as unavailable. */
export function MonthCalendar() {
  const navigation = useNavigation();
  const { uid } = useSession();
  const isOffline = useIsOffline();
  const today = localDay(useNow());
  const [{ month = monthOf(today), chosenDay }, setView] = useState({});
  const diary = useAgenda(uid, month);
  const open = useOpenItem();

  function press(day) {
    const items = itemsOn(diary.agenda, day);
    setView({ month, chosenDay: items.length > 1 && day !== chosenDay ? day : undefined });
    if (items.length === 0) navigation.navigate('EditDaysOff', { day });
    if (items.length === 1) open(items[0]);
  }

  const { listed, later } = chosenDay
    ? { listed: itemsOn(diary.agenda, chosenDay), later: [] }
    : splitAgenda(diary.agenda, month, today);
  const renderItem = (item) => <AgendaRow key={item.id} item={item} upcoming={diary.upcoming} />;
  return (
    <ScrollView tabIndex={0} style={styles.bleed} contentContainerStyle={styles.content}>
      <CopyAge live={diary} />
      <MonthGrid
        month={month}
        onMonth={(next) => setView({ month: next })}
        today={today}
        agenda={diary.agenda}
        isChosen={(day) => day === chosenDay}
        canPress={(day) => day >= today || itemsOn(diary.agenda, day).length > 0}
        onPress={press}
      />
      <AgendaGaps diary={diary} />
      {listed.map(renderItem)}
      {chosenDay && <Button variant="link" label={t('calendar.wholeMonth')} onPress={() => setView({ month })} />}
      {later.length > 0 && <SectionTitle title={t('calendar.later')} />}
      {later.map(renderItem)}
      {!diary.isWhole && !diary.error && !isOffline && <Spinner />}
      {diary.isWhole && listed.length + later.length === 0 && (
        <Text tone="hint" centered style={styles.nothing}>
          {month < monthOf(today) ? t('calendar.nothingPast') : t('calendar.nothing')}
        </Text>
      )}
      <Button
        variant="primary"
        label={t('calendar.daysOff.add')}
        onPress={() => navigation.navigate('EditDaysOff', { month })}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  // As wide as the screen, since the grid may reach into the page's margins.
  bleed: { marginHorizontal: -space.lg },
  content: { gap: space.sm, paddingHorizontal: space.lg, paddingBottom: space.lg },
  nothing: { paddingVertical: space.sm },
});
