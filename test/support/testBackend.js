import { createWriteStream, existsSync, mkdirSync } from 'node:fs';
import path from 'node:path';
import { own, startBackend } from '../../dev/stack.js';
import { enterLocalEnvironment } from '../emulators/environment.js';
import { configFileOf, isPortBusy } from '../emulators/launch.js';
import { OUTPUT, serveFolder, WEB_BUILD } from './webBuild.js';

export const ports = enterLocalEnvironment(process.env.KULIS_TEST_PORT ?? 8500);

/** Starts the backend and serves the web build. With `mayReuse`, one that this checkout already runs will do. */
export async function openTestBackend({ mayReuse }) {
  if (mayReuse && existsSync(configFileOf(ports)) && (await isPortBusy(ports.app))) return;
  mkdirSync(WEB_BUILD, { recursive: true });
  const log = createWriteStream(path.join(OUTPUT, `emulators-${ports.app}.log`));
  await startBackend({
    ports,
    folder: path.join(OUTPUT, `backend-${ports.app}`),
    onLine: (line) => log.write(`${line}\n`),
  });
  own(await serveFolder(WEB_BUILD, ports.app));
}
