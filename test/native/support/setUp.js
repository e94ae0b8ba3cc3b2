import { configure } from '@testing-library/react-native';
import NodeRequest from 'xhr2';

// Firestore's React Native build streams over XMLHttpRequest.
global.XMLHttpRequest = class extends NodeRequest {
  send(body) {
    super.send(body || undefined);
  }
};

// A kept-alive socket that the emulator has just closed would fail the next request.
NodeRequest.nodejsSet({ httpAgent: false });

configure({ asyncUtilTimeout: 30 * 1000 });

jest.mock('@react-native-async-storage/async-storage', () =>
  require('@react-native-async-storage/async-storage/jest/async-storage-mock'),
);
jest.mock('@react-native-community/netinfo', () => require('@react-native-community/netinfo/jest/netinfo-mock'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);
jest.mock('expo-crypto', () => ({ randomUUID: () => require('node:crypto').randomUUID() }));
jest.mock('expo-constants', () => {
  const actual = jest.requireActual('expo-constants');
  const expoConfig = { ...require('../../../app.config')(), hostUri: `127.0.0.1:${process.env.KULIS_PORT}` };
  return { ...actual, __esModule: true, default: { ...actual.default, expoConfig } };
});
