export function getVerificationPath({ id, diagnosisId }) {
  return `/diagnoses/${diagnosisId}/verifications/${id}`;
}
