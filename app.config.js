const { AndroidConfig, withAndroidStyles, withMainActivity } = require('expo/config-plugins');

const SETTING_NAMES = {
  projectId: 'KULIS_FIREBASE_PROJECT_ID',
  apiKey: 'KULIS_FIREBASE_API_KEY',
  region: 'KULIS_REGION',
  agencyName: 'KULIS_AGENCY_NAME',
  timeZone: 'KULIS_TIME_ZONE',
  privacyUrl: 'KULIS_PRIVACY_URL',
  appId: 'KULIS_APP_ID',
};
const BLACK = '#000000';
const GOLD = '#D8A353';
/** Libraries ask for these on Android, for features that Kulis does not use. */
const UNUSED_PERMISSIONS = [
  'ACCESS_WIFI_STATE',
  'DOWNLOAD_WITHOUT_NOTIFICATION',
  'READ_EXTERNAL_STORAGE',
  'RECEIVE_BOOT_COMPLETED',
  'SYSTEM_ALERT_WINDOW',
  'WRITE_EXTERNAL_STORAGE',
];

function readSettings(env) {
  const missing = Object.values(SETTING_NAMES).filter((name) => !env[name]);
  if (missing.length > 0)
    throw new Error(`Missing settings: ${missing.join(', ')}. Copy .env.example to .env and fill it in.`);
  return Object.fromEntries(Object.entries(SETTING_NAMES).map(([key, name]) => [key, env[name]]));
}

/** Android's date dialog would otherwise be teal. The date picker's own plugin would make it light. */
const withGoldDialogs = (config) =>
  withAndroidStyles(config, (mod) => {
    const { assignStylesValue, getAppThemeGroup } = AndroidConfig.Styles;
    const accent = { add: true, parent: getAppThemeGroup(), name: 'colorAccent', value: GOLD };
    return { ...mod, modResults: assignStylesValue(mod.modResults, accent) };
  });

const DROP_REPLAYED_LINK = `
    val isFromRecents = (intent.flags and android.content.Intent.FLAG_ACTIVITY_LAUNCHED_FROM_HISTORY) != 0
    if (savedInstanceState != null || isFromRecents) intent.data = null
`;

/** Android hands a remade activity the link that first opened it. Only native code can tell that from a new tap. */
const withoutReplayedLink = (config) =>
  withMainActivity(config, (mod) => {
    const contents = mod.modResults.contents
      .replace(DROP_REPLAYED_LINK, '')
      .replace(/fun onCreate\(savedInstanceState: Bundle\?\) \{/, `$&${DROP_REPLAYED_LINK}`);
    return { ...mod, modResults: { ...mod.modResults, contents } };
  });

module.exports = () => {
  const { appId, ...settings } = readSettings(process.env);
  return {
    name: 'Kulis',
    slug: 'kulis',
    scheme: 'kulis',
    version: require('./package.json').version,
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BLACK,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appId,
      config: { usesNonExemptEncryption: false },
      // Only a build wired to another backend, such as the emulators, may use plain HTTP, and only nearby.
      infoPlist: {
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: Boolean(process.env.KULIS_BACKEND_ADAPTER),
        },
      },
    },
    android: {
      package: appId,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLACK },
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { favicon: './assets/favicon.png', lang: 'en', themeColor: BLACK },
    plugins: [
      ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLACK }],
      ['expo-build-properties', { android: { usesCleartextTraffic: false } }],
      [
        'expo-image-picker',
        {
          photosPermission: 'Kulis opens your photos so that you can choose one to upload.',
          cameraPermission: false,
          microphonePermission: false,
        },
      ],
      [
        'expo-calendar',
        {
          calendarPermission: 'Kulis adds your shoots and events to your calendar, and updates them when they change.',
          remindersPermission: false,
        },
      ],
      // Android draws only an icon's outline, and the app's own would be a plain disc.
      ['expo-notifications', { icon: './assets/notification.png', color: GOLD, defaultChannel: 'agency' }],
      '@config-plugins/react-native-blob-util',
      '@config-plugins/react-native-pdf',
      withGoldDialogs,
      withoutReplayedLink,
    ],
    extra: { settings },
  };
};
