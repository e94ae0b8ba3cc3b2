export function SetcardRow() {
  return null;
}
