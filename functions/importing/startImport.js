import * as z from 'zod';
import { requireNoImport } from '../accounts/guards.js';
import { db } from '../core/admin.js';
import { runOnce } from '../core/runOnce.js';
import { accountLanguage } from '../shared/accounts.js';
import { requestId } from '../shared/fields.js';
import { saying, t } from '../shared/language.js';
import { LIMITS } from '../shared/limits.js';
import { contactSchema, editMemberSchema, personalSchema } from '../shared/profile.js';
import { Refusal } from '../shared/refusal.js';

const PEOPLE_PER_PART = 250;
/** Under a document's limit, and with all parts under a commit's. Full rows take a third of it. */
const MOST_PART_BYTES = 450_000;

// Strict, like the staff's own edits: a role or a status among a person's fields is refused.
const person = editMemberSchema.shape.changes.omit({ photoKey: true, polaroids: true }).extend({
  fullName: personalSchema.shape.fullName,
  email: contactSchema.shape.email,
  signInEmail: contactSchema.shape.email.optional(),
});

function splitIntoParts(people) {
  const parts = [];
  for (let start = 0; start < people.length; start += PEOPLE_PER_PART) {
    parts.push(JSON.stringify(people.slice(start, start + PEOPLE_PER_PART)));
  }
  if (parts.some((part) => Buffer.byteLength(part) > MOST_PART_BYTES))
    throw new Refusal(t('importing.refusal.tooMuch'));
  return parts;
}

/** Only stores the work, which a trigger then does whether or not the app stays open. */
export const startImport = {
  schema: z.object({
    people: z
      .array(person)
      .min(1)
      .max(LIMITS.importRows, { error: saying('importing.refusal.tooManyRows', { max: LIMITS.importRows }) }),
    language: accountLanguage,
    overwrites: z.boolean().default(false),
    requestId,
  }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { input, now } = request;
      await requireNoImport(transaction);
      const ref = db.collection('imports').doc();
      transaction.create(ref, {
        status: 'running',
        language: input.language,
        overwrites: input.overwrites,
        total: input.people.length,
        counts: { created: 0, updated: 0, unchanged: 0, refused: 0 },
        resumes: 0,
        startedAt: now,
        movedAt: now,
      });
      splitIntoParts(input.people).forEach((people, order) =>
        transaction.create(ref.collection('parts').doc(String(order).padStart(3, '0')), { people }),
      );
      return { id: ref.id };
    }),
};
