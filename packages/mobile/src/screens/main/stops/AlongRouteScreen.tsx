export function AlongRouteScreen() {
  return null;
}
