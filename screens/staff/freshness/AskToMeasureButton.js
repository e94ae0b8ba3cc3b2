export function AskToMeasureButton() {
  return null;
}
