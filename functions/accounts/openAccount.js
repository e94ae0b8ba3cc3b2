import { auth, db } from '../core/admin.js';
import { sortKeyOf } from '../shared/names.js';
import { Refusal } from '../shared/refusal.js';
import { CLEAR_CAPITALS, credentialsRef, issueTemporaryPassword, randomText } from './credentials.js';
import { refuseTakenEmail } from './guards.js';

export function buildMember({ id, fullName, email, role }, now) {
  return {
    authUid: id,
    role,
    status: 'active',
    fullName,
    sortKey: sortKeyOf(fullName),
    email,
    signInEmail: email,
    address: { line: '', district: '', city: '', postcode: '' },
    socials: [],
    referenceCode: `KLS${randomText(8, CLEAR_CAPITALS)}`,
    mustChangePassword: true,
    sessionsValidFrom: 0,
    createdAt: now,
    updatedAt: now,
  };
}

async function ensureAuthUser(id, email) {
  try {
    return await auth.createUser({ uid: id, email });
  } catch (error) {
    return auth.getUser(id).catch(() => refuseTakenEmail(error));
  }
}

const alreadyCreated = () =>
  new Refusal('Your first attempt created this account, without these last edits. Find it in the member list.');

/** Repeating a call with the same `id` makes no second account and sends no second password. */
export async function openAccount(account, now) {
  const { id, fullName, email, role } = account;
  if ((await ensureAuthUser(id, email)).email !== email) throw alreadyCreated();

  const memberRef = db.doc(`members/${id}`);
  const isNew = await db.runTransaction(async (transaction) => {
    const existing = (await transaction.get(memberRef)).data();
    if (existing && (existing.role !== role || existing.fullName !== fullName)) throw alreadyCreated();
    if (!existing) transaction.create(memberRef, buildMember(account, now));
    return !existing;
  });
  await auth.setCustomUserClaims(id, { role });
  if (!isNew) return { memberId: id, mailed: (await credentialsRef(id).get()).get('mailed') === true };

  const { mailed } = await issueTemporaryPassword({ id, signInEmail: email }, now);
  await credentialsRef(id).update({ mailed });
  return { memberId: id, mailed };
}
