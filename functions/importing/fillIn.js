import { isDeepStrictEqual } from 'node:util';
import { guardianOf } from '../shared/guardian.js';

const isEmpty = (value) => value == null || value.length === 0;
const byPlatform = (socials = []) => Object.fromEntries(socials.map(({ platform, handle }) => [platform, handle]));

/**
 * What a row changes in a member who is already here: only what they lack, unless it `overwrites`.
 * Their name and addresses are how they were recognised, and stay.
 */
export function findChanges(
  member,
  { fullName, email, signInEmail, address, guardian, socials, ...plain },
  overwrites,
) {
  function newsIn(given, stored) {
    const isNews = ([field, value]) =>
      !isEmpty(value) && (isEmpty(stored?.[field]) || (overwrites && !isDeepStrictEqual(value, stored[field])));
    const news = Object.entries(given ?? {}).filter(isNews);
    return news.length > 0 ? Object.fromEntries(news) : null;
  }
  const changes = { ...newsIn(plain, member) };
  const [newAddress, newGuardian] = [newsIn(address, member.address), newsIn(guardian, member.guardian)];
  const newHandles = newsIn(byPlatform(socials), byPlatform(member.socials));
  if (newAddress) changes.address = newAddress;
  if (newGuardian) changes.guardian = guardianOf({ phone: null, email: null, ...member.guardian, ...newGuardian });
  if (newHandles) {
    const handles = Object.entries({ ...byPlatform(member.socials), ...newHandles });
    changes.socials = handles.map(([platform, handle]) => ({ platform, handle }));
  }
  return changes;
}
