// Brings an agency's stored data to this release's format. See CHANGELOG.md.
import { runForOperator } from './operator.js';

const usage = 'node scripts/migrate.js --project PROJECT [--again]';

await runForOperator({ usage, options: { again: { type: 'boolean' } } }, async ({ again }) => {
  const { FORMAT, migrate } = await import('./migration/index.js');
  await migrate({ onStep: console.log, repeatsAll: again });
  return `The data is in format ${FORMAT}.`;
});
