import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useFormState, useWatch } from 'react-hook-form';
import { View } from 'react-native';
import { TextField } from '../../components/fields/TextField';
import { FormPage } from '../../components/FormPage';
import { FirstRead } from '../../components/Loaded';
import { Notice } from '../../components/Notice';
import { RemoveButton } from '../../components/RemoveButton';
import { Text } from '../../components/Text';
import { WhoseRecord } from '../../components/WhoseRecord';
import { useSession } from '../../contexts/SessionContext';
import { extendRange, monthOf } from '../../functions/shared/agenda.js';
import { daysBetween, readDay } from '../../functions/shared/days.js';
import { t } from '../../functions/shared/language.js';
import { bookingsDuring, daysOffSchema, isWithin } from '../../functions/shared/shoots/daysOff.js';
import { dayOffSource, removeDaysOff, saveDaysOff } from '../../src/firebase/daysOff';
import { useEditor } from '../../src/hooks/useEditor';
import { useNow } from '../../src/hooks/useNow';
import { localDay } from '../../utils/dates';
import { AgendaGaps, AgendaRow, showDays } from './AgendaRow';
import { MonthGrid } from './MonthGrid';
import { useAgenda } from './useAgenda';

/** Changes the days off `id`, or adds some: from `day`, or chosen in `month`. Staff name the member as `memberId`. */
export function EditDaysOffScreen({ route }) {
  const { uid, isStaff } = useSession();
  const { id, day, month, memberId = uid } = route.params ?? {};
  const title = isStaff ? t('calendar.daysOff.staffTitle') : t('calendar.daysOff.title');
  if (!id) {
    const fresh = { memberId: isStaff ? memberId : uid, firstDay: readDay(day).value ?? '', reason: '' };
    return <DaysOffForm title={title} daysOff={fresh} openingDay={readDay(`${month}-01`).value} />;
  }
  return (
    <FirstRead title={title} source={dayOffSource(id)}>
      {(daysOff) => <DaysOffForm title={title} daysOff={daysOff} />}
    </FirstRead>
  );
}

function DaysOffForm({ title, daysOff, openingDay = daysOff.firstDay }) {
  const navigation = useNavigation();
  const { isStaff } = useSession();
  const { id, memberId } = daysOff;
  const otherId = isStaff ? memberId : undefined;
  const today = localDay(useNow());
  const [month, setMonth] = useState(monthOf(openingDay > today ? openingDay : today));
  const diary = useAgenda(memberId, month);

  const editor = useEditor({
    schema: daysOffSchema,
    values: {
      firstDay: daysOff.firstDay,
      lastDay: daysOff.lastDay > daysOff.firstDay ? daysOff.lastDay : '',
      reason: daysOff.reason,
    },
    success: t('calendar.daysOff.saved'),
    save: ({ typed, requestId }) => saveDaysOff({ ...typed, id, requestId }, otherId),
    leave: () => (leadsOn ? navigation.replace('DeclineShoot', editor.form.getValues()) : navigation.goBack()),
  });
  const { control, setValue, clearErrors } = editor.form;
  const [firstDay, lastDay] = useWatch({ control, name: ['firstDay', 'lastDay'] });
  const range = { firstDay, lastDay };

  function choose(day) {
    clearErrors(['firstDay', 'lastDay']);
    for (const [field, value] of Object.entries(extendRange(range, day))) setValue(field, value, { shouldDirty: true });
  }

  const clashing = bookingsDuring(range, diary.upcoming);
  const leadsOn = clashing.length > 0 && !isStaff;
  const others = diary.agenda.filter((item) => item.id !== id);
  return (
    <FormPage title={title} editor={editor} submitLabel={leadsOn ? t('calendar.daysOff.saveAndDecline') : undefined}>
      <WhoseRecord memberId={otherId} />
      <MonthGrid
        month={month}
        onMonth={setMonth}
        firstMonth={monthOf(today)}
        today={today}
        agenda={others}
        isChosen={isWithin(range)}
        canPress={(day) => day >= today}
        onPress={choose}
      />
      <AgendaGaps diary={diary} />
      <ChosenDays {...range} />
      <Clashes
        message={isStaff ? t('calendar.daysOff.staffClash') : t('calendar.daysOff.clash')}
        items={others.filter(({ booking }) => clashing.includes(booking))}
      />
      <Clashes
        message={t('calendar.daysOff.eventClash')}
        items={others.filter(({ event, days }) => event && days.some(isWithin(range)))}
      />
      <TextField
        name="reason"
        label={t('callSheet.decline.reason')}
        hint={isStaff ? t('calendar.daysOff.staffReasonHint') : t('callSheet.decline.reasonHint')}
      />
      {Boolean(id) && (
        <RemoveButton
          question={t('calendar.daysOff.removeQuestion')}
          consequence={showDays(daysOff.firstDay, daysOff.lastDay)}
          success={t('calendar.daysOff.removed')}
          remove={() => removeDaysOff(id, otherId)}
        />
      )}
    </FormPage>
  );
}

function ChosenDays({ firstDay, lastDay }) {
  const { errors } = useFormState();
  const error = (errors.firstDay ?? errors.lastDay)?.message;
  const hint = lastDay
    ? t('calendar.daysOff.length', { count: daysBetween(firstDay, lastDay) + 1 })
    : t('calendar.daysOff.chooseLast');
  return (
    <View aria-live="polite">
      <Text variant="heading">{firstDay ? showDays(firstDay, lastDay) : t('calendar.daysOff.chooseFirst')}</Text>
      <Text variant="hint" tone={error && 'danger'}>
        {error ?? hint}
      </Text>
    </View>
  );
}

function Clashes({ message, items }) {
  if (items.length === 0) return null;
  return (
    <>
      <Notice icon="alert-circle-outline" message={message} />
      {items.map((item) => (
        <AgendaRow key={item.id} item={item} />
      ))}
    </>
  );
}
