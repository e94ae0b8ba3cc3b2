import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { releaseEnvironment } from './settings.js';

test("the server's lockfile has sharp's binaries for every platform, whichever one wrote it", () => {
  const { packages } = JSON.parse(readFileSync('functions/package-lock.json'));
  const builds = Object.keys(packages['node_modules/sharp'].optionalDependencies);
  assert.ok(builds.includes('@img/sharp-darwin-arm64'));
  assert.deepEqual(
    builds.filter((name) => !packages[`node_modules/${name}`]?.integrity),
    [],
  );
});

test('no function loads sharp until a picture arrives', () => {
  const code = `
    const isLoaded = () => process.report.getReport().sharedObjects.some((file) => file.includes('libvips'));
    await import('./functions/index.js');
    const atStart = isLoaded();
    const { makePreviews } = await import('./functions/media/previews.js');
    await makePreviews((await import('node:fs')).readFileSync('assets/favicon.png'));
    console.log(JSON.stringify([atStart, isLoaded()]));`;
  const env = { ...releaseEnvironment('functions/.env.example'), GCLOUD_PROJECT: 'demo-release' };
  const output = execFileSync(process.execPath, ['--input-type=module', '--eval', code], { env });
  assert.deepEqual(JSON.parse(output), [false, true]);
});
