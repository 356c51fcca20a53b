export function TripHistoryScreen() {
  return null;
}
