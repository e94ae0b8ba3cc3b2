import { limit, orderBy, where } from 'firebase/firestore';
import { callAsMember, callAsStaff } from './actions';
import { documentSource, listSource } from './sources';

const RECORDING_ACTIONS = { charge: 'recordCharge', payment: 'recordPayment', adjustment: 'recordAdjustment' };

export const ledgerEntrySource = (id) => documentSource('ledger', id);

export const ledgerSource = (memberId, count) =>
  listSource('ledger', `member=${memberId}&first=${count}`, [
    where('memberId', '==', memberId),
    orderBy('createdAt', 'desc'),
    limit(count),
  ]);

export const recordEntry = (type, entry) => callAsStaff(RECORDING_ACTIONS[type], entry);
export const reverseEntry = (reversal) => callAsStaff('reverseEntry', reversal);

export const offersCardPayment = () => callAsMember('offersCardPayment');
export const startCardPayment = (payment) => callAsMember('startCardPayment', payment);
export const continueCardPayment = (id) => callAsMember('continueCardPayment', { id });
export const checkCardPayment = (id) => callAsMember('checkCardPayment', { id });
export const cancelCardPayment = (id) => callAsMember('cancelCardPayment', { id });
