export function RequestDetailScreen() {
  return null;
}
