export function RescheduleScreen() {
  return null;
}
