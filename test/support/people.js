import { randomUUID } from 'node:crypto';
import { credentialsRef, randomText, validAfterOf } from '../../functions/accounts/credentials.js';
import { buildMember } from '../../functions/accounts/openAccount.js';
import { answerMember, answerStaff, memberActions, staffActions } from '../../functions/areas.js';
import { auth, db } from '../../functions/core/admin.js';

/** The emulator's words for a transaction that was aborted during a query. The SDK retries only on Firestore's own. */
const LOST_A_RACE = 'Transaction is invalid or closed.';

/**
 * Runs an action through the real guard and schema in this process, as a fresh sign-in by `person`.
 * Use it for set-up and for many calls at once: the Functions emulator starts a process for each concurrent call.
 */
export function actAs(person, action, input = {}) {
  const token = { uid: person.id, role: person.role, auth_time: Math.floor(Date.now() / 1000) };
  const isStaffAction = action in staffActions && (person.role === 'staff' || !(action in memberActions));
  const sent = { requestId: randomUUID(), ...input };
  return (isStaffAction ? answerStaff : answerMember)({ auth: { token }, data: { action, input: sent } }).catch(
    (error) => (error.details === LOST_A_RACE ? actAs(person, action, sent) : Promise.reject(error)),
  );
}

/** A member document past its first sign-in, with `id`. */
export function describeMember({
  id = randomUUID(),
  role = 'member',
  fullName = 'İpek Işık',
  email = `${id}@example.com`,
  ...fields
} = {}) {
  return {
    ...buildMember({ id, fullName, email, role }, new Date()),
    mustChangePassword: false,
    language: 'en',
    ...fields,
    id,
  };
}

export async function writeMembers(members) {
  for (let start = 0; start < members.length; start += 500) {
    const batch = db.batch();
    members.slice(start, start + 500).forEach(({ id, ...member }) => batch.set(db.doc(`members/${id}`), member));
    await batch.commit();
  }
  return members;
}

/** Members who never sign in, written in bulk. */
export const addMembers = (fieldsOfEach) => writeMembers(fieldsOfEach.map((fields) => describeMember(fields)));

/** An account that can sign in: its member document, with `id` and `password`. */
export async function addPerson({ password = randomText(14), ...fields } = {}) {
  const [member] = await addMembers([fields]);
  const user = await auth.createUser({ uid: member.id, email: member.signInEmail, password });
  await Promise.all([
    auth.setCustomUserClaims(member.id, { role: member.role }),
    credentialsRef(member.id).set({ validAfter: validAfterOf(user) || 0 }),
  ]);
  return { ...member, password };
}

export const addStaff = (fields) => addPerson({ fullName: 'Selin Aksoy', role: 'staff', ...fields });
