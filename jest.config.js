const { readdirSync } = require('node:fs');

const MOCKS = readdirSync(`${__dirname}/test/native/mocks`).map((file) => `<rootDir>/test/native/mocks/${file}`);
const UNBUILT_PACKAGES = [
  '(jest-)?react-native',
  '@react-native',
  'expo',
  '@expo',
  '@react-navigation',
  'standard-navigation',
  '@shopify/flash-list',
  'firebase',
  '@firebase',
];

function project(platform) {
  const preset = `jest-expo/${platform}`;
  const { transform } = require(`${preset}/jest-preset`);
  return {
    preset,
    displayName: platform,
    clearMocks: true,
    testMatch: ['<rootDir>/test/native/**/*.test.js'],
    modulePathIgnorePatterns: ['<rootDir>/test/.output', '<rootDir>/dev/.state', '<rootDir>/functions/node_modules'],
    setupFilesAfterEnv: ['<rootDir>/test/native/support/setUp.js', ...MOCKS],
    transform: { '\\.mjs$': transform['\\.[jt]sx?$'] },
    transformIgnorePatterns: [
      `/node_modules/(?!${UNBUILT_PACKAGES.join('|')})`,
      '/node_modules/@react-native/babel-preset/',
      '/plugin/',
    ],
    moduleNameMapper: {
      '^@adapter/backend$': '<rootDir>/dev/adapters/emulatorBackend.js',
      '^@adapter/media$': '<rootDir>/adapters/functionMediaStore.js',
      '^@adapter/push$': '<rootDir>/dev/adapters/localPush.js',
      // functions/shared would otherwise load the server's copies.
      ...Object.fromEntries(
        ['zod', 'i18next', 'ibantools', 'libphonenumber-js/min'].map((name) => [`^${name}$`, require.resolve(name)]),
      ),
    },
  };
}

// Lets the presets use Node's fetch, which reaches the emulators.
process.env.EXPO_PUBLIC_USE_RN_FETCH = '1';

module.exports = { projects: ['ios', 'android'].map(project), testTimeout: 120 * 1000 };
