import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useState } from 'react';
import { Platform } from 'react-native';
import { dayToDate, localDay, showDay } from '../../utils/dates';
import { Sheet } from '../Sheet';
import { ChoiceButton } from './ChoiceButton';

export function DayPicker({ label, day, openingDay, onChange }) {
  const [draft, setDraft] = useState(null);

  function choose(date) {
    setDraft(null);
    onChange(localDay(date));
  }

  function open() {
    const value = dayToDate(day || openingDay || localDay());
    if (Platform.OS === 'android')
      DateTimePickerAndroid.open({ mode: 'date', value, onValueChange: (_, date) => choose(date) });
    else setDraft(value);
  }

  return (
    <>
      <ChoiceButton
        label={label}
        shown={day && showDay(day, { year: true })}
        placeholder="Choose a date"
        icon="calendar-outline"
        onPress={open}
      />
      {draft && (
        <Sheet title={label} onClose={() => setDraft(null)} onDone={() => choose(draft)}>
          <DateTimePicker
            mode="date"
            display="spinner"
            themeVariant="dark"
            value={draft}
            onValueChange={(_, date) => setDraft(date)}
          />
        </Sheet>
      )}
    </>
  );
}
