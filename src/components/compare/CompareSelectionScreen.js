export function CompareSelectionScreen() {
  return null;
}
