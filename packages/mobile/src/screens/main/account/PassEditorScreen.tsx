export function PassEditorScreen() {
  return null;
}
