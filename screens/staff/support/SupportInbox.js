export function SupportInbox() {
  return null;
}
