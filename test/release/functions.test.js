import assert from 'node:assert/strict';
import { execFile } from 'node:child_process';
import { once } from 'node:events';
import { cpSync, mkdtempSync, readdirSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, before, describe, test } from 'node:test';
import { promisify } from 'node:util';
import { SMTPServer } from 'smtp-server';
import { releaseEnvironment } from './settings.js';

describe('the functions folder, deployed alone', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'kulis-functions-'));
  const env = { ...releaseEnvironment('functions/.env.example'), GCLOUD_PROJECT: 'demo-release' };
  const run = (command, ...args) => promisify(execFile)(command, args, { cwd: folder, env });
  const evaluate = (code) => run(process.execPath, '--input-type=module', '--eval', code);
  let sources;

  before(async () => {
    cpSync('functions', folder, { recursive: true, filter: (source) => path.basename(source) !== 'node_modules' });
    sources = readdirSync(folder, { recursive: true }).filter((file) => file.endsWith('.js') || file === '.env');
    await run('npm', 'ci', '--prefer-offline');
  });
  after(() => rmSync(folder, { recursive: true }));

  test('holds nothing from dev/ or test/, no emulator address and no login', () => {
    const traces = /\b(dev|test)\/|demo-kulis|(localhost|127\.0\.0\.1):\d|EMULATOR_HOST|ipek\.isik|selin\.aksoy/;
    assert.deepEqual(
      sources.filter((file) => traces.test(readFileSync(path.join(folder, file), 'utf8'))),
      [],
    );
  });

  test('installs, loads and offers only deployable functions, with the SMTP password for those that mail', async () => {
    const { stdout } = await evaluate(
      `console.log(JSON.stringify(Object.entries(await import('./index.js')).map(([name, { __endpoint }]) => [name, __endpoint])))`,
    );
    const outline = ([name, { maxInstances, secretEnvironmentVariables: secrets }]) =>
      [name, maxInstances, ...(secrets ?? []).map(({ key }) => key)].join(' ');
    assert.deepEqual(JSON.parse(stdout).map(outline), [
      'card 10',
      'followMember 10',
      'importMembers 10',
      'media 10',
      'memberAction 10',
      'open 10',
      'receiveSupportMessage 10',
      'sendOutbox 10 KULIS_SMTP_PASSWORD',
      'staffAction 10 KULIS_SMTP_PASSWORD',
      'sweep 1 KULIS_SMTP_PASSWORD',
    ]);
  });

  test('sends nothing to a mail server that offers no TLS', async (context) => {
    const onMailFrom = context.mock.fn((address, session, accept) => accept());
    const server = new SMTPServer({
      authOptional: true,
      disabledCommands: ['STARTTLS'],
      disableReverseLookup: true,
      onMailFrom,
    });
    context.after(() => server.close());
    await once(server.listen(0, '127.0.0.1'), 'listening');
    // The same machine, spelled so that the exception for a local relay does not apply.
    Object.assign(env, {
      KULIS_SMTP_PASSWORD: 'secret',
      KULIS_SMTP_HOST: '::ffff:127.0.0.1',
      KULIS_SMTP_PORT: server.server.address().port,
    });
    const sending = evaluate(
      `await (await import('./mail/sendMail.js')).sendMail({ to: 'a@example.com', subject: 'Hello', text: '' })`,
    );
    await assert.rejects(sending, /STARTTLS/);
    assert.equal(onMailFrom.mock.callCount(), 0);
  });
});
