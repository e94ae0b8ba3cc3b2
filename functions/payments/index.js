import { onRequest } from 'firebase-functions/https';
import { db } from '../core/admin.js';
import { keyedRecord, ownedRecords } from '../core/memberData.js';
import { bankDetailsSchema } from '../shared/payments.js';
import { answerGateway } from './cardEndpoint.js';
import { cancelCardPayment, checkCardPayment, continueCardPayment } from './followCardPayment.js';
import { endInstallmentPlan, setInstallmentPlan } from './installmentPlan.js';
import { recheckPayments } from './recheckPayments.js';
import { recordAdjustment, recordCharge, recordPayment } from './recordEntry.js';
import { remindOfInstallments } from './remindOfInstallments.js';
import { reverseEntry } from './reverseEntry.js';
import { offersCardPayment, startCardPayment } from './startCardPayment.js';

export const card = onRequest(answerGateway);

const saveBankDetails = {
  schema: bankDetailsSchema,
  needsRecentSignIn: () => true,
  async run({ input, now }) {
    await db.doc('bankInfo/agency').set({ ...input, updatedAt: now });
  },
};

export default {
  memberActions: { offersCardPayment, startCardPayment, continueCardPayment, checkCardPayment, cancelCardPayment },
  staffActions: {
    recordCharge,
    recordPayment,
    recordAdjustment,
    reverseEntry,
    setInstallmentPlan,
    endInstallmentPlan,
    saveBankDetails,
  },
  sweepSteps: [recheckPayments, remindOfInstallments],
  memberData: [ownedRecords('ledger'), keyedRecord('balances'), keyedRecord('installmentPlans')],
};
