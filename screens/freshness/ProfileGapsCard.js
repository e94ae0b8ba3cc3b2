export function ProfileGapsCard() {
  return null;
}
