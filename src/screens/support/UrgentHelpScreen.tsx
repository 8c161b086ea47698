export function UrgentHelpScreen() {
  return null;
}
