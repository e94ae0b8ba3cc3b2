export function ShootList() {
  return null;
}
