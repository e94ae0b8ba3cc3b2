import { db, FieldValue } from '../core/admin.js';
import { recordOf } from '../core/records.js';
import { newAccountSchema } from '../shared/accounts.js';
import { requestId } from '../shared/fields.js';
import { AGENCY_LANGUAGE, t } from '../shared/language.js';
import { sortKeyOf } from '../shared/names.js';
import { Refusal } from '../shared/refusal.js';
import { CLEAR_CAPITALS, randomText } from './credentials.js';
import { requireFreeAddress } from './guards.js';
import { inviteNow } from './invitations.js';

/** The document of someone who is not invited yet. */
export function buildMember({ id, fullName, email, role, language = AGENCY_LANGUAGE }, now) {
  return {
    authUid: id,
    role,
    status: 'active',
    fullName,
    sortKey: sortKeyOf(fullName),
    email,
    signInEmail: email,
    language,
    address: { line: '', district: '', city: '', postcode: '' },
    socials: [],
    referenceCode: `KLS${randomText(8, CLEAR_CAPITALS)}`,
    mustChangePassword: true,
    invitation: 'none',
    sessionsValidFrom: 0,
    createdAt: now,
    updatedAt: now,
  };
}

const isSameAccount = (member, { role, fullName, email, language }) =>
  member.role === role && member.fullName === fullName && member.signInEmail === email && member.language === language;

/**
 * Repeating a call with the same `id` makes no second account and sends no second password.
 * The document comes first, so a run that is cut short leaves an account that staff can see and invite.
 */
export async function openAccount(account, now) {
  const { id } = account;
  const memberRef = db.doc(`members/${id}`);
  const member = buildMember(account, now);
  const existing = await db.runTransaction(async (transaction) => {
    const found = recordOf(await transaction.get(memberRef));
    if (found) return found;
    await requireFreeAddress(account.email, transaction);
    transaction.create(memberRef, { ...member, updatedAt: FieldValue.serverTimestamp() });
    return null;
  });
  if (!existing) return { memberId: id, ...(await inviteNow({ ...member, id }, now)) };
  if (!isSameAccount(existing, account)) throw new Refusal(t('accounts.refusal.alreadyCreated'));
  return { memberId: id, mailed: !['none', 'failed'].includes(existing.invitation) };
}

export const createAccount = {
  schema: newAccountSchema.extend({ requestId }),
  needsRecentSignIn: ({ role }) => role === 'staff',
  run: ({ input, now }) => openAccount({ ...input, id: input.requestId }, now),
};
