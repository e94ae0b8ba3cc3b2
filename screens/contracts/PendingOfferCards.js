export function PendingOfferCards() {
  return null;
}
