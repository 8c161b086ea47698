export function BookingContactScreen() {
  return null;
}
