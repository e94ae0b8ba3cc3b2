import { spawn, spawnSync } from 'node:child_process';
import { once } from 'node:events';
import { existsSync, mkdirSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import net from 'node:net';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { LOOPBACK, PROJECT_ID, ROOT } from './environment.js';

const TETHER = path.join(ROOT, 'test/emulators/tether.js');
const READY = 'All emulators ready';

/** A problem with the machine, told in one sentence. */
export class SetupProblem extends Error {}

export function isPortBusy(port) {
  return new Promise((resolve) => {
    const probe = net.createServer().once('error', () => resolve(true));
    probe.listen(port, LOOPBACK, () => probe.close(() => resolve(false)));
  });
}

export async function checkMachine(ports) {
  if (spawnSync('java', ['-version']).status !== 0) {
    throw new SetupProblem('Java is missing: install Java 17 or later, which the Firestore emulator needs.');
  }
  for (const port of Object.values(ports)) {
    if (await isPortBusy(port)) {
      throw new SetupProblem(
        `Port ${port} is busy: stop what uses it, or choose another first port with KULIS_PORT (KULIS_TEST_PORT for tests).`,
      );
    }
  }
}

/** Beside firebase.json, because the CLI resolves its paths from there. It exists while the emulators run. */
export const configFileOf = (ports) => path.join(ROOT, `.emulators-${ports.app}.json`);

function writeConfig(ports, host) {
  const inner = (port) => ({ host: LOOPBACK, port });
  const emulators = {
    auth: { host, port: ports.auth },
    firestore: { host, port: ports.firestore, websocketPort: ports.firestoreSocket },
    functions: { host, port: ports.functions },
    hub: inner(ports.hub),
    logging: inner(ports.logging),
    eventarc: inner(ports.eventarc),
    tasks: inner(ports.tasks),
    ui: { enabled: false },
  };
  const file = configFileOf(ports);
  writeFileSync(file, JSON.stringify({ ...JSON.parse(readFileSync(path.join(ROOT, 'firebase.json'))), emulators }));
  return file;
}

/** A private home for the CLI: no signed-in account, no daily message to fetch, no clash with another stack. */
function privateEnvironment(folder) {
  const store = path.join(folder, 'config', 'configstore');
  mkdirSync(store, { recursive: true });
  writeFileSync(path.join(store, 'firebase-tools.json'), JSON.stringify({ motd: { fetched: Date.now() } }));
  return {
    ...process.env,
    TMPDIR: mkdtempSync(path.join(tmpdir(), 'kulis-')),
    XDG_CONFIG_HOME: path.dirname(store),
    FIREBASE_FUNCTIONS_DISCOVERY_OUTPUT_PATH: 'true',
    FUNCTIONS_DISCOVERY_TIMEOUT: '120',
  };
}

function findFirebase() {
  const onPath = process.env.PATH.split(path.delimiter)
    .map((folder) => path.join(folder, 'firebase'))
    .find(existsSync);
  if (onPath) return onPath;
  // Asked for its path, not run through npx, which would not pass our stop signal on.
  const fetched = spawnSync('npx', ['--yes', '--package', 'firebase-tools@14', '-c', 'command -v firebase'], {
    encoding: 'utf8',
  });
  if (fetched.status !== 0)
    throw new SetupProblem('The Firebase CLI is missing and could not be fetched: install firebase-tools 14.');
  return fetched.stdout.trim();
}

/** Starts Auth, Firestore and Functions, with logs in `folder` and, if given, data kept in `dataFolder`. Gives `{ ready, closed, stop }`. */
export function launchEmulators({ ports, folder, dataFolder, host = LOOPBACK, onLine }) {
  const env = privateEnvironment(folder);
  const config = writeConfig(ports, host);
  const args = ['emulators:start', '--only', 'auth,firestore,functions', '--project', PROJECT_ID, '--config', config];
  if (dataFolder)
    args.push('--export-on-exit', dataFolder, ...(existsSync(dataFolder) ? ['--import', dataFolder] : []));

  // Detached, so Ctrl-C reaches it once, through stop(): a second signal would skip saving the data.
  const cli = spawn(process.execPath, [TETHER, READY, findFirebase(), ...args], { cwd: folder, env, detached: true });
  const closed = once(cli, 'close').then(() =>
    [config, env.TMPDIR].forEach((file) => rmSync(file, { recursive: true, force: true })),
  );
  const startUpLines = [];
  let isReady = false;
  const ready = new Promise((resolve, reject) => {
    for (const stream of [cli.stdout, cli.stderr]) {
      createInterface(stream).on('line', (line) => {
        onLine?.(line);
        if (!isReady) startUpLines.push(line);
        if (line.includes('Failed to load function definition')) reject(new Error(startUpLines.join('\n')));
        isReady ||= line.includes(READY);
        if (isReady) resolve();
      });
    }
    closed.then(() => reject(new Error(`The emulators stopped:\n${startUpLines.join('\n')}`)));
  });

  function stop() {
    cli.stdin.end();
    return closed;
  }
  return { ready, closed, stop };
}
