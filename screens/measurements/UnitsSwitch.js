export function UnitsSwitch() {
  return null;
}
