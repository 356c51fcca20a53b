export function VoicePackUploadScreen() {
  return null;
}
