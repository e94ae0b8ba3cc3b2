export function DeleteAccountRow() {
  return null;
}
