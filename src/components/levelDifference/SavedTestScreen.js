import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useParams } from 'react-router-native';

import { useDiagnosis } from '../../hooks/useDiagnosis';
import { saveDiagnosisChildren } from '../../utils/store/diagnosisActions';
import { DeleteDialog } from '../common/ConfirmDialog';
import { GoBack } from '../common/GoBack';
import { IconButton } from '../common/IconButton';
import { Screen } from '../common/Screen';
import { LevelDifferenceResult } from './LevelDifferenceResult';

export function SavedTestScreen() {
  const { id: diagnosisId, levelDifferenceTests: tests } = useDiagnosis();
  const { testId } = useParams();
  const [isDeleting, setIsDeleting] = useState(false);
  const test = tests.find(({ id }) => id === testId);
  if (!test) return <GoBack />;

  const levelDifferenceTests = tests.filter(({ id }) => id !== testId);
  return (
    <Screen
      title="Wall test"
      headerAction={
        <IconButton label="Delete test" icon={Trash} onPress={() => setIsDeleting(true)} />
      }
    >
      <LevelDifferenceResult test={test} />
      {isDeleting && (
        <DeleteDialog
          title="Delete this test?"
          message="The rest of the diagnosis stays as it is."
          deleteAction={saveDiagnosisChildren(diagnosisId, { levelDifferenceTests })}
          onClose={() => setIsDeleting(false)}
        />
      )}
    </Screen>
  );
}
