import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { after, describe, test } from 'node:test';
import { promisify } from 'node:util';

const config = JSON.parse(readFileSync('firebase.json'));

describe('the check before a deploy, against a stand-in for the Firebase CLI', () => {
  const folder = mkdtempSync(path.join(tmpdir(), 'kulis-deploy-'));
  writeFileSync(path.join(folder, 'firebase'), '#!/bin/sh\necho "$ANSWER"\n', { mode: 0o755 });
  for (const source of ['scripts', 'functions/.env']) cpSync(source, path.join(folder, source), { recursive: true });
  after(() => rmSync(folder, { recursive: true }));

  function check(answer, settings) {
    const PATH = [folder, path.dirname(process.execPath)].join(path.delimiter);
    const env = { PATH, GCLOUD_PROJECT: 'demo-deploy', ANSWER: JSON.stringify(answer), ...settings };
    return promisify(execFile)('/bin/sh', ['-c', config.firestore.predeploy], { env, cwd: folder });
  }

  test('guards the functions as it guards the database', () => {
    assert.equal(config.functions.predeploy, config.firestore.predeploy);
  });

  test('stops when there is no database, or it is not where the settings say', async () => {
    await assert.rejects(check({ error: 'HTTP Error: 404' }), {
      stderr: /Create the \(default\) Firestore database in europe-west1/,
    });
    await assert.rejects(check({ result: { locationId: 'nam5' } }), { stderr: /is in nam5, not europe-west1/ });
  });

  test('stops while a settings file holds the SMTP password, but not for one in the shell', async (context) => {
    const [database, file] = [
      { result: { locationId: 'europe-west1' } },
      path.join(folder, 'functions/.env.demo-deploy'),
    ];
    await check(database, { KULIS_SMTP_PASSWORD: 'secret' });
    writeFileSync(file, 'KULIS_SMTP_PASSWORD=secret\n');
    context.after(() => rmSync(file));
    await assert.rejects(check(database), { stderr: /^Remove KULIS_SMTP_PASSWORD from functions\/\.env\.demo-deploy/ });
  });

  test("passes for the functions' region, or a location that the operator named", async () => {
    assert.match((await check({ result: { locationId: 'europe-west1' } })).stdout, /is in europe-west1/);
    assert.match(
      (await check({ result: { locationId: 'eur3' } }, { KULIS_DATABASE_LOCATION: 'eur3' })).stdout,
      /is in eur3/,
    );
  });
});

test('settings files are not uploaded with the source', () => {
  assert.ok(config.functions.ignore.includes('.env*'));
});

test("git ignores the manual's backup of the accounts", () => {
  const [, file] = /auth:export (\S+)/.exec(readFileSync('docs/deploying.md', 'utf8'));
  assert.equal(spawnSync('git', ['check-ignore', file]).status, 0);
});
