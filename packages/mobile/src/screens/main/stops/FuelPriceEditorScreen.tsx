export function FuelPriceEditorScreen() {
  return null;
}
