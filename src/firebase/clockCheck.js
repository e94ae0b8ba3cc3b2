import { MINUTE_MS } from '../../functions/shared/days.js';
import { readPreference, writePreference } from '../storage/preferences';
import { firebase } from './client';

const TOLERANCE_MS = 5 * MINUTE_MS;
/** The preference that holds when the last token to agree with the clock was issued. */
const AGREED_AT = 'clockAgreedAt';

async function readIssueTime({ renews }) {
  const { claims } = await firebase.auth.currentUser.getIdTokenResult(renews);
  return Number(claims.iat) * 1000;
}

/**
 * Whether the phone's clock is near the server's. A sign-in token carries the server's time and is renewed hourly, so
 * this needs a request only when one not yet compared seems to disagree.
 */
export async function checkClock() {
  const askedAt = Date.now();
  const isPast = (time) => time < Date.now() + TOLERANCE_MS;
  const isNow = (time) => time > askedAt - TOLERANCE_MS && isPast(time);

  let issuedAt = await readIssueTime({ renews: false });
  if (issuedAt === readPreference(AGREED_AT) && isPast(issuedAt)) return true;
  if (!isNow(issuedAt)) issuedAt = await readIssueTime({ renews: true });
  if (isNow(issuedAt)) writePreference(AGREED_AT, issuedAt);
  return isNow(issuedAt);
}
