import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordId } from '../shared/fields.js';

export const removeRecommendation = {
  schema: z.object({ id: recordId }),
  async run({ input }) {
    await db.doc(`nutrition/${input.id}`).delete();
  },
};
