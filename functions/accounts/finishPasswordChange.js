import * as z from 'zod';
import { auth } from '../core/admin.js';
import { Refusal } from '../shared/refusal.js';
import { acceptPassword, hasOwnPassword } from './credentials.js';

export const finishPasswordChange = {
  schema: z.object({}),
  openDuringForcedChange: true,
  async run({ caller }) {
    const user = await auth.getUser(caller.id);
    if (await hasOwnPassword(user, caller)) await acceptPassword(user);
    else if (caller.mustChangePassword) throw new Refusal('Choose a new password first.', { reason: 'unchanged' });
  },
};
