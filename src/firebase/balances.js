import { callAsStaff } from './actions';
import { documentSource } from './sources';

/** Null until the member's first ledger entry. It carries the installment schedule, so one read shows all that is due. */
export const balanceSource = (memberId) => documentSource('balances', memberId);

export const setInstallmentPlan = (plan) => callAsStaff('setInstallmentPlan', plan);
export const endInstallmentPlan = (memberId) => callAsStaff('endInstallmentPlan', { memberId });
