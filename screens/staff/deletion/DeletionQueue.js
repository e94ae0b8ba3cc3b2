export function DeletionQueue() {
  return null;
}
