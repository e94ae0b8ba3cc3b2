import { applyScholarship } from '../contracts/scholarships.js';
import { requireMember } from '../core/records.js';
import { runOnce } from '../core/runOnce.js';
import { toLira } from '../shared/amount.js';
import { canReplace, chooseReplaced, listVacancies } from '../shared/corrections.js';
import { recordId, requestId } from '../shared/fields.js';
import { t } from '../shared/language.js';
import { LEDGER_SCHEMAS } from '../shared/payments.js';
import { Refusal } from '../shared/refusal.js';
import { BLANK_ENTRY, postEntry, readBooks } from './books.js';

function linkToReplaced(entry, { entries, plan }) {
  const vacancies = listVacancies(entries, plan);
  const replaces = chooseReplaced(entry, vacancies) || null;
  if (replaces && !vacancies.some((vacancy) => vacancy.id === replaces && canReplace(entry, vacancy))) {
    throw new Refusal(t('payments.refusal.replaced'), { field: 'replaces' });
  }
  return { ...entry, replaces };
}

const recordEntry = (type) => ({
  schema: LEDGER_SCHEMAS[type].safeExtend({ memberId: recordId, requestId }),
  run: (request) =>
    runOnce(request, async (transaction) => {
      const { requestId: id, amount, offerId, ...details } = request.input;
      const member = await requireMember(details.memberId, transaction);
      const books = await readBooks(transaction, member.id);
      const entry = {
        ...BLANK_ENTRY,
        ...details,
        id,
        type,
        amount: toLira(amount),
        offerId: offerId || null,
        planId: books.plan?.planId ?? null,
      };
      if (offerId) await applyScholarship(transaction, member, entry, request.now);
      postEntry(transaction, books, linkToReplaced(entry, books), request.now);
      return { id };
    }),
});

export const recordCharge = recordEntry('charge');
export const recordPayment = recordEntry('payment');
export const recordAdjustment = recordEntry('adjustment');
