export function ContractsScreen() {
  return null;
}
