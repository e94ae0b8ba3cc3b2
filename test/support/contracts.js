import { db } from '../../functions/core/admin.js';
import { endOfDay } from '../../functions/core/time.js';
import { shiftDay } from '../../functions/shared/days.js';
import { actAs } from './people.js';
import { addFile, samplePdf } from './sampleFiles.js';
import { dayFromToday } from './shoots.js';

/** Gives the input with the new record's `id`, so that it can be changed and sent again. */
const create = async (staff, action, input) => ({ ...input, ...(await actAs(staff, action, input)) });

export const addContract = async (staff, member, { title = 'Exclusive representation', ...fields } = {}) =>
  create(staff, 'saveContract', {
    memberId: member.id,
    title,
    startDate: dayFromToday(-324),
    endDate: dayFromToday(40),
    feeTerms: 'The agency keeps 20% of each booking. Fees are paid within 30 days of the client paying.',
    documentKey: fields.documentKey ?? (await addFile(member.id, 'contract', samplePdf(title))),
    ...fields,
  });

export const offerScholarship = (staff, member, fields) =>
  create(staff, 'saveOffer', {
    memberId: member.id,
    kind: 'scholarship',
    terms: 'Toward the eight-week camera acting course, on Tuesday and Thursday evenings.',
    amount: '4500',
    answerBy: dayFromToday(7),
    ...fields,
  });

export const offerRenewal = (staff, contract, fields) =>
  create(staff, 'saveOffer', {
    memberId: contract.memberId,
    kind: 'renewal',
    contractId: contract.id,
    newEndDate: shiftDay(contract.endDate, 365),
    terms: 'Another year at the same commission. The yearly fee includes a test shoot and a new setcard.',
    amount: '12000',
    discountPct: '15',
    answerBy: dayFromToday(7),
    ...fields,
  });

export const answer = (member, { id }, status, fields) =>
  actAs(member, 'answerOffer', { id, revision: 1, status, ...fields });

/** As if its last day had just ended, and the sweep had not come yet. */
export const letLapse = ({ id }) =>
  db.doc(`offers/${id}`).update({ answerBy: dayFromToday(-1), expiresAt: endOfDay(dayFromToday(-1)) });
