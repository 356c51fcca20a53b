export function AudioAppSettingsScreen() {
  return null;
}
