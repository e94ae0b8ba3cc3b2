import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import { parseArgs } from 'node:util';

/**
 * Runs an operator's script with the settings of its `--project`, and prints what `work` gives or why it failed.
 * `work` must import the server's modules itself, because the Admin SDK reads its project as it loads.
 */
export async function runForOperator({ usage, options = {}, required = [] }, work) {
  try {
    const { values } = parseArgs({ options: { project: { type: 'string' }, ...options } });
    const project = values.project ?? process.env.GCLOUD_PROJECT;
    if (!project || required.some((name) => !values[name])) throw new Error(`Usage: ${usage}`);
    Object.assign(process.env, { GCLOUD_PROJECT: project, GOOGLE_CLOUD_PROJECT: project });
    // A setting that is already in the environment wins, and so the project's file wins over the defaults.
    const files = [`.env.${project}`, '.env'].map((name) =>
      fileURLToPath(new URL(`../functions/${name}`, import.meta.url)),
    );
    files.filter(existsSync).forEach((file) => process.loadEnvFile(file));
    console.log(await work({ ...values, project }));
  } catch (error) {
    console.error(error.message);
    process.exitCode = 1;
  }
}
