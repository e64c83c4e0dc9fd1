export function VerificationList() {
  return null;
}
