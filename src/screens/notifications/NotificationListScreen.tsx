export function NotificationListScreen() {
  return null;
}
