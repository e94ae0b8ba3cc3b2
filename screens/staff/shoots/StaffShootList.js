export function StaffShootList() {
  return null;
}
