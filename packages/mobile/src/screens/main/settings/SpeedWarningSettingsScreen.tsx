export function SpeedWarningSettingsScreen() {
  return null;
}
