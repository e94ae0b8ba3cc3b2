// npm test                      lint and every suite
// npm test -- SUITE [ARGS...]   one suite; ARGS go to its runner
// npm test -- serve             keep a backend running, which single suites then reuse
import { mkdirSync, openSync, readdirSync, readFileSync } from 'node:fs';
import { availableParallelism } from 'node:os';
import path from 'node:path';
import { stripVTControlCharacters } from 'node:util';
import { startOwned, stopAndExit, supervise } from '../dev/stack.js';
import { ROOT } from './emulators/environment.js';
import { SetupProblem } from './emulators/launch.js';
import { openTestBackend, ports } from './support/testBackend.js';
import { exportWebBuild, OUTPUT } from './support/webBuild.js';

// Several emulators share the cores, and none lives long enough to repay Java's optimising compiler.
process.env.JAVA_TOOL_OPTIONS ??= '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC';

function nodeTests(folder, args) {
  const files = readdirSync(path.join(ROOT, folder), { recursive: true }).filter((file) => file.endsWith('.test.js'));
  const chosen = args.some((arg) => arg.endsWith('.js')) ? [] : files.sort().map((file) => path.join(folder, file));
  return [
    'node',
    '--import=./test/support/strictWords.js',
    '--test',
    '--test-reporter=spec',
    '--test-concurrency=1',
    ...args,
    ...chosen,
  ];
}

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

const BROWSER_SHARDS = 3;
/** The longest first. Each lane takes the next, with a backend of its own on its own ports. */
const JOBS = [
  ['server'],
  ['release'],
  ...['ios', 'android'].map((preset) => ['native', `--selectProjects=${preset}`]),
  ...Array.from({ length: BROWSER_SHARDS }, (_, place) => ['browser', `--shard=${place + 1}/${BROWSER_SHARDS}`]),
  ['lint'],
  ['shared'],
];
const LANE_COUNT = Math.min(4, availableParallelism());
const PORTS_PER_LANE = 20;
const ENDING_LINES = 60;
const PASSED_ON_RETRY = /^ +\d+ flaky$/m;

async function runSuite({ needsBackend, prepare, command }, args) {
  await Promise.all([
    process.env.KULIS_TEST_PREPARED || prepare?.(),
    needsBackend && openTestBackend({ mayReuse: true }),
  ]);
  return startOwned(command(args), { stdio: 'inherit' }).exitCode;
}

/** A job's output goes to a file in test/.output until it ends, so that lanes do not print over each other. */
async function runJob(job, lane) {
  const env = { ...process.env, KULIS_TEST_PORT: ports.app + lane * PORTS_PER_LANE, KULIS_TEST_PREPARED: '1' };
  const [started, logFile] = [Date.now(), path.join(OUTPUT, `${job.join().replace(/\W+/g, '-')}.log`)];
  const log = openSync(logFile, 'w');
  const { exitCode } = startOwned([process.execPath, 'test/run.js', ...job], { env, stdio: ['ignore', log, log] });
  const hasPassed = (await exitCode) === 0;
  const output = readFileSync(logFile, 'utf8');
  console.log(`\n=== ${job.join(' ')}\n${output}`);
  const outcome = !hasPassed ? 'FAILED' : PASSED_ON_RETRY.test(stripVTControlCharacters(output)) ? 'FLAKY' : 'passed';
  const verdict = `${outcome.padEnd(8)}${job.join(' ')} (${Math.round((Date.now() - started) / 1000)} s)`;
  return { outcome, verdict, ending: output.trimEnd().split('\n').slice(-ENDING_LINES).join('\n') };
}

async function runEverything() {
  console.log(`Running ${Object.keys(SUITES).join(', ')}. Each prints when it ends.`);
  mkdirSync(OUTPUT, { recursive: true });
  const prepared = Object.fromEntries(Object.entries(SUITES).map(([name, { prepare }]) => [name, prepare?.()]));
  const [waiting, results] = [[...JOBS], []];
  async function runLane(_, lane) {
    while (waiting.length > 0) {
      const job = waiting.shift();
      await prepared[job[0]];
      results.push(await runJob(job, lane));
    }
  }
  await Promise.all(Array.from({ length: LANE_COUNT }, runLane));
  console.log(results.map(({ verdict }) => verdict).join('\n'));
  const troubled = results.filter(({ outcome }) => outcome !== 'passed');
  // Each runner ends by naming its failures. They go last, since a CI service may show only the end of a log.
  for (const { verdict, ending } of troubled) console.log(`\n=== ${verdict}\n${ending}`);
  return troubled.some(({ outcome }) => outcome === 'FAILED') ? 1 : 0;
}

async function main() {
  const [asked, ...args] = process.argv.slice(2);
  if (asked === 'serve') {
    await openTestBackend({ mayReuse: false });
    return console.log('The test backend is running.');
  }
  if (asked && !SUITES[asked]) throw new SetupProblem(`The suites are ${Object.keys(SUITES).join(', ')}.`);
  await stopAndExit(await (asked ? runSuite(SUITES[asked], args) : runEverything()));
}

await supervise(main, { interruptedCode: 130 });
