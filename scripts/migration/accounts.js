import { credentialsRef } from '../../functions/accounts/credentials.js';
import { FieldValue } from '../../functions/core/admin.js';
import { rewrite } from './rewrite.js';

/** In format 1 everyone was invited as their account was made, and a password that ran out lost its `expiresAt`. */
function recordInvitations() {
  return rewrite('members', async ({ id, mustChangePassword, invitation }, transaction) => {
    if (!mustChangePassword || invitation) return undefined;
    const isOpen = (await transaction.get(credentialsRef(id))).get('expiresAt');
    return { invitation: isOpen ? 'sent' : 'expired', updatedAt: FieldValue.serverTimestamp() };
  });
}

export default [recordInvitations];
