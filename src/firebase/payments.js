import { limit, orderBy } from 'firebase/firestore';
import { callAsMember, callAsStaff } from './actions';
import { documentSource, listSource, where } from './sources';

const RECORDING_ACTIONS = { charge: 'recordCharge', payment: 'recordPayment', adjustment: 'recordAdjustment' };

/** Null until the member's first ledger entry. It carries every due date, so one read shows all that is due. */
export const balanceSource = (memberId) => documentSource('balances', memberId);

/** The balances of everyone who owes, by the first unpaid due date. */
export const debtorsSource = (count) =>
  listSource('balances', `owing&first=${count}`, [orderBy('overdueAt'), limit(count)]);

export const bankDetailsSource = () => documentSource('bankInfo', 'agency');

export const ledgerEntrySource = (id) => documentSource('ledger', id);

export const ledgerSource = (memberId, count) =>
  listSource('ledger', `member=${memberId}&first=${count}`, [
    where('memberId', '==', memberId),
    orderBy('createdAt', 'desc'),
    limit(count),
  ]);

export const recordEntry = (type, entry) => callAsStaff(RECORDING_ACTIONS[type], entry);
export const reverseEntry = (reversal) => callAsStaff('reverseEntry', reversal);
export const setInstallmentPlan = (plan) => callAsStaff('setInstallmentPlan', plan);
export const endInstallmentPlan = (memberId) => callAsStaff('endInstallmentPlan', { memberId });
export const saveBankDetails = (details) => callAsStaff('saveBankDetails', details);

export const offersCardPayment = () => callAsMember('offersCardPayment');
export const startCardPayment = (payment) => callAsMember('startCardPayment', payment);
export const continueCardPayment = (id) => callAsMember('continueCardPayment', { id });
export const checkCardPayment = (id) => callAsMember('checkCardPayment', { id });
export const cancelCardPayment = (id) => callAsMember('cancelCardPayment', { id });
