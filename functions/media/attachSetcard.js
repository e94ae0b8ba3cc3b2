import * as z from 'zod';
import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { updateMember } from '../core/updateMember.js';
import { notify } from '../notifications/notify.js';
import { recordId, requestId } from '../shared/fields.js';
import { removeFile, requireFile } from './files.js';

/** A null key takes the setcard away, as when it was someone else's. */
export const attachSetcard = {
  schema: z.object({ requestId, memberId: recordId, setcardKey: z.string().nullable() }),
  async run({ caller, input, now }) {
    const { memberId, setcardKey } = input;
    // Not the result of runOnce, which outlives the member that a key names.
    let replacedKey;
    await runOnce({ caller, input, now }, async (transaction) => {
      replacedKey = (await requireMember(memberId, transaction)).setcardKey;
      if (setcardKey !== null) await requireFile(setcardKey, { memberId, folder: 'setcard' }, transaction);
      updateMember(transaction, memberId, { setcardKey, setcardAt: setcardKey && now });
      if (!setcardKey) return;
      notify(transaction, {
        id: `setcard-${input.requestId}`,
        memberIds: [memberId],
        type: replacedKey ? 'setcardReplaced' : 'setcardReady',
        targetId: memberId,
        now,
      });
    });
    if (replacedKey && replacedKey !== setcardKey) await removeFile(replacedKey);
  },
};
