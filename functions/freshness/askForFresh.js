import * as z from 'zod';
import { db } from '../core/admin.js';
import { spendAllowance } from '../core/allowance.js';
import { recordId } from '../shared/fields.js';
import { FRESHNESS_TOPICS, freshnessOf, mayAskAgain } from '../shared/freshness.js';
import { saying } from '../shared/language.js';
import { MEMBERS_PER_TRANSACTION, sendRequests } from './sendRequests.js';

const MOST_AT_ONCE = 10000;

/** Skips whoever has been asked meanwhile, so a call that stopped halfway can simply be repeated. */
export const askForFresh = {
  schema: z.object({
    topic: z.enum(FRESHNESS_TOPICS),
    memberIds: z
      .array(recordId)
      .max(MOST_AT_ONCE, { error: saying('freshness.staff.tooMany', { most: MOST_AT_ONCE }) }),
    skipsFresh: z.boolean().default(false),
  }),
  async run({ caller, input: { topic, memberIds, skipsFresh }, now }) {
    await db.runTransaction((transaction) => spendAllowance(transaction, caller.id, 'reminders'));
    const isSkipped = (member) => skipsFresh && freshnessOf(member, now.getTime(), topic) === 'fresh';
    const isDue = (member, requests) => !isSkipped(member) && mayAskAgain(requests, member, now.getTime(), topic);
    const waiting = [...new Set(memberIds)];
    let asked = 0;
    while (waiting.length > 0) {
      asked += await sendRequests(waiting.splice(0, MEMBERS_PER_TRANSACTION), { topic, askedBy: 'staff', isDue, now });
    }
    return { asked };
  },
};
