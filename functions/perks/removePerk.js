import * as z from 'zod';
import { db } from '../core/admin.js';
import { recordId } from '../shared/fields.js';

export const removePerk = {
  schema: z.object({ id: recordId }),
  async run({ input }) {
    await db.doc(`perks/${input.id}`).delete();
  },
};
