import { useNavigation } from '../../hooks/useNavigation';
import { useSave } from '../../hooks/useSave';
import { useToast } from '../../hooks/useToast';
import { saveDiagnosisChildren } from '../../utils/store/diagnosisActions';
import { Button } from '../common/Button';
import { ErrorNotice } from '../common/ErrorNotice';
import { Screen } from '../common/Screen';
import { LevelDifferenceResult } from './LevelDifferenceResult';

/** Shows the unsaved `flow.test`, and adds it to `diagnosis`. */
export function ResultStep({ flow: { test }, diagnosis, onClose }) {
  const { goBack } = useNavigation();
  const showToast = useToast();
  const { runSave, isSaving, errorMessage } = useSave();

  async function saveTest() {
    const levelDifferenceTests = [
      ...diagnosis.levelDifferenceTests.filter(({ id }) => id !== test.id),
      test,
    ];
    if (!(await runSave(saveDiagnosisChildren(diagnosis.id, { levelDifferenceTests })))) return;
    showToast(diagnosis.isSaved ? 'Test saved' : 'Test added. Save the diagnosis to keep it.');
    goBack();
  }

  const footer = (
    <>
      <ErrorNotice message={errorMessage} />
      <Button
        label={diagnosis.isSaved ? 'Save test' : 'Add to diagnosis'}
        isBusy={isSaving}
        onPress={saveTest}
      />
    </>
  );
  return (
    <Screen title="Wall test" closeLabel="Close" onBack={onClose} footer={footer}>
      <LevelDifferenceResult test={test} />
    </Screen>
  );
}
