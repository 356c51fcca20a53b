export function ZoneParkingScreen() {
  return null;
}
