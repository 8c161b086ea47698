export function BookingServiceScreen() {
  return null;
}
