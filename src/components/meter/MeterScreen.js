export function MeterScreen() {
  return null;
}
