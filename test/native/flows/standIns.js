import { readdirSync, readFileSync } from 'node:fs';
import { NativeModules, Platform } from 'react-native';
import { nativeCalendar } from '../mocks/calendar';

const read = (file) => readFileSync(file, 'utf8');
const SET_UP = ['support/setUp.js', ...readdirSync('test/native/mocks').map((file) => `mocks/${file}`)]
  .map((file) => read(`test/native/${file}`))
  .join('\n');
/** Those with a factory of our own, and not the library's. */
const MOCKED_PACKAGES = [...SET_UP.matchAll(/jest\.mock\('([^']+)', \(\) => [({]/g)].map(([, name]) => name);

const CALENDAR = Platform.select({
  ios: 'expo-calendar/ios/Next/CalendarNextModule.swift',
  android: 'expo-calendar/android/src/main/java/expo/modules/calendar/next/CalendarNextModule.kt',
});
const IMAGE_LOADER = Platform.select({ ios: 'NativeImageLoaderIOS.js', android: 'NativeImageLoaderAndroid.js' });
const NATIVE_HALVES = [
  ['the calendar module', nativeCalendar, CALENDAR],
  ['a calendar', nativeCalendar.ExpoCalendar.prototype, CALENDAR],
  ['a calendar event', nativeCalendar.ExpoCalendarEvent.prototype, CALENDAR],
  ['the image loader', NativeModules.ImageLoader, `react-native/src/private/specs_DEPRECATED/modules/${IMAGE_LOADER}`],
  ['the blob module', NativeModules.ReactNativeBlobUtil, 'react-native-blob-util/codegenSpecs/NativeBlobUtils.js'],
  [
    'the date dialog',
    NativeModules.RNCDatePicker,
    '@react-native-community/datetimepicker/src/specs/NativeModuleDatePicker.js',
  ],
];

const inventedBy = (standIn, offered) =>
  Object.getOwnPropertyNames(standIn).filter((name) => name !== 'constructor' && !offered.includes(name));

test.each(MOCKED_PACKAGES)('the mock of %s names only what the package exports', (name) => {
  expect(inventedBy(jest.requireMock(name), Object.getOwnPropertyNames(jest.requireActual(name)))).toEqual([]);
});

test.each(NATIVE_HALVES)('the stand-in for %s names only what its source declares', (_, standIn, source) => {
  const declarations = read(`node_modules/${source}`).matchAll(/(?:Function\("|Class\(|^ *\+)(\w+)/gm);
  const offered = [...declarations].map(([, name]) => name);
  expect(inventedBy(standIn, offered)).toEqual([]);
});
