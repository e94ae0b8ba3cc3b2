import * as z from 'zod';
import { recordId } from '../shared/fields.js';
import { freshnessOf, mayAskToMeasure } from '../shared/freshness.js';
import { countOf } from '../shared/text.js';
import { MEMBERS_PER_TRANSACTION, requestSizes } from './requestSizes.js';

const MOST_AT_ONCE = 10000;

/** Skips whoever has measured or been asked meanwhile, so a call that stopped halfway can simply be repeated. */
export const askStaleToMeasure = {
  schema: z.object({
    memberIds: z.array(recordId).max(MOST_AT_ONCE, `Ask at most ${countOf(MOST_AT_ONCE, 'member')} at once.`),
  }),
  async run({ input, now }) {
    const waiting = [...new Set(input.memberIds)];
    const isDue = (member, request) =>
      freshnessOf(member, now.getTime()) !== 'fresh' && mayAskToMeasure(request, member, now.getTime());
    let asked = 0;
    while (waiting.length > 0) {
      asked += await requestSizes(waiting.splice(0, MEMBERS_PER_TRANSACTION), { askedBy: 'staff', isDue, now });
    }
    return { asked };
  },
};
