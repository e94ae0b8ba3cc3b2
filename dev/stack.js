import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { ROOT } from '../test/emulators/environment.js';
import { checkMachine, launchEmulators, SetupProblem } from '../test/emulators/launch.js';
import { startFakeGateway } from './gateway/server.js';
import { startMailCatcher } from './mailCatcher.js';

const services = [];
let stopping;

/** Has `service.stop()` called when this process ends through `stopAndExit`. */
export function own(service) {
  services.push(service);
  return service;
}

export function startOwned([command, ...args], options) {
  if (stopping) throw new SetupProblem('Interrupted.');
  const child = spawn(command, args, { cwd: ROOT, ...options });
  const exitCode = once(child, 'close').then(([code]) => code ?? 1);
  own({ stop: () => child.kill() && exitCode });
  return { child, exitCode };
}

export function stopAndExit(code) {
  stopping ??= Promise.allSettled(services.map((service) => service.stop())).then(() =>
    process.stdout.write('', () => process.exit(code)),
  );
  return stopping;
}

function fail(error) {
  if (!stopping) console.error(error instanceof SetupProblem ? error.message : error);
  return stopAndExit(1);
}

/** Runs `main`, and leaves nothing running if it fails or is interrupted. */
export async function supervise(main, { interruptedCode }) {
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => stopAndExit(interruptedCode));
  process.on('uncaughtException', fail);
  await main().catch(fail);
}

/** The emulators, the mail catcher and the fake card gateway. */
export async function startBackend(options) {
  await checkMachine(options.ports);
  options.onStarting?.();
  own(await startMailCatcher(options));
  own(await startFakeGateway(options));
  const { ready, closed } = own(launchEmulators(options));
  await ready;
  closed.then(() =>
    fail(new SetupProblem(`The emulators stopped by themselves: see their logs in ${options.folder}.`)),
  );
  // An interruption has waited for this moment, and nothing more may start.
  if (stopping) throw new SetupProblem('Interrupted.');
}
