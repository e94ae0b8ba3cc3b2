export function BalanceCard() {
  return null;
}
