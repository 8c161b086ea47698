export function BillDetailScreen() {
  return null;
}
