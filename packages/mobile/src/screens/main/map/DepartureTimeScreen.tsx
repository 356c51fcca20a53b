export function DepartureTimeScreen() {
  return null;
}
