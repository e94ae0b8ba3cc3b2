import { showAmount, toKurus } from '../../../functions/shared/amount.js';
import { balanceSource } from '../../../src/firebase/balances';
import { useLive } from '../../../src/hooks/useLive';
import { joinFacts } from '../../../utils/words';

function showDues(kurus) {
  if (kurus === 0) return 'Owes nothing';
  return kurus > 0 ? `Owes ${showAmount(kurus)}` : `Has ${showAmount(-kurus)} in credit`;
}

/** What is still open between a member and the agency, in words. An unknown balance never reads as none. */
export function useDuesSummary(memberId) {
  const { data: balance } = useLive(memberId && balanceSource(memberId));
  if (balance === undefined) return 'Balance not loaded yet';
  return joinFacts(showDues(toKurus(balance?.amount ?? 0)), balance?.pendingPaymentId && 'card payment pending');
}
