import * as z from 'zod';
import { db } from '../core/admin.js';
import { agencyContactSchema, onlyWhenGiven } from '../shared/profile.js';

const UNSET = { phone: null, whatsapp: null, email: null };

/** Takes only what changed, so two staff who each edit one detail both keep theirs. */
export const saveAgencyContact = {
  schema: z.object({ changes: onlyWhenGiven(agencyContactSchema.shape) }),
  run: ({ input: { changes }, now }) =>
    db.runTransaction(async (transaction) => {
      const ref = db.doc('agency/contact');
      const stored = (await transaction.get(ref)).data();
      transaction.set(ref, { ...UNSET, ...stored, ...changes, updatedAt: now });
    }),
};
