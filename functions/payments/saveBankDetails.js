import { db } from '../core/admin.js';
import { bankDetailsSchema } from '../shared/payments.js';

export const saveBankDetails = {
  schema: bankDetailsSchema,
  needsRecentSignIn: () => true,
  async run({ input, now }) {
    await db.doc('bankInfo/agency').set({ ...input, updatedAt: now });
  },
};
