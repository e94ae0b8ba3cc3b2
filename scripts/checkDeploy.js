// Runs before every deploy, and stops one that would put health data or a password in the wrong place.
import { spawnSync } from 'node:child_process';
import { runForOperator } from './operator.js';

/** The CLI sets whatever the settings files hold on every function, in plain text. */
function refusePasswordInSettings(project) {
  if (process.env.KULIS_SMTP_PASSWORD === undefined) return;
  throw new Error(
    `Remove KULIS_SMTP_PASSWORD from functions/.env.${project}, and run: firebase functions:secrets:set KULIS_SMTP_PASSWORD`,
  );
}

/** Left to itself, the CLI creates a missing database in the United States. */
function requireDatabaseIn(wanted, project) {
  const asked = ['firestore:databases:get', '(default)', '--project', project, '--json'];
  const { stdout, error: notRun } = spawnSync('firebase', asked, { encoding: 'utf8' });
  if (notRun) throw new Error('The firebase command is not on PATH.');

  const { result, error } = JSON.parse(stdout);
  if (!result) throw new Error(`Create the (default) Firestore database in ${wanted} before deploying. ${error}`);
  if (result.locationId !== wanted) {
    throw new Error(
      `The database is in ${result.locationId}, not ${wanted}. If that is meant, set KULIS_DATABASE_LOCATION to it.`,
    );
  }
}

// One in the operator's own shell is not deployed.
delete process.env.KULIS_SMTP_PASSWORD;

await runForOperator({ usage: 'node scripts/checkDeploy.js --project PROJECT' }, ({ project }) => {
  const location = process.env.KULIS_DATABASE_LOCATION || process.env.KULIS_REGION;
  refusePasswordInSettings(project);
  requireDatabaseIn(location, project);
  return `The database is in ${location}.`;
});
