import { readFileSync } from 'node:fs';
import { parseEnv } from 'node:util';
import { QUIET } from '../emulators/environment.js';

const isLocal = (name) => /^KULIS_|EMULATOR|^GCLOUD_PROJECT$|^NODE_TEST/.test(name);

/** The environment of someone who has copied `exampleFile` and knows nothing of the emulators. */
export function releaseEnvironment(exampleFile) {
  const inherited = Object.entries(process.env).filter(([name]) => !isLocal(name));
  return {
    ...Object.fromEntries(inherited),
    ...QUIET,
    EXPO_NO_DOTENV: '1',
    ...parseEnv(readFileSync(exampleFile, 'utf8')),
  };
}
