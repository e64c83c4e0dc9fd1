import { useDispatch } from 'react-redux';

import { saveDraft } from '../utils/store/diagnosisActions';
import { draftDiscarded } from '../utils/store/draftSlice';
import { useNavigation } from './useNavigation';
import { useSave } from './useSave';
import { useToast } from './useToast';

/** Saves or discards the unsaved changes of `diagnosis`, from its result screen. */
export function useDraftSaving(diagnosis) {
  const dispatch = useDispatch();
  const { goBack } = useNavigation();
  const showToast = useToast();
  const { runSave, isSaving, errorMessage, errorCode } = useSave();

  async function saveDiagnosis({ shouldLeave }) {
    if (!(await runSave(saveDraft()))) return;
    showToast('Diagnosis saved');
    if (shouldLeave) goBack();
  }

  function discardDraft() {
    dispatch(draftDiscarded());
    // A diagnosis that was never saved is now gone, which leaves its screen without this call.
    if (diagnosis.hasSavedVersion) goBack();
  }

  return {
    isSaving,
    errorMessage,
    isStorageFull: errorCode === 'storageFull',
    saveDiagnosis,
    discardDraft,
  };
}
