// The JavaScript of the gesture, animation and PDF libraries still runs; these stand in for their native halves.
import { NativeModules } from 'react-native';
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));

NativeModules.ReactNativeBlobUtil = {
  getConstants: () => ({ CacheDir: '/mock/cache' }),
  unlink: (path, done) => done(),
  excludeFromBackupKey: jest.fn(async () => {}),
  fetchBlob() {},
  fetchBlobForm() {},
  addListener() {},
  removeListeners() {},
};
