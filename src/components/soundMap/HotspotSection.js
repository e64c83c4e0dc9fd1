export function HotspotSection() {
  return null;
}
