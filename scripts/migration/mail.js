import { db } from '../../functions/core/admin.js';
import { updateMember } from '../../functions/core/updateMember.js';
import { queueMail } from '../../functions/mail/outbox.js';
import { AGENCY_LANGUAGE } from '../../functions/shared/language.js';
import { rewrite } from './rewrite.js';

/** Each phone reports its own language when it next connects. */
const giveMembersALanguage = () =>
  rewrite('members', (member, transaction) => {
    if (!member.language) updateMember(transaction, member.id, { language: AGENCY_LANGUAGE });
  });

/** Format 1 queued bare sentences, which later news may have made untrue. Each person is sent to the app instead. */
const requeueWaitingMail = (now) =>
  rewrite('outbox', ({ id, memberIds }, transaction) => {
    if (!memberIds) return;
    transaction.delete(db.doc(`outbox/${id}`));
    const facts = { type: 'newsWaiting', target: { screen: 'Notifications' } };
    queueMail(transaction, { key: 'newsWaiting', memberIds, letter: 'notice', facts, now });
  });

export default [giveMembersALanguage, requeueWaitingMail];
