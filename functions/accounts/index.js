import { changeRole } from './changeRole.js';
import { changeSignInEmail } from './changeSignInEmail.js';
import { createAccount } from './createAccount.js';
import { deactivateAccount } from './deactivateAccount.js';
import { expirePasswords } from './expirePasswords.js';
import { finishPasswordChange } from './finishPasswordChange.js';
import { reactivateAccount } from './reactivateAccount.js';
import { reissuePassword } from './reissuePassword.js';

export default {
  memberActions: { finishPasswordChange },
  staffActions: { createAccount, reissuePassword, changeSignInEmail, changeRole, deactivateAccount, reactivateAccount },
  sweepSteps: [expirePasswords],
};
