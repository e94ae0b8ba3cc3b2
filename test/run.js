// npm test                      lint and every suite
// npm test -- SUITE [ARGS...]   one suite; ARGS go to its runner
// npm test -- serve             keep a backend running, which single suites then reuse
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { readdirSync } from 'node:fs';
import path from 'node:path';
import { own, stopAndExit, supervise } from '../dev/stack.js';
import { ROOT } from './emulators/environment.js';
import { openTestBackend } from './support/testBackend.js';
import { exportWebBuild } from './support/webBuild.js';

function nodeTests(folder, args) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true }).filter((file) => file.endsWith('.test.js'));
  const chosen = args.some((arg) => arg.endsWith('.js')) ? [] : files.sort().map((file) => path.join(folder, file));
  return ['node', '--test', '--test-reporter=spec', '--test-concurrency=1', ...args, ...chosen];
}

/** Suites with a backend share one database, which each test empties, so they run one after another. */
const SUITES = {
  lint: { command: () => ['npm', 'run', '--silent', 'lint'] },
  shared: { command: (args) => nodeTests('test/shared', args) },
  release: { command: (args) => nodeTests('test/release', args) },
  server: { needsBackend: true, command: (args) => nodeTests('test/server', args) },
  native: {
    needsBackend: true,
    command: (args) => ['node_modules/.bin/jest', '--runInBand', '--forceExit', '--verbose', ...args],
  },
  browser: {
    needsBackend: true,
    prepare: exportWebBuild,
    command: (args) => [
      'node_modules/.bin/playwright',
      'test',
      '--config',
      'test/browser/playwright.config.js',
      ...args,
    ],
  },
};

async function runSuite(name, args, { isHeld }) {
  const [command, ...rest] = SUITES[name].command(args);
  const started = Date.now();
  if (!isHeld) console.log(`\n=== ${name}`);
  const runner = spawn(command, rest, { cwd: ROOT, stdio: isHeld ? 'pipe' : 'inherit' });
  own({ stop: () => runner.kill() });
  const output = [];
  if (isHeld) [runner.stdout, runner.stderr].forEach((stream) => stream.on('data', (chunk) => output.push(chunk)));
  const [code] = await once(runner, 'close');
  return {
    name,
    hasPassed: code === 0,
    seconds: Math.round((Date.now() - started) / 1000),
    held: isHeld && Buffer.concat(output),
  };
}

async function runInTurn(names, args, { prepared, isHeld }) {
  const results = [];
  for (const name of names) {
    await prepared[name];
    results.push(await runSuite(name, args, { isHeld }));
  }
  return results;
}

async function main() {
  const [asked, ...args] = process.argv.slice(2);
  if (asked === 'serve')
    return openTestBackend({ mayReuse: false }).then(() => console.log('The test backend is running.'));
  if (asked && !SUITES[asked]) throw new Error(`Suites: ${Object.keys(SUITES).join(', ')}`);

  const names = asked ? [asked] : Object.keys(SUITES);
  const withBackend = names.filter((name) => SUITES[name].needsBackend);
  const prepared = Object.fromEntries(names.map((name) => [name, SUITES[name].prepare?.()]));
  if (withBackend.length > 0) await openTestBackend({ mayReuse: Boolean(asked) });

  // The rest run alongside, and print when all is done.
  const lanes = await Promise.all([
    runInTurn(withBackend, args, { prepared }),
    runInTurn(
      names.filter((name) => !withBackend.includes(name)),
      args,
      { prepared, isHeld: !asked },
    ),
  ]);
  const results = lanes.flat();
  results.filter(({ held }) => held).forEach(({ name, held }) => console.log(`\n=== ${name}\n${held}`));
  results.forEach(({ name, hasPassed, seconds }) =>
    console.log(`${hasPassed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`),
  );
  await stopAndExit(results.every(({ hasPassed }) => hasPassed) ? 0 : 1);
}

await supervise(main, { interruptedCode: 130 });
