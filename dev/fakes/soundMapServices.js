export function createFakeSoundMapServices() {
  return {};
}
