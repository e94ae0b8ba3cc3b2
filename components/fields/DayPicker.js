import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { currentLanguage, t } from '../../functions/shared/language.js';
import { dayToDate, localDay, showDay } from '../../utils/dates';
import { Sheet } from '../Sheet';
import { ChoiceButton } from './ChoiceButton';

const MONDAY = 1;
/** Both put the day first, as the rest of the app does. */
const WHEEL_LOCALES = { en: 'en-GB', tr: 'tr-TR' };

export function DayPicker({ label, day, openingDay, onChange }) {
  const [draft, setDraft] = useState(null);

  function choose(date) {
    setDraft(null);
    onChange(localDay(date));
  }

  function open() {
    const value = dayToDate(day || openingDay || localDay());
    if (Platform.OS !== 'android') return setDraft(value);
    // Android's dialog takes the names of months and days from the phone, and cannot be given others.
    DateTimePickerAndroid.open({
      mode: 'date',
      value,
      firstDayOfWeek: MONDAY,
      positiveButton: { label: t('common.done') },
      negativeButton: { label: t('common.cancel') },
      onValueChange: (_, date) => choose(date),
    });
  }

  return (
    <>
      <ChoiceButton
        label={label}
        shown={day && showDay(day, { year: true })}
        placeholder={t('kit.fields.chooseDay')}
        icon="calendar-outline"
        onPress={open}
      />
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)} onDone={() => choose(draft)}>
          <DateTimePicker
            mode="date"
            display="spinner"
            themeVariant="dark"
            locale={WHEEL_LOCALES[currentLanguage()]}
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}
