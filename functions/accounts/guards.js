import { db } from '../core/admin.js';
import { t } from '../shared/language.js';
import { Refusal } from '../shared/refusal.js';

/** Staff who are only invited do not count: they may never arrive. */
export const workingStaff = () =>
  db
    .collection('members')
    .where('role', '==', 'staff')
    .where('status', '==', 'active')
    .where('mustChangePassword', '==', false);

/** Reads inside the transaction, so two staff cannot remove each other at the same moment. */
export async function requireAnotherStaff(member, transaction) {
  if (member.role !== 'staff') return;
  const { docs } = await transaction.get(workingStaff().limit(2));
  if (!docs.some(({ id }) => id !== member.id)) {
    throw new Refusal(t('accounts.refusal.lastStaff'), { reason: 'last-staff' });
  }
}

export const runningImports = () => db.collection('imports').where('status', '==', 'running');

/** An import reads everyone's addresses once, so nobody else may hand one out until it ends. */
export async function requireNoImport(transaction) {
  if (!(await transaction.get(runningImports().limit(1))).empty) {
    throw new Refusal(t('accounts.refusal.importRunning'), { reason: 'import-running' });
  }
}

export const addressTaken = () => new Refusal(t('accounts.refusal.addressTaken'), { field: 'email' });

export async function requireFreeAddress(email, transaction) {
  await requireNoImport(transaction);
  const holders = await transaction.get(db.collection('members').where('signInEmail', '==', email).limit(1));
  if (!holders.empty) throw addressTaken();
}
