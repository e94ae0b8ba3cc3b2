import * as z from 'zod';
import { requireMember } from '../core/records.js';
import { recordId } from '../shared/fields.js';
import { isBookable, mayAskToMeasure } from '../shared/freshness.js';
import { Refusal } from '../shared/refusal.js';
import { requestSizes } from './requestSizes.js';

export const askToMeasure = {
  schema: z.object({ memberId: recordId }),
  async run({ input: { memberId }, now }) {
    if (!isBookable(await requireMember(memberId))) throw new Refusal('Only an active member can be asked to measure.');
    const isDue = (member, request) => mayAskToMeasure(request, member, now.getTime());
    return { asked: await requestSizes([memberId], { askedBy: 'staff', isDue, now }) };
  },
};
