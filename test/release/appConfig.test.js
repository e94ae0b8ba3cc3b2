import assert from 'node:assert/strict';
import { existsSync, readFileSync } from 'node:fs';
import { before, describe, test } from 'node:test';
import { runExpo } from '../support/webBuild.js';
import { releaseEnvironment } from './settings.js';

const ANDROID_REASONS = {
  INTERNET: 'reaching the agency',
  ACCESS_NETWORK_STATE: 'the offline banner',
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
  const env = releaseEnvironment('.env.example');
  let manifest;
  let infoPlist;
  let resources;

  before(async () => {
    const { android, ios } = JSON.parse((await runExpo(['config', '--type', 'introspect', '--json'], { env })).stdout)
      ._internal.modResults;
    [manifest, infoPlist] = [android.manifest.manifest, ios.infoPlist];
    resources = { ...android.styles.resources, ...android.strings.resources, ...android.colors.resources };
  });

  test('a missing setting is named', async () => {
    const { KULIS_FIREBASE_API_KEY, ...lacking } = env;
    await assert.rejects(runExpo(['config'], { env: lacking }), /Missing settings: KULIS_FIREBASE_API_KEY\./);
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

  test('iOS asks only for photos and the calendar, each with our reason', () => {
    // The development launcher adds this one, and removes it from release builds.
    const { NSLocalNetworkUsageDescription, ...released } = infoPlist;
    const reasons = Object.entries(released).filter(([key]) => key.endsWith('UsageDescription'));
    assert.deepEqual(reasons.map(([key]) => key).sort(), [
      'NSCalendarsFullAccessUsageDescription',
      'NSCalendarsUsageDescription',
      'NSPhotoLibraryUsageDescription',
    ]);
    for (const [, reason] of reasons) assert.match(reason, /^Kulis /);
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
