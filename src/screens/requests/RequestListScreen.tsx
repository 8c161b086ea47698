export function RequestListScreen() {
  return null;
}
