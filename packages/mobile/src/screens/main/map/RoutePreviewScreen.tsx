export function RoutePreviewScreen() {
  return null;
}
