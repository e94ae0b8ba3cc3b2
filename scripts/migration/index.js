import { db, FieldValue } from '../../functions/core/admin.js';
import accounts from './accounts.js';
import events from './events.js';
import mail from './mail.js';
import measurements from './measurements.js';
import payments from './payments.js';
import profile from './profile.js';
import roster from './roster.js';
import shoots from './shoots.js';
import support from './support.js';

export const FORMAT = 2;

/** Each is a named function of `now` that can be repeated. The roster's come last, as they read what the others leave. */
export const STEPS = [accounts, mail, profile, measurements, shoots, events, payments, support, roster].flat();

/** Brings the stored data to FORMAT. A run that was cut short goes on from the step that it had not finished. */
export async function migrate({ onStep, repeatsAll = false } = {}) {
  const progress = db.doc('sweeps/format');
  const finished = (!repeatsAll && (await progress.get()).get('finished')) || [];
  for (const step of STEPS.filter(({ name }) => !finished.includes(name))) {
    onStep?.(step.name);
    await step(new Date());
    await progress.set({ finished: FieldValue.arrayUnion(step.name) }, { merge: true });
  }
  await progress.set({ format: FORMAT }, { merge: true });
}
