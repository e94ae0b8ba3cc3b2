import * as z from 'zod';
import { requireMember } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { Refusal } from '../shared/refusal.js';
import { issueTemporaryPassword } from './credentials.js';

export const reissuePassword = {
  schema: z.object({ memberId: recordId }),
  async run({ caller, input, now }) {
    if (input.memberId === caller.id) throw new Refusal('Change your own password in Settings.');
    const member = await requireMember(input.memberId);
    if (member.status === 'inactive') throw new Refusal('Reactivate this account first.');
    return issueTemporaryPassword(member, now);
  },
};
