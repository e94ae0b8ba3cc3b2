import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import net from 'node:net';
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
