export function BookingAssetScreen() {
  return null;
}
