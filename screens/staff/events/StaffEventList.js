export function StaffEventList() {
  return null;
}
