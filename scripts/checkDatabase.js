// Runs before every deploy. Left to itself, the Firebase CLI creates a missing database in the United States.
import { spawnSync } from 'node:child_process';
import { runForOperator } from './operator.js';

await runForOperator({ usage: 'node scripts/checkDatabase.js --project PROJECT' }, ({ project }) => {
  const wanted = process.env.KULIS_DATABASE_LOCATION || process.env.KULIS_REGION;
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
  return `The database is in ${wanted}.`;
});
