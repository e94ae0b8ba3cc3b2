import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { getCalendars } from 'expo-localization';
import { NativeModules, Platform } from 'react-native';
import { DayPicker } from '../../components/fields/DayPicker';
import { TapShieldProvider } from '../../components/TapShield';
import { ToastProvider } from '../../contexts/ToastContext';
import { inLanguage } from '../../functions/shared/language.js';
import { zoneNote } from '../../utils/zones';

jest.mock('expo-localization', () => ({ getCalendars: jest.fn() }));

test("after a flight the zone is named, although Date still keeps the record's time", () => {
  const startsAt = Date.now();
  const shoot = { timeZone: 'Europe/Istanbul', startsAt, utcOffset: -new Date(startsAt).getTimezoneOffset() };
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Istanbul' }]);
  expect(zoneNote(shoot)).toBeNull();
  getCalendars.mockReturnValue([{ timeZone: 'Europe/Rome' }]);
  expect(zoneNote(shoot)).toBe('Istanbul time');
});

test("the date picker takes the app's language, as far as the phone lets it", async () => {
  NativeModules.RNCDatePicker.open.mockReturnValue(new Promise(() => {}));
  inLanguage('tr', () => {
    render(
      <ToastProvider>
        <TapShieldProvider>
          <DayPicker label="Gün" day="" />
        </TapShieldProvider>
      </ToastProvider>,
    );
    fireEvent.press(screen.getByLabelText('Gün: Tarih seçin'));
  });
  // The icons load their font.
  await act(async () => {});
  if (Platform.OS === 'ios') return expect(screen.UNSAFE_getByType(DateTimePicker).props.locale).toBe('tr-TR');
  expect(NativeModules.RNCDatePicker.open.mock.lastCall[0]).toMatchObject({
    firstDayOfWeek: 1,
    dialogButtons: { positive: { label: 'Tamam' }, negative: { label: 'Vazgeç' } },
  });
});
