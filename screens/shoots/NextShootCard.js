export function NextShootCard() {
  return null;
}
