import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { test } from 'node:test';
import describeApp from '../../app.config.js';
import { releaseEnvironment } from './settings.js';

test("Android's activity drops a replayed link before any module reads it, however often it is generated", async () => {
  Object.assign(process.env, releaseEnvironment('.env.example'));
  const ownPlugins = describeApp().plugins.filter((plugin) => typeof plugin === 'function');
  const { mods } = ownPlugins.reduce((config, plugin) => plugin(config), {});
  const generate = async (contents) =>
    (await mods.android.mainActivity({ modResults: { contents }, modRequest: {} })).modResults.contents;

  const activity = 'package/android/app/src/main/java/com/helloworld/MainActivity.kt';
  const generated = await generate(String(execFileSync('tar', ['-xzOf', 'node_modules/expo/template.tgz', activity])));
  assert.match(generated, /fun onCreate.*savedInstanceState != null.*intent\.data = null.*super\.onCreate/s);
  assert.equal(await generate(generated), generated);
});
