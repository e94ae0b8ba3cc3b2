export function StaffProjectList() {
  return null;
}
