const { existsSync, readFileSync } = require('node:fs');
const path = require('node:path');
const { parseEnv } = require('node:util');
const { AndroidConfig, withAndroidStyles, withEntitlementsPlist, withMainActivity } = require('expo/config-plugins');
const { version } = require('./package.json');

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

const CALENDAR_PURPOSE = {
  en: 'Kulis adds your shoots and events to your calendar, and updates them when they change.',
  tr: 'Kulis, çekim ve etkinliklerinizi takviminize ekler, değiştiklerinde günceller.',
};
/** What iOS says when it asks. It ends an app that reaches for one of these without it. */
const PURPOSES = {
  NSCalendarsUsageDescription: CALENDAR_PURPOSE,
  NSCalendarsFullAccessUsageDescription: CALENDAR_PURPOSE,
  NSCameraUsageDescription: {
    en: 'Kulis uses the camera when you take a polaroid or another photo to upload.',
    tr: 'Kulis, polaroid ya da yüklenecek başka bir fotoğraf çekebilmeniz için kamerayı kullanır.',
  },
  NSPhotoLibraryUsageDescription: {
    en: 'Kulis opens your photos so that you can choose one to upload.',
    tr: 'Kulis, yükleyeceğiniz fotoğrafı seçebilmeniz için fotoğraflarınızı açar.',
  },
  NSPhotoLibraryAddUsageDescription: {
    en: 'Kulis adds a picture to your photos when you share it and choose Save Image.',
    tr: 'Kulis, paylaşırken kaydetmeyi seçtiğiniz görseli fotoğraflarınıza ekler.',
  },
};
const LANGUAGES = Object.keys(CALENDAR_PURPOSE);

const purposesIn = (language) =>
  Object.fromEntries(Object.entries(PURPOSES).map(([key, words]) => [key, words[language]]));

/** Apple's names for what the agency stores. All of it is tied to the member, and none is used for tracking. */
const COLLECTED_DATA = [
  'Name',
  'EmailAddress',
  'PhoneNumber',
  'PhysicalAddress',
  'OtherUserContactInfo',
  'Health',
  'Fitness',
  'OtherFinancialInfo',
  'PurchaseHistory',
  'PhotosorVideos',
  'CustomerSupport',
  'OtherUserContent',
  'UserID',
  'OtherDataTypes',
];

const describeCollected = (name) => ({
  NSPrivacyCollectedDataType: `NSPrivacyCollectedDataType${name}`,
  NSPrivacyCollectedDataTypeLinked: true,
  NSPrivacyCollectedDataTypeTracking: false,
  NSPrivacyCollectedDataTypePurposes: ['NSPrivacyCollectedDataTypePurposeAppFunctionality'],
});

/** `expo export` reads this config once before it loads .env. */
function readEnvironment() {
  const file = path.join(__dirname, '.env');
  const isRead = existsSync(file) && !process.env.EXPO_NO_DOTENV;
  return { ...(isRead && parseEnv(readFileSync(file, 'utf8'))), ...process.env };
}

/** The stores take only a number higher than the last. Build 3 of version 2.1.0 is 2010003. */
function readBuildNumber({ KULIS_BUILD: build = '1' }) {
  if (!/^[1-9]\d?$/.test(build)) throw new Error('KULIS_BUILD must be a whole number from 1 to 99.');
  return [...version.split('.'), build].reduce((number, part) => number * 100 + parseInt(part, 10), 0);
}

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

/** expo-notifications always asks for it, and then only a profile with push enabled can sign the app. */
const withoutPushEntitlement = (config) =>
  withEntitlementsPlist(config, (mod) => {
    const { 'aps-environment': unused, ...modResults } = mod.modResults;
    return { ...mod, modResults };
  });

module.exports = () => {
  const env = readEnvironment();
  const { appId, ...settings } = readSettings(env);
  const buildNumber = readBuildNumber(env);
  const hasPush = Boolean(env.KULIS_PUSH_ADAPTER) && !env.KULIS_PUSH_ADAPTER.endsWith('adapters/noPush.js');
  return {
    name: 'Kulis',
    slug: 'kulis',
    scheme: 'kulis',
    version,
    orientation: 'portrait',
    userInterfaceStyle: 'dark',
    backgroundColor: BLACK,
    icon: './assets/icon.png',
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      privacyManifests: {
        NSPrivacyTracking: false,
        NSPrivacyCollectedDataTypes: [...COLLECTED_DATA, ...(hasPush ? ['DeviceID'] : [])].map(describeCollected),
      },
      config: { usesNonExemptEncryption: false },
      infoPlist: {
        ...purposesIn('en'),
        // Only a build wired to another backend, such as the emulators, may use plain HTTP, and only nearby.
        NSAppTransportSecurity: {
          NSAllowsArbitraryLoads: false,
          NSAllowsLocalNetworking: Boolean(env.KULIS_BACKEND_ADAPTER),
        },
      },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      allowBackup: false,
      adaptiveIcon: { foregroundImage: './assets/mark.png', backgroundColor: BLACK },
      blockedPermissions: UNUSED_PERMISSIONS.map((name) => `android.permission.${name}`),
    },
    web: { favicon: './assets/favicon.png', lang: 'en', themeColor: BLACK },
    locales: Object.fromEntries(LANGUAGES.map((language) => [language, { ios: purposesIn(language) }])),
    plugins: [
      // First, because a plugin has the last word over those after it.
      ...(hasPush ? [] : [withoutPushEntitlement]),
      ['expo-localization', { supportedLocales: LANGUAGES }],
      ['expo-splash-screen', { image: './assets/mark.png', imageWidth: 200, backgroundColor: BLACK }],
      ['expo-build-properties', { android: { usesCleartextTraffic: false }, ios: { enableSceneSupport: true } }],
      ['expo-image-picker', { microphonePermission: false }],
      ['expo-calendar', { remindersPermission: false }],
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
