export function SizeCheckCard() {
  return null;
}
