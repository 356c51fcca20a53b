export function AlertSettingsScreen() {
  return null;
}
