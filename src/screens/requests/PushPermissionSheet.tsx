export function PushPermissionSheet() {
  return null;
}
