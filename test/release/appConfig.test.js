import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { LANGUAGE_CODES } from '../../functions/shared/language.js';
import { copyForRelease } from './settings.js';

const ANDROID_REASONS = {
  INTERNET: 'reaching the agency',
  ACCESS_NETWORK_STATE: 'the offline banner',
  CAMERA: 'taking a polaroid',
  READ_CALENDAR: 'finding the entry to update',
  WRITE_CALENDAR: 'Add to calendar',
  POST_NOTIFICATIONS: 'showing a push',
  VIBRATE: 'announcing a push',
  WAKE_LOCK: 'receiving a push',
};

/** Gradle merges these into the app's manifest. */
function permissionsOfLibraries() {
  const packages = Object.keys(JSON.parse(readFileSync('package-lock.json')).packages);
  const manifests = packages.map((folder) => `${folder}/android/src/main/AndroidManifest.xml`).filter(existsSync);
  const declared = (file) =>
    readFileSync(file, 'utf8')
      .replace(/<!--.*?-->/gs, '')
      .matchAll(/<uses-permission\s[^>]*android:name="([^"]+)"/g);
  return manifests.flatMap((file) => [...declared(file)].map(([, name]) => name));
}

describe('the native projects that app.config.js makes', () => {
  const { folder, expo } = copyForRelease();
  const read = (file) => readFileSync(path.join(folder, file), 'utf8');
  const introspect = async (settings) =>
    JSON.parse((await expo('config --type introspect --json', settings)).stdout)._internal.modResults;
  let manifest;
  let infoPlist;
  let resources;

  before(async () => {
    await expo('prebuild --clean --no-install');
    const { android, ios } = await introspect();
    [manifest, infoPlist] = [android.manifest.manifest, ios.infoPlist];
    resources = { ...android.styles.resources, ...android.strings.resources, ...android.colors.resources };
  });

  test('a missing or wrong setting is named', async () => {
    await assert.rejects(expo('config', { KULIS_FIREBASE_API_KEY: '' }), /Missing settings: KULIS_FIREBASE_API_KEY\./);
    await assert.rejects(expo('config', { KULIS_BUILD: '100' }), /KULIS_BUILD must be/);
  });

  test('Android asks only for the permissions that Kulis uses', () => {
    const own = manifest['uses-permission'].map(({ $ }) => $);
    const removed = own.filter((entry) => entry['tools:node'] === 'remove').map((entry) => entry['android:name']);
    const asked = new Set([...own.map((entry) => entry['android:name']), ...permissionsOfLibraries()]);
    const kept = [...asked]
      .filter((name) => !removed.includes(name))
      .map((name) => name.replace('android.permission.', ''));
    assert.deepEqual(kept.sort(), Object.keys(ANDROID_REASONS).sort());
  });

  test('iOS asks only for the calendar, camera and photos, each with our reason in each language', () => {
    // The development launcher adds this one, and removes it from release builds.
    const { NSLocalNetworkUsageDescription, ...released } = infoPlist;
    const reasons = Object.entries(released).filter(([key]) => key.endsWith('UsageDescription'));
    assert.deepEqual(reasons.map(([key]) => key).sort(), [
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSCameraUsageDescription',
      'NSPhotoLibraryAddUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const [key, reason] of reasons) {
      assert.match(reason, /^Kulis /);
      const wordedIn = (code) =>
        new RegExp(`^${key} = "(Kulis.+)";$`, 'm').exec(
          read(`ios/Kulis/Supporting/${code}.lproj/InfoPlist.strings`),
        )[1];
      assert.equal(new Set(LANGUAGE_CODES.map(wordedIn)).size, LANGUAGE_CODES.length);
    }
    assert.deepEqual([...infoPlist.CFBundleLocalizations].sort(), [...LANGUAGE_CODES].sort());
  });

  test('iOS starts the app from a scene, as its newest SDK demands', () => {
    assert.match(read('ios/Kulis/Info.plist'), /EXExpoAppSceneDelegate/);
    assert.doesNotMatch(read('ios/Kulis/AppDelegate.swift'), /startReactNative/);
  });

  test('the privacy manifest declares health, money and contact data, and no tracking', () => {
    const declared = read('ios/Kulis/PrivacyInfo.xcprivacy');
    for (const kind of ['Health', 'OtherFinancialInfo', 'PhoneNumber', 'PhotosorVideos', 'CustomerSupport']) {
      assert.ok(declared.includes(`>NSPrivacyCollectedDataType${kind}<`), kind);
    }
    assert.doesNotMatch(declared, /Tracking<\/key>\s*<true/);
  });

  test('push is an entitlement only with a push adapter, and each build has a higher number', async () => {
    assert.doesNotMatch(read('ios/Kulis/Kulis.entitlements'), /aps-environment/);
    const first = Number(/versionCode (\d+)/.exec(read('android/app/build.gradle'))[1]);
    assert.equal(infoPlist.CFBundleVersion, String(first));

    const { ios } = await introspect({ KULIS_PUSH_ADAPTER: 'adapters/ownPush.js', KULIS_BUILD: '2' });
    assert.ok(ios.entitlements['aps-environment']);
    assert.equal(ios.infoPlist.CFBundleVersion, String(first + 1));
  });

  test("Android's own dialogs and banners are dark, in the theme's gold", () => {
    const [, gold] = /accent: '(.+)'/.exec(readFileSync('components/theme.js', 'utf8'));
    const named = (entries, name) => entries.find(({ $ }) => ($.name ?? $['android:name']) === name);
    assert.equal(named(resources.string, 'expo_system_ui_user_interface_style')._, 'dark');
    assert.equal(named(named(resources.style, 'AppTheme').item, 'colorAccent')._, gold);
    assert.equal(named(resources.color, 'notification_icon_color')._, gold);
    assert.ok(named(manifest.application[0]['meta-data'], 'expo.modules.notifications.default_notification_icon'));
  });

  test('cleartext traffic and Android backups are off', () => {
    const { $: application } = manifest.application[0];
    assert.deepEqual(
      [application['android:usesCleartextTraffic'], application['android:allowBackup']],
      ['false', 'false'],
    );
    assert.deepEqual(infoPlist.NSAppTransportSecurity, {
      NSAllowsArbitraryLoads: false,
      NSAllowsLocalNetworking: false,
    });
  });
});
