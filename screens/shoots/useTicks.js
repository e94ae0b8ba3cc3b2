import { DAY_MS } from '../../functions/shared/days.js';
import { usePreference } from '../../src/hooks/usePreference';

const KEPT_MS = 60 * DAY_MS;

/** The ticks in one of a shoot's notes. They stay on this phone, and those of long-past shoots are dropped. */
export function useTicks(shoot, field) {
  const [lists, setLists] = usePreference('shootTicks', {});
  const name = `${shoot.id}/${field}`;
  const keys = lists[name]?.keys ?? [];
  const has = (key) => keys.includes(key);

  function toggle(key) {
    const recent = Object.entries(lists).filter(([, { closesAt }]) => closesAt > Date.now() - KEPT_MS);
    const next = has(key) ? keys.filter((other) => other !== key) : [...keys, key];
    setLists({ ...Object.fromEntries(recent), [name]: { closesAt: shoot.closesAt, keys: next } });
  }

  return { has, toggle };
}
