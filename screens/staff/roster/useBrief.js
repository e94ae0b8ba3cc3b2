import { useMemo } from 'react';
import { readBrief } from '../../../functions/shared/roster/brief/readBrief.js';
import { useRoster } from '../../../src/hooks/useRoster';
import { localDay } from '../../../utils/dates';

/** What `text` asks for as `{ text, roles }`, with a `{ filters, marks }` for each role; or null if it is no brief. */
export function useBrief(text) {
  const members = useRoster().data;
  return useMemo(() => {
    if (!text) return null;
    const cities = [...new Set(members?.map(({ address }) => address?.city))];
    const whole = readBrief(text, { cities, today: localDay() });
    const roles = whole.roles.length > 0 ? whole.roles : [whole];
    return roles.some(({ marks }) => marks.length > 0) ? { text, roles } : null;
  }, [text, members]);
}

/** The brief that a route's filters came from, with the place of the chosen `role`. */
export function useBriefInForce(params) {
  const brief = useBrief(params?.brief);
  return brief && { ...brief, role: brief.roles[params.role] ? Number(params.role) : 0 };
}
