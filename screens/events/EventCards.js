export function EventCards() {
  return null;
}
