export function BookingReviewScreen() {
  return null;
}
