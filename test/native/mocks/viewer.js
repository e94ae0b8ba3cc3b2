// The JavaScript of the gesture, animation and PDF libraries still runs; these stand in for their native halves.
import 'react-native-gesture-handler/jestSetup';

jest.mock('react-native-worklets', () => require('react-native-worklets/lib/module/mock'));
jest.mock('react-native-blob-util', () => ({ fs: { dirs: { CacheDir: '/mock/cache' }, unlink: async () => {} } }));
