export function CountrySettingsScreen() {
  return null;
}
