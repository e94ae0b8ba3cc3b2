import { bookkeeping, keyedRecord } from '../core/memberData.js';
import { deactivateAccount, reactivateAccount } from './accountStatus.js';
import { addressChanged, changeSignInEmail, followContactAddress } from './addresses.js';
import { changeRole } from './changeRole.js';
import { expirePasswords, invitation, inviteMembers, reissuePassword } from './invitations.js';
import { createAccount } from './openAccount.js';
import { acceptResetPasswords, beginPasswordChange, finishPasswordChange } from './passwordChange.js';

export default {
  memberActions: { beginPasswordChange, finishPasswordChange },
  staffActions: {
    createAccount,
    inviteMembers,
    reissuePassword,
    changeSignInEmail,
    changeRole,
    deactivateAccount,
    reactivateAccount,
  },
  sweepSteps: [acceptResetPasswords, expirePasswords],
  letters: { invitation, addressChanged },
  memberFollowers: [followContactAddress],
  memberData: [bookkeeping(keyedRecord('credentials'))],
};
