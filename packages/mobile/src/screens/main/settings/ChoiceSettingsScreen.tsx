export function ChoiceSettingsScreen() {
  return null;
}
