import { db } from '../core/admin.js';
import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { notify } from '../notifications/notify.js';
import { attachSetcardSchema } from '../shared/files.js';
import { removeFile, requireFile } from './files.js';

export const attachSetcard = {
  schema: attachSetcardSchema,
  async run({ caller, input, now }) {
    const { requestId, memberId, setcardKey } = input;
    // Not the result of runOnce, which outlives the member that a key names.
    let replacedKey;
    await runOnce({ caller, input, now }, async (transaction) => {
      replacedKey = (await requireMember(memberId, transaction)).setcardKey;
      await requireFile(setcardKey, { memberId, folder: 'setcard' }, transaction);
      transaction.update(db.doc(`members/${memberId}`), { setcardKey, setcardAt: now });
      notify(transaction, {
        id: `setcard-${requestId}`,
        memberIds: [memberId],
        kind: 'other',
        title: replacedKey ? 'You have a new setcard' : 'Your setcard is ready',
        body: 'Open it once and it stays on your phone for castings.',
        target: { screen: 'Setcard', id: memberId },
        now,
      });
    });
    if (replacedKey && replacedKey !== setcardKey) await removeFile(replacedKey);
  },
};
