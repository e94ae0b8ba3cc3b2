import { summariseDues } from '../../functions/shared/dues.js';
import { balanceSource } from '../../src/firebase/balances';
import { useLive } from '../../src/hooks/useLive';
import { useNow } from '../../src/hooks/useNow';

/** A live read of `summariseDues`. A balance that is not known yet stays undefined: it is never taken for zero. */
export function useDues(memberId) {
  const live = useLive(balanceSource(memberId));
  const now = useNow();
  return live.data === undefined ? live : { ...live, data: summariseDues(live.data, now) };
}
