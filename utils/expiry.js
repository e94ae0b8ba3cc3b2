const OPEN_STATUSES = ['active', 'pending'];

/** The status to show for a contract, offer or perk: the sweep may be minutes behind, and a saved copy days. */
export function statusAt({ status, expiresAt }, now) {
  return OPEN_STATUSES.includes(status) && expiresAt && expiresAt <= now ? 'expired' : status;
}
