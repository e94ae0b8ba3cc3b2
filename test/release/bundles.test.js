import assert from 'node:assert/strict';
import { readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { before, describe, test } from 'node:test';
import { OUTPUT, runExpo } from '../support/webBuild.js';
import { copyForRelease, releaseEnvironment } from './settings.js';

const RELEASE = path.join(OUTPUT, 'release');
const BARE_SCREEN_BYTES = 3.8e6;
const DEV_TRACES = ['demo-kulis', 'Pera Model Ajans', 'ipek.isik', 'selin.aksoy', '127.0.0.1:', 'firestoreSocket'];

function filesOf(platform, ending) {
  const folder = path.join(RELEASE, '_expo/static/js', platform);
  const files = readdirSync(folder).filter((file) => file.endsWith(ending));
  assert.ok(files.length > 0, `no ${ending} for ${platform}`);
  return files.map((file) => path.join(folder, file));
}

describe('release bundles made from .env.example', () => {
  before(() =>
    runExpo(['export', '--source-maps', '--output-dir', RELEASE], { env: releaseEnvironment('.env.example') }),
  );

  for (const [platform, ending] of Object.entries({ ios: '.hbc', android: '.hbc', web: '.js' })) {
    test(`${platform} holds nothing from dev/ or test/, no emulator address and no login`, () => {
      const sources = filesOf(platform, '.map').flatMap((file) => JSON.parse(readFileSync(file)).sources);
      assert.ok(sources.some((source) => source.endsWith('/adapters/liveBackend.js')));
      assert.deepEqual(
        sources.filter((source) => /^\/?(dev|test|functions(?!\/shared))\//.test(source.replace(process.cwd(), ''))),
        [],
      );
      for (const file of filesOf(platform, ending)) {
        const bundle = readFileSync(file);
        assert.deepEqual(
          DEV_TRACES.filter((trace) => bundle.includes(trace)),
          [],
        );
      }
    });
  }

  test('the Android Hermes bundle is within 1.75× a bare screen', (context) => {
    const { size } = statSync(filesOf('android', '.hbc')[0]);
    context.diagnostic(`${(size / 1e6).toFixed(2)} MB`);
    assert.ok(size <= 1.75 * BARE_SCREEN_BYTES, `${size} bytes`);
  });
});

test('expo export takes its settings from a copied .env alone', async () => {
  const { folder, expo } = copyForRelease();
  // The app itself is bundled above. A second time would take minutes.
  writeFileSync(path.join(folder, 'index.js'), "import '@adapter/push';");
  assert.match((await expo('export --platform web')).stdout, /Exported: dist/);
});
