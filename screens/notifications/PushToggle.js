export function PushToggle() {
  return null;
}
