export function VoiceSettingsScreen() {
  return null;
}
