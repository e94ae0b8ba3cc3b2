import assert from 'node:assert/strict';
import { execFile, spawn } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
import { text } from 'node:stream/consumers';
import { describe, test } from 'node:test';
import { promisify } from 'node:util';

const start = (env) => promisify(execFile)(process.execPath, ['dev/start.js'], { env: { ...process.env, ...env } });

describe('npm start', () => {
  test('names a missing Java in one sentence', async () => {
    await assert.rejects(start({ PATH: 'nowhere' }), { code: 1, stderr: /^Java is missing: .*\n$/ });
  });

  test('names a busy port in one sentence', async (context) => {
    const server = net.createServer().listen(0, '127.0.0.1');
    context.after(() => server.close());
    await once(server, 'listening');
    await assert.rejects(start({ KULIS_PORT: server.address().port }), { code: 1, stderr: /^Port \d+ is busy: .*\n$/ });
  });

  test("replaces npm's shell, which would die of a stop signal without passing it on", () => {
    assert.match(JSON.parse(readFileSync('package.json')).scripts.start, /^exec /);
  });
});

describe('when the start script is killed outright', { timeout: 60 * 1000 }, () => {
  const PARENT = `require('node:child_process').spawn(process.execPath, JSON.parse(process.argv[1]), {
    stdio: ['pipe', 'pipe', 'pipe', 'ipc'],
    detached: true,
  })`;

  /** Runs `node ...before --eval code` under a parent, and kills that. Gives what `code` wrote to `line` until it ended. */
  async function orphan(context, before, code) {
    const server = net.createServer().listen(0, '127.0.0.1');
    await once(server, 'listening');
    const connect = `const line = require('node:net').connect(${server.address().port}, '127.0.0.1').resume();`;
    const parent = spawn(process.execPath, ['--eval', PARENT, JSON.stringify([...before, '--eval', connect + code])]);
    const [line] = await once(server, 'connection');
    context.after(() => line.destroy());
    server.close();
    parent.kill('SIGKILL');
    await once(parent, 'exit');
    line.write('orphaned');
    return text(line);
  }

  const TETHERED = ['test/emulators/tether.js', 'All ready', process.execPath];
  const CLI = `process.on('SIGINT', () => line.end('saved'));
    const finishStarting = () => line.write('started, ', () => console.log('All ready'));`;

  test('the emulators are stopped with the signal that saves their data', async (context) => {
    assert.equal(await orphan(context, TETHERED, `${CLI} finishStarting()`), 'started, saved');
  });

  test('emulators that are still starting are stopped only once they are ready', async (context) => {
    const slowStart = `${CLI} line.once('data', () => setTimeout(finishStarting, 200))`;
    assert.equal(await orphan(context, TETHERED, slowStart), 'started, saved');
  });

  test('Expo is stopped too', async (context) => {
    const expo = "process.on('SIGTERM', () => line.end('stopped'))";
    assert.equal(await orphan(context, ['--import=./dev/stopWithParent.js'], expo), 'stopped');
  });
});
