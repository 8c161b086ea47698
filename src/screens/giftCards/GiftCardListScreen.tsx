export function GiftCardListScreen() {
  return null;
}
