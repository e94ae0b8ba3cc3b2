// Android's pickers are native dialogs; the library's own JavaScript still runs.
import { NativeModules } from 'react-native';

for (const dialog of ['RNCDatePicker', 'RNCTimePicker', 'RNCMaterialDatePicker', 'RNCMaterialTimePicker']) {
  NativeModules[dialog] = { open: jest.fn(), dismiss: jest.fn() };
}
