import { useSelector } from 'react-redux';
import { Outlet, useParams } from 'react-router-native';

import { selectDiagnosis } from '../../utils/store/selectors';
import { GoBack } from '../common/GoBack';

/** Gives the screens under /diagnoses/:diagnosisId their diagnosis, and leaves when it is gone. */
export function DiagnosisLayout() {
  const { diagnosisId } = useParams();
  const diagnosis = useSelector((state) => selectDiagnosis(state, diagnosisId));
  return diagnosis ? <Outlet context={diagnosis} /> : <GoBack />;
}
