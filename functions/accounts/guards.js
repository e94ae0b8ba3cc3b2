import { db } from '../core/admin.js';
import { Refusal } from '../shared/refusal.js';

/** Reads inside the transaction, so two staff cannot remove each other at the same moment. */
export async function requireAnotherStaff(member, transaction) {
  if (member.role !== 'staff') return;
  const activeStaff = db.collection('members').where('role', '==', 'staff').where('status', '==', 'active').limit(2);
  const { docs } = await transaction.get(activeStaff);
  if (!docs.some(({ id }) => id !== member.id)) {
    throw new Refusal('This is the last active staff account. Add another one first.', { reason: 'last-staff' });
  }
}

export function refuseTakenEmail(error) {
  if (error.code !== 'auth/email-already-exists') throw error;
  throw new Refusal('Another account already signs in with this email address.', { field: 'email' });
}
