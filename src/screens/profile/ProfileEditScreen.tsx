export function ProfileEditScreen() {
  return null;
}
