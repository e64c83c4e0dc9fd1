import { useState } from 'react';
import { useSelector } from 'react-redux';

import { applyReading, createVerificationReading } from '../utils/acoustics/verification';
import { selectSettings } from '../utils/store/selectors';
import { saveVerification } from '../utils/store/verificationActions';
import { useSave } from './useSave';
import { useToast } from './useToast';

/**
 * The state of one stored verification on screen. `recording` is `{ phase, durationSec }` while a
 * reading is being taken. A new Before is saved at once; an After waits for `saveReading`.
 * `verification` includes a reading that is not saved yet.
 */
export function useVerificationFlow(storedVerification) {
  const { calibrationOffsetDb } = useSelector(selectSettings);
  const { runSave, isSaving, errorMessage } = useSave();
  const showToast = useToast();
  const [recording, setRecording] = useState(null);
  const [unsavedVerification, setUnsavedVerification] = useState(null);
  const verification = unsavedVerification ?? storedVerification;

  async function storeVerification(changedVerification) {
    if (!(await runSave(saveVerification(changedVerification)))) return;
    setUnsavedVerification((current) => (current === changedVerification ? null : current));
    showToast(changedVerification.after ? 'Verification saved' : 'New Before saved');
  }

  function completeRecording(result) {
    const reading = createVerificationReading({ ...result, calibrationOffsetDb });
    const changedVerification = applyReading(verification, recording.phase, reading);
    setUnsavedVerification(changedVerification);
    setRecording(null);
    if (recording.phase === 'before') storeVerification(changedVerification);
  }

  return {
    verification,
    recording,
    hasUnsavedReading: unsavedVerification !== null,
    isSaving,
    errorMessage,
    openRecording: (phase, durationSec) => setRecording({ phase, durationSec }),
    closeRecording: () => setRecording(null),
    completeRecording,
    saveReading: () => storeVerification(verification),
  };
}
