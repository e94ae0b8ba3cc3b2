import { onRequest } from 'firebase-functions/https';
import { answerGateway } from './cardEndpoint.js';
import { endInstallmentPlan } from './endInstallmentPlan.js';
import { cancelCardPayment, checkCardPayment, continueCardPayment } from './followCardPayment.js';
import { offersCardPayment } from './offersCardPayment.js';
import { recheckPayments } from './recheckPayments.js';
import { recordAdjustment, recordCharge, recordPayment } from './recordEntry.js';
import { remindOfInstallments } from './remindOfInstallments.js';
import { reverseEntry } from './reverseEntry.js';
import { saveBankDetails } from './saveBankDetails.js';
import { setInstallmentPlan } from './setInstallmentPlan.js';
import { startCardPayment } from './startCardPayment.js';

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
};
