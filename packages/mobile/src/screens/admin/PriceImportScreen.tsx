export function PriceImportScreen() {
  return null;
}
