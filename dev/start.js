import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdirSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { enterLocalEnvironment, LOOPBACK, ROOT } from '../test/emulators/environment.js';
import { own, startBackend, stopAndExit, supervise } from './stack.js';

const STATE = path.resolve(ROOT, process.env.KULIS_STATE_FOLDER ?? 'dev/.state');
const LOGINS = path.join(STATE, 'logins.json');
const SWEEP_EVERY_MS = 60 * 1000;

const ports = enterLocalEnvironment(process.env.KULIS_PORT ?? 8400);
const url = `http://${LOOPBACK}:${ports.app}`;
// The emulators have no access control, so the network sees them only when asked.
const isForPhones = process.argv.includes('--lan');

let isRunning = false;

function printMail({ to, subject, text }) {
  // The sample agency's own mail would bury the logins.
  if (!isRunning) return;
  console.log(`\n--- Mail to ${to}: ${subject}\n${text.trim()}\n---`);
}

function printEmulatorLine(line) {
  // The Auth emulator prints its password-reset mail here instead of sending it.
  if (/To reset the password|"severity":"ERROR"|Error:/.test(line)) console.log(line);
}

function sayStopping() {
  rmSync(LOGINS, { force: true });
  console.log('Stopping…');
}

function startExpo() {
  const args = [
    '--dns-result-order=ipv4first',
    '--import=./dev/stopWithParent.js',
    'node_modules/expo/bin/cli',
    'start',
    '--port',
    ports.app,
    ...(isForPhones ? [] : ['--localhost']),
  ];
  // Headless, Expo does not download React Native DevTools.
  const env = { ...process.env, EXPO_UNSTABLE_HEADLESS: '1' };
  const expo = spawn(process.execPath, args, { cwd: ROOT, env, stdio: ['inherit', 'inherit', 'inherit', 'ipc'] });
  const exited = once(expo, 'exit');
  exited.then(([code]) => stopAndExit(code ?? 0));
  own({ stop: () => expo.kill() && exited });
}

async function waitForApp() {
  let page;
  while (!(page = await fetch(url, { headers: { accept: 'text/html' } }).catch(() => null))?.ok) await sleep(500);
  // Builds the bundle now, so the first visit does not wait for it.
  const [, script] = /<script src="([^"]+)"/.exec(await page.text());
  await (await fetch(new URL(script.replaceAll('&amp;', '&'), url))).arrayBuffer();
}

async function main() {
  mkdirSync(STATE, { recursive: true });
  await startBackend({
    ports,
    folder: STATE,
    dataFolder: path.join(STATE, 'data'),
    host: isForPhones ? '0.0.0.0' : LOOPBACK,
    onStarting() {
      rmSync(LOGINS, { force: true });
      own({ stop: sayStopping });
      console.log('Starting the emulators…');
    },
    onMail: printMail,
    onLine: printEmulatorLine,
  });
  startExpo();

  // Loaded only now: the Admin SDK must find the emulators in the environment.
  const { openSampleAgency } = await import('./seed/index.js');
  const { runSweep } = await import('../functions/areas.js');
  const [{ member, staff }] = await Promise.all([openSampleAgency(STATE), waitForApp()]);
  // The emulator never fires schedules.
  setInterval(() => runSweep(new Date()).catch((error) => console.warn(`Sweep: ${error.message}`)), SWEEP_EVERY_MS);

  isRunning = true;
  writeFileSync(LOGINS, JSON.stringify({ url, member, staff }, null, 2), { mode: 0o600 });
  console.log(`
Kulis is running at ${url}
  Member  ${member.email}  ${member.password}
  Staff   ${staff.email}  ${staff.password}
Mail is printed here. Ctrl-C stops everything and keeps the data.
`);
}

await supervise(main, { interruptedCode: 0 });
