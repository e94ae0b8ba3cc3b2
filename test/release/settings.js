import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after } from 'node:test';
import { parseEnv } from 'node:util';
import { QUIET, ROOT } from '../emulators/environment.js';
import { runExpo } from '../support/webBuild.js';

const isLocal = (name) => /^KULIS_|EMULATOR|^GCLOUD_PROJECT$|^NODE_TEST|^EXPO_NO_DOTENV$/.test(name);
const isReleased = (name) =>
  !/^(\.(?!env\.example$).*|android|backups|dev|dist|docs|ios|test|node_modules)$/.test(name);

const plainEnvironment = () => ({
  ...Object.fromEntries(Object.entries(process.env).filter(([name]) => !isLocal(name))),
  ...QUIET,
});

/** The environment of someone who has loaded `exampleFile` and knows nothing of the emulators. */
export const releaseEnvironment = (exampleFile) => ({
  ...plainEnvironment(),
  EXPO_NO_DOTENV: '1',
  ...parseEnv(readFileSync(exampleFile, 'utf8')),
});

/**
 * A copy of the project without dev/ and test/, after `cp .env.example .env`. `expo(command, settings)` runs there,
 * with no setting in its environment but those given.
 */
export function copyForRelease() {
  const folder = mkdtempSync(path.join(tmpdir(), 'kulis-release-'));
  after(() => rmSync(folder, { recursive: true }));
  for (const name of readdirSync(ROOT).filter(isReleased)) {
    const filter = (source) => path.basename(source) !== 'node_modules';
    cpSync(path.join(ROOT, name), path.join(folder, name), { recursive: true, filter });
  }
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'), 'junction');
  cpSync(path.join(folder, '.env.example'), path.join(folder, '.env'));
  const expo = (command, settings) =>
    runExpo(command.split(' '), { cwd: folder, env: { ...plainEnvironment(), ...settings } });
  return { folder, expo };
}
