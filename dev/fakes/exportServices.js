export function createFakeExportServices() {
  return {};
}
