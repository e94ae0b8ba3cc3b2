import { newAccountSchema } from '../shared/accounts.js';
import { requestId } from '../shared/fields.js';
import { openAccount } from './openAccount.js';

export const createAccount = {
  schema: newAccountSchema.extend({ requestId }),
  needsRecentSignIn: ({ role }) => role === 'staff',
  run: ({ input, now }) => openAccount({ ...input, id: input.requestId }, now),
};
