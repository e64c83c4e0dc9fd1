export function ShareReportButton() {
  return null;
}
