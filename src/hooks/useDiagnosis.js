import { useOutletContext } from 'react-router-native';

/** Returns the diagnosis, saved or not, of a screen under /diagnoses/:diagnosisId. */
export function useDiagnosis() {
  return useOutletContext();
}
