export function LevelDifferenceSection() {
  return null;
}
