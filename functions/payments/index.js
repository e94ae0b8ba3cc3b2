import { onRequest } from 'firebase-functions/https';
import { keyedRecord, ownedRecords } from '../core/memberData.js';
import { answerGateway } from './cardEndpoint.js';
import { cancelCardPayment, checkCardPayment, continueCardPayment } from './followCardPayment.js';
import { endInstallmentPlan, setInstallmentPlan } from './installmentPlan.js';
import { recheckPayments } from './recheckPayments.js';
import { recordAdjustment, recordCharge, recordPayment } from './recordEntry.js';
import { remindOfInstallments } from './remindOfInstallments.js';
import { reverseEntry } from './reverseEntry.js';
import { saveBankDetails } from './saveBankDetails.js';
import { offersCardPayment, startCardPayment } from './startCardPayment.js';

export const card = onRequest(answerGateway);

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
