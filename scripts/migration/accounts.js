import { credentialsRef, unlessNoSignIn } from '../../functions/accounts/credentials.js';
import { auth, FieldValue } from '../../functions/core/admin.js';
import { rewrite } from './rewrite.js';

/** In format 1 everyone was invited as their account was made, and a password that ran out lost its `expiresAt`. */
function recordInvitations() {
  return rewrite('members', async ({ id, mustChangePassword, invitation }, transaction) => {
    if (!mustChangePassword || invitation) return undefined;
    // A reset link from before this password left the address verified, which would pass for proof of a new one.
    await auth.updateUser(id, { emailVerified: false }).catch(unlessNoSignIn);
    const isOpen = (await transaction.get(credentialsRef(id))).get('expiresAt');
    return { invitation: isOpen ? 'sent' : 'expired', updatedAt: FieldValue.serverTimestamp() };
  });
}

export default [recordInvitations];
