import { useMemo } from 'react';
import { readBrief } from '../../../functions/shared/roster/brief.js';
import { useUnits } from '../../../src/hooks/useUnits';

/** What `text` asks for as `{ filters, unread }`, or null if it is no brief. */
export function useBrief(text, members) {
  const [units] = useUnits();
  return useMemo(() => {
    if (!text) return null;
    const brief = readBrief(text, { cities: [...new Set(members.map(({ address }) => address.city))], units });
    return Object.keys(brief.filters).length > 0 ? brief : null;
  }, [text, members, units]);
}
