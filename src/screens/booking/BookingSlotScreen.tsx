export function BookingSlotScreen() {
  return null;
}
