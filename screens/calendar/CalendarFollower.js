export function CalendarFollower() {
  return null;
}
